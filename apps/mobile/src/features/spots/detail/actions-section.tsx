import { router } from 'expo-router';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { useServices } from '../../../services/services';
import { deleteSpot } from '../../../store/spots';
import { useStore } from '../../../store/store-hooks';
import { Button } from '../../../ui/button';
import { ExportButton } from '../export-button';
import { EditSpotButton } from './edit-spot-button';
import type { SpotSectionProps } from './section-props';

export function ActionsSection({ spot, location }: SpotSectionProps): ReactElement {
  const { dialogs } = useServices();
  const store = useStore();

  async function confirmDeletion(): Promise<void> {
    const isConfirmed = await dialogs.requestConfirmation({
      title: `Delete “${spot.name}”?`,
      message: 'Its reminders, saved targets and horizon are deleted with it.',
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    router.back();
    deleteSpot(store, spot);
  }

  return (
    <>
      <EditSpotButton label="Edit spot" location={location} />
      <ExportButton label="Export spot" spots={[spot]} />
      <Button label="Delete spot" variant="destructive" glyph={Trash} onPress={confirmDeletion} />
    </>
  );
}
