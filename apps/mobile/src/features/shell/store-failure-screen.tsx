import CircleArrowUp from 'lucide-react-native/icons/circle-arrow-up';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { useServices } from '../../services/services';
import type { OpenStoreFailure } from '../../store/open-store';
import { Button } from '../../ui/button';
import { MessageScreen } from './message-screen';

type StoreFailureScreenProps = {
  failure: OpenStoreFailure;
  onRetry: () => void;
  onArchive: () => void;
};

export function StoreFailureScreen({
  failure,
  onRetry,
  onArchive,
}: StoreFailureScreenProps): ReactElement {
  const { dialogs } = useServices();

  async function confirmArchive(): Promise<void> {
    const isConfirmed = await dialogs.requestConfirmation({
      title: 'Start without your saved data?',
      message: 'The app starts empty. The unreadable file stays on this phone under another name.',
      confirmLabel: 'Start empty',
      isDestructive: true,
    });
    if (isConfirmed) onArchive();
  }

  if (failure.status === 'newerVersion') {
    return (
      <MessageScreen
        glyph={CircleArrowUp}
        title="Update the app to continue"
        message="Your data was saved by a newer version of Golden Hour. It is untouched, and opens again after the update."
      />
    );
  }
  return (
    <MessageScreen
      glyph={TriangleAlert}
      title="Your saved data could not be read"
      message="Nothing has been changed or deleted."
      cause={failure.cause}
    >
      <Button label="Try again" onPress={onRetry} />
      <Button label="Start without it" variant="destructive" onPress={confirmArchive} />
    </MessageScreen>
  );
}
