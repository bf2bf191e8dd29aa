import type { ReactElement } from 'react';
import { getHorizonProfileId } from '../../store/horizon-profiles';
import { horizonProfilesTable, type Spot } from '../../store/schema';
import { useRow } from '../../store/store-hooks';
import { ListSection } from '../../ui/list-section';
import { HorizonProfileRow } from './horizon-profile-row';
import { TerrainHorizonButton } from './terrain-horizon-button';

/** The terrain profile of `spot`, or the button that gets it. Null is the selected location. */
export function TerrainHorizonControl({ spot }: { spot: Spot | null }): ReactElement {
  const profile = useRow(horizonProfilesTable, spot && getHorizonProfileId(spot.id, 'terrain'));
  if (!profile) return <TerrainHorizonButton spot={spot} />;
  return (
    <ListSection footer="Terrain data leaves out buildings, trees and nearby rocks. Where you scan the horizon, your scan is used.">
      <HorizonProfileRow profile={profile} />
    </ListSection>
  );
}
