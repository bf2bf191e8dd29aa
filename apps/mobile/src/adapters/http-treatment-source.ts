import { treatmentsSchema } from '@golden-hour/api-contract';
import type { TreatmentSource } from '../services/treatment-source';
import { createJsonParser, type ApiClient } from './api-client';

export function createHttpTreatmentSource(apiClient: ApiClient): TreatmentSource {
  return {
    fetchTreatments: (installId) =>
      apiClient.sendRequest(
        { path: '/api/treatments', query: { installId } },
        createJsonParser(treatmentsSchema),
      ),
  };
}
