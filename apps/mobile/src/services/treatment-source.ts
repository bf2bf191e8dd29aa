import type { Treatments } from '@golden-hour/api-contract';
import type { ApiResult } from './api-result';

export type TreatmentSource = {
  fetchTreatments: (installId: string) => Promise<ApiResult<Treatments>>;
};
