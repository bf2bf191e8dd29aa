import type { ErrorBoundaryProps } from 'expo-router';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { Button } from '../../ui/button';
import { MessageScreen } from './message-screen';

export function ErrorScreen({ error, retry }: ErrorBoundaryProps): ReactElement {
  return (
    <MessageScreen
      glyph={TriangleAlert}
      title="Something went wrong"
      message="Your saved data is safe."
      cause={error.message}
    >
      <Button label="Try again" onPress={retry} />
    </MessageScreen>
  );
}
