import { useLocalSearchParams } from 'expo-router';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import { useMemo, type ReactElement } from 'react';
import { SavedTargetList } from '../../../components/light-targets/saved-target-list';
import { usePlanningLocation } from '../../../hooks/use-selected-location';
import { useTabNavigation } from '../../../hooks/use-tab-navigation';
import { createSpotSelection } from '../../../store/planning-location';
import { spotsTable, type Spot } from '../../../store/schema';
import { useRow } from '../../../store/store-hooks';
import { Button } from '../../../ui/button';
import { EmptyState } from '../../../ui/empty-state';
import { Screen } from '../../../ui/screen';
import { ScrollContent } from '../../../ui/scroll-content';
import { ActionsSection } from './actions-section';
import { DetailsSection } from './details-section';
import { HorizonSection } from './horizon-section';
import { NextLightSection } from './next-light-section';
import { ShortcutsSection } from './shortcuts-section';
import { TimesSection } from './times-section';

function SpotSections({ spot }: { spot: Spot }): ReactElement {
  const location = usePlanningLocation(useMemo(() => createSpotSelection(spot), [spot]));
  return (
    <>
      <NextLightSection spot={spot} location={location} />
      <ShortcutsSection spot={spot} />
      <TimesSection spot={spot} location={location} />
      <HorizonSection spot={spot} location={location} />
      <SavedTargetList spotId={spot.id} />
      <DetailsSection spot={spot} />
      <ActionsSection spot={spot} location={location} />
    </>
  );
}

function MissingSpot(): ReactElement {
  const navigateToTab = useTabNavigation();
  return (
    <EmptyState glyph={MapPinOff} title="Spot not found" message="This spot is no longer saved.">
      <Button label="Show my spots" onPress={() => navigateToTab('/spots?view=list')} />
    </EmptyState>
  );
}

export function SpotScreen(): ReactElement {
  const { spotId } = useLocalSearchParams<{ spotId?: string }>();
  const spot = useRow(spotsTable, spotId ?? null);
  return (
    <Screen title={spot?.name ?? 'Spot'}>
      <ScrollContent>{spot ? <SpotSections spot={spot} /> : <MissingSpot />}</ScrollContent>
    </Screen>
  );
}
