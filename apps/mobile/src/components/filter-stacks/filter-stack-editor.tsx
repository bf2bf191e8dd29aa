import { formatFilterStack } from '@golden-hour/domain/exposure';
import type { ParseResult } from '@golden-hour/domain/input';
import type { ReactElement } from 'react';
import { useConfirmedClose } from '../../hooks/use-discard-confirmation';
import {
  filterStacksTable,
  MAX_FILTER_STACK_NAME_LENGTH,
  type FilterStack,
} from '../../store/schema';
import { useStore } from '../../store/store-hooks';
import { Button } from '../../ui/button';
import { ScrollContent } from '../../ui/scroll-content';
import { Sheet } from '../../ui/sheet';
import { TextField } from '../../ui/text-field';
import { useParsedField } from '../../ui/use-parsed-field';

function parseStackName(text: string): ParseResult<string> {
  const name = text.trim();
  if (name === '') return { ok: false, message: 'Give this stack a name.' };
  return name.length > MAX_FILTER_STACK_NAME_LENGTH
    ? { ok: false, message: `Use at most ${MAX_FILTER_STACK_NAME_LENGTH} characters.` }
    : { ok: true, value: name };
}

type FilterStackEditorProps = { title: string; stack: FilterStack; onClose: () => void };

/** Asks for a name, and saves `stack` under it. */
export function FilterStackEditor({ title, stack, onClose }: FilterStackEditorProps): ReactElement {
  const store = useStore();
  const name = useParsedField(stack.name, parseStackName);
  const closeAfterConfirmation = useConfirmedClose(name.isEdited, onClose);

  function saveStack(): void {
    if (!name.result.ok) return name.showError();
    filterStacksTable.setRow(store, { ...stack, name: name.result.value });
    onClose();
  }

  return (
    <Sheet title={title} onClose={closeAfterConfirmation}>
      <ScrollContent>
        <TextField
          label="Name"
          hint={formatFilterStack(stack.stops)}
          autoFocus
          onSubmitEditing={saveStack}
          {...name.inputProps}
        />
        <Button label="Save" onPress={saveStack} />
      </ScrollContent>
    </Sheet>
  );
}
