import type { Dialogs } from '@golden-hour/mobile/src/services/dialogs';
import { Button } from '@golden-hour/mobile/src/ui/button';
import { Text } from '@golden-hour/mobile/src/ui/text';
import { useSyncExternalStore, type ReactElement } from 'react';
import { DialogFrame } from './dialog-frame';
import { createObservable, type Observable } from './observable';

type Choice = { title: string; message: string; labels: string[] };
type OpenChoice = Choice & { close: (label: string | null) => void };

export type FakeDialogs = Dialogs & {
  /** Lets other fakes replace a system picker. Resolves to null on cancel. */
  requestChoice: (choice: Choice) => Promise<string | null>;
  openChoice: Observable<OpenChoice | null>;
};

export function createFakeDialogs(): FakeDialogs {
  const openChoice = createObservable<OpenChoice | null>(null);

  async function requestChoice(choice: Choice): Promise<string | null> {
    const label = await new Promise<string | null>((close) =>
      openChoice.setValue({ ...choice, close }),
    );
    openChoice.setValue(null);
    return label;
  }

  return {
    openChoice,
    requestChoice,
    requestConfirmation: async ({ title, message, confirmLabel }) =>
      (await requestChoice({ title, message, labels: [confirmLabel] })) !== null,
  };
}

export function FakeDialogHost({ dialogs }: { dialogs: FakeDialogs }): ReactElement | null {
  const choice = useSyncExternalStore(dialogs.openChoice.subscribe, dialogs.openChoice.getValue);
  if (!choice) return null;
  return (
    <DialogFrame title={choice.title}>
      <Text color="secondaryText">{choice.message}</Text>
      {choice.labels.map((label) => (
        <Button key={label} label={label} onPress={() => choice.close(label)} />
      ))}
      <Button label="Cancel" variant="secondary" onPress={() => choice.close(null)} />
    </DialogFrame>
  );
}
