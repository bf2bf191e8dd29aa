import { getUniqueId, type Store } from 'tinybase';
import { installIdSetting } from './schema';

/** Returns the random id of this installation. It is never sent together with a location. */
export function getOrCreateInstallId(store: Store): string {
  const installId = installIdSetting.getValue(store) ?? getUniqueId();
  installIdSetting.setValue(store, installId);
  return installId;
}
