import { formatCount } from '@golden-hour/domain/units';
import type { ReactElement } from 'react';
import { Notice } from '../ui/notice';

type InvalidRowsNoticeProps = {
  invalidRowCount: number;
  /** The singular noun for one row: "spot". */
  itemName: string;
};

/** Every list of saved data reports the rows that failed validation. */
export function InvalidRowsNotice({
  invalidRowCount,
  itemName,
}: InvalidRowsNoticeProps): ReactElement | null {
  if (invalidRowCount === 0) return null;
  const subject = formatCount(invalidRowCount, `damaged ${itemName}`);
  return <Notice isError message={`${subject} cannot be shown. Nothing has been deleted.`} />;
}
