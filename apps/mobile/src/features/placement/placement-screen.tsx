import type { CelestialBody } from '@golden-hour/domain/astronomy';
import { router, useLocalSearchParams } from 'expo-router';
import Crosshair from 'lucide-react-native/icons/crosshair';
import { useState, type ReactElement } from 'react';
import { SavedTargetList } from '../../components/light-targets/saved-target-list';
import { PlanningHeader } from '../../components/planning-header';
import { lightTargetsTable } from '../../store/schema';
import { useRow } from '../../store/store-hooks';
import { EmptyState } from '../../ui/empty-state';
import { Screen } from '../../ui/screen';
import { ScrollContent } from '../../ui/scroll-content';
import { BodySelector } from './body-selector';
import { PlacementResults } from './placement-results';
import { TargetInputs, type TargetDirection } from './target-inputs';

type Search = { body: CelestialBody; target?: TargetDirection; isEditing: boolean };

/** Shows the saved target that the route's `targetId` names, until the user changes the search. */
export function PlacementScreen(): ReactElement {
  const { targetId } = useLocalSearchParams<{ targetId?: string }>();
  const savedTarget = useRow(lightTargetsTable, targetId ?? null);
  const [ownSearch, setOwnSearch] = useState<Search>({ body: 'sun', isEditing: true });
  const search = savedTarget
    ? { body: savedTarget.body, target: savedTarget, isEditing: false }
    : ownSearch;
  const { body, target, isEditing } = search;

  function changeSearch(changes: Partial<Search>): void {
    setOwnSearch({ ...search, ...changes });
    router.setParams({ targetId: undefined });
  }

  const header = (
    <>
      <PlanningHeader />
      <BodySelector value={body} onChange={(chosenBody) => changeSearch({ body: chosenBody })} />
    </>
  );
  return (
    <Screen title="Sun Placement" header={header}>
      {target && !isEditing ? (
        <PlacementResults
          body={body}
          target={target}
          onChangeTarget={() => changeSearch({ isEditing: true })}
        />
      ) : (
        <ScrollContent>
          <EmptyState
            glyph={Crosshair}
            title={`Put the ${body} in your picture`}
            message={`Choose a point in the sky, such as the top of a tower, to see when the ${body} is exactly there.`}
          />
          <TargetInputs
            previousDirection={target}
            onSubmit={(chosenTarget) => changeSearch({ target: chosenTarget, isEditing: false })}
          />
          <SavedTargetList />
        </ScrollContent>
      )}
    </Screen>
  );
}
