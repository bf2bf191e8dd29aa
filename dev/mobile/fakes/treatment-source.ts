import { DEFAULT_TREATMENTS } from '@golden-hour/api-contract';
import type { TreatmentSource } from '@golden-hour/mobile/src/services/treatment-source';
import type { FakeConnectivity } from './connectivity';

export function createFakeTreatmentSource({ createResult }: FakeConnectivity): TreatmentSource {
  return { fetchTreatments: () => createResult(() => DEFAULT_TREATMENTS) };
}
