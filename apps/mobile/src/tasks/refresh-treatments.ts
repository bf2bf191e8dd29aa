import type { Store } from 'tinybase';
import type { Services } from '../services/services';
import { getOrCreateInstallId } from '../store/install-id';
import { treatmentsSetting } from '../store/schema';

/** Updates `treatmentsSetting`. After a failure it keeps its last value, or the bundled defaults. */
export async function refreshTreatments(
  store: Store,
  { treatmentSource }: Pick<Services, 'treatmentSource'>,
): Promise<void> {
  const result = await treatmentSource.fetchTreatments(getOrCreateInstallId(store));
  if (result.status === 'ok') treatmentsSetting.setValue(store, result.data);
}
