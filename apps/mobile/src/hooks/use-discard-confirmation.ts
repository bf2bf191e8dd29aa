import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import type { Confirmation } from '../services/dialogs';
import { useServices } from '../services/services';

const DISCARD_CONFIRMATION: Confirmation = {
  title: 'Discard your changes?',
  message: 'What you entered has not been saved.',
  confirmLabel: 'Discard',
  isDestructive: true,
};

/** Wraps the `onClose` of a sheet, so that it asks before it drops unsaved changes. */
export function useConfirmedClose(hasChanges: boolean, onClose: () => void): () => void {
  const { dialogs } = useServices();
  return async () => {
    if (!hasChanges || (await dialogs.requestConfirmation(DISCARD_CONFIRMATION))) onClose();
  };
}

/** Asks before the user leaves a pushed screen that has unsaved changes. */
export function useConfirmedBack(hasChanges: boolean): void {
  const { dialogs } = useServices();
  const navigation = useNavigation();
  usePreventRemove(hasChanges, async ({ data }) => {
    if (await dialogs.requestConfirmation(DISCARD_CONFIRMATION)) navigation.dispatch(data.action);
  });
}
