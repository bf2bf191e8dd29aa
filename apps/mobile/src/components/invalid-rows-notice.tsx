import { formatCount } from '@golden-hour/domain/units';
import type { ReactElement } from 'react';
import type { Store } from 'tinybase';
import { useServices } from '../services/services';
import { useStore } from '../store/store-hooks';
import { Notice } from '../ui/notice';

type InvalidRowsNoticeProps = {
  rowIds: readonly string[];
  /** The singular noun for one row: "spot". */
  itemName: string;
  deleteRows: (store: Store, rowIds: readonly string[]) => void;
};

/** Every list of saved data reports the rows that failed validation, until the user deletes them. */
export function InvalidRowsNotice({
  rowIds,
  itemName,
  deleteRows,
}: InvalidRowsNoticeProps): ReactElement | null {
  const { dialogs } = useServices();
  const store = useStore();
  if (rowIds.length === 0) return null;
  const countText = formatCount(rowIds.length, `damaged ${itemName}`);

  async function confirmDeletion(): Promise<void> {
    const isConfirmed = await dialogs.requestConfirmation({
      title: `Delete ${countText}?`,
      message: 'This cannot be undone.',
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (isConfirmed) deleteRows(store, rowIds);
  }

  return (
    <Notice
      isError
      message={`${countText} cannot be shown. Nothing has been deleted.`}
      action={{ label: 'Delete the damaged data', onPress: confirmDeletion }}
    />
  );
}
