import type { CelestialBody } from '@golden-hour/domain/astronomy';
import type { GeoLocation } from '@golden-hour/domain/geo';
import { router, useLocalSearchParams } from 'expo-router';
import Crosshair from 'lucide-react-native/icons/crosshair';
import { useState, type ReactElement } from 'react';
import { SavedTargetList } from '../../components/light-targets/saved-target-list';
import { PlanningHeader } from '../../components/planning-header';
import { useSelectedLocation } from '../../hooks/use-selected-location';
import { lightTargetsTable, spotsTable } from '../../store/schema';
import { useRow } from '../../store/store-hooks';
import { EmptyState } from '../../ui/empty-state';
import { Screen } from '../../ui/screen';
import { ScrollContent } from '../../ui/scroll-content';
import { BodySelector } from './body-selector';
import { PlacementResults } from './placement-results';
import { DEFAULT_SEARCH_OPTIONS } from './search-options';
import { TargetInputs, type TargetDirection } from './target-inputs';

type Search = {
  body: CelestialBody;
  target?: TargetDirection;
  /** The location that was selected when the user entered `target`. */
  origin: GeoLocation | null;
  isEditing: boolean;
};

const INITIAL_SEARCH: Search = { body: 'sun', origin: null, isEditing: true };

/** Shows the saved target that the route's `targetId` names, until the user changes the search. */
export function PlacementScreen(): ReactElement {
  const { targetId } = useLocalSearchParams<{ targetId?: string }>();
  const savedTarget = useRow(lightTargetsTable, targetId ?? null);
  const savedSpot = useRow(spotsTable, savedTarget?.spotId ?? null);
  const location = useSelectedLocation();
  const [options, setOptions] = useState(DEFAULT_SEARCH_OPTIONS);
  const [unsavedSearch, setUnsavedSearch] = useState(INITIAL_SEARCH);
  const search = savedTarget
    ? { body: savedTarget.body, target: savedTarget, origin: savedSpot, isEditing: false }
    : unsavedSearch;
  const { body, target, origin, isEditing } = search;

  function changeSearch(changes: Partial<Search>): void {
    setUnsavedSearch({ ...search, ...changes });
    router.setParams({ targetId: undefined });
  }

  const header = (
    <>
      <PlanningHeader />
      <BodySelector
        value={body}
        onChange={(selectedBody) => changeSearch({ body: selectedBody })}
      />
    </>
  );
  return (
    <Screen title="Sun Placement" header={header}>
      {target && !isEditing ? (
        <PlacementResults
          body={body}
          target={target}
          origin={origin}
          options={options}
          onChangeOptions={setOptions}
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
            onSubmit={(submittedTarget) =>
              changeSearch({ target: submittedTarget, origin: location, isEditing: false })
            }
          />
          <SavedTargetList />
        </ScrollContent>
      )}
    </Screen>
  );
}
