export type SpotFileFailure =
  | 'tooLarge'
  | 'tooManyPoints'
  | 'unknownFormat'
  | 'invalidEncoding'
  | 'truncated'
  | 'damagedArchive';

/** The whole file is rejected. A single unusable point is skipped instead. */
export class SpotFileError extends Error {
  readonly failure: SpotFileFailure;

  constructor(failure: SpotFileFailure, options?: ErrorOptions) {
    super(`Spot file rejected with failure ${failure}`, options);
    this.name = 'SpotFileError';
    this.failure = failure;
  }
}
