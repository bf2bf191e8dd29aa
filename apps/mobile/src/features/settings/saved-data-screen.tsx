import type { ReactElement } from 'react';
import { FilterStackList } from '../../components/filter-stacks/filter-stack-list';
import { SavedTargetList } from '../../components/light-targets/saved-target-list';
import { Screen } from '../../ui/screen';

/** The data of the gated tools, which stays viewable and deletable without a plan. */
export function SavedDataScreen(): ReactElement {
  return (
    <Screen title="Saved data">
      <FilterStackList header={<SavedTargetList />} />
    </Screen>
  );
}
