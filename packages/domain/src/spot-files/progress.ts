export type ProgressOptions = {
  signal?: AbortSignal;
  /** Receives a fraction in [0, 1]. It is awaited, so it can yield to the user interface. */
  onProgress?: (fraction: number) => void | Promise<void>;
};

/** Ends one step of a long task. Rejects when `signal` has aborted. */
export async function reportProgress(
  fraction: number,
  { signal, onProgress }: ProgressOptions,
): Promise<void> {
  await onProgress?.(fraction);
  // React Native's AbortSignal has no `throwIfAborted`.
  if (signal?.aborted) throw new Error('signal was aborted');
}
