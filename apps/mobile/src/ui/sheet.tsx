import X from 'lucide-react-native/icons/x';
import type { ReactElement, ReactNode } from 'react';
import { Modal } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { IconButton } from './button';
import { Screen } from './screen';
import { TitleBar } from './title-bar';

type SheetProps = { title: string; onClose: () => void; children: ReactNode };

/** A picker or an editor over the current screen. It is open while it is mounted. */
export function Sheet({ title, onClose, children }: SheetProps): ReactElement {
  const header = (
    <TitleBar title={title}>
      <IconButton label="Close" glyph={X} onPress={onClose} />
    </TitleBar>
  );
  // A modal is a separate native window, with its own insets and its own gesture root.
  return (
    <Modal animationType="slide" presentationStyle="pageSheet" onRequestClose={onClose}>
      <SafeAreaProvider>
        <GestureHandlerRootView>
          <Screen header={header}>{children}</Screen>
        </GestureHandlerRootView>
      </SafeAreaProvider>
    </Modal>
  );
}
