import { MIN_HORIZON_POINT_COUNT } from '@golden-hour/domain/horizon';
import Check from 'lucide-react-native/icons/check';
import Mountain from 'lucide-react-native/icons/mountain';
import type { ReactElement } from 'react';
import { HorizonProfileRow } from '../../components/horizon/horizon-profile-row';
import { TerrainHorizonControl } from '../../components/horizon/terrain-horizon-control';
import { PlanningHeader } from '../../components/planning-header';
import { SaveToSpotButton } from '../../components/save-to-spot-button';
import { useConfirmedBack } from '../../hooks/use-discard-confirmation';
import { useSelectedLocation } from '../../hooks/use-selected-location';
import { useServices } from '../../services/services';
import { saveHorizonProfile } from '../../store/horizon-profiles';
import { horizonProfilesTable, type Spot } from '../../store/schema';
import { useRow, useStore } from '../../store/store-hooks';
import { EmptyState } from '../../ui/empty-state';
import { ListSection } from '../../ui/list-section';
import { Notice } from '../../ui/notice';
import { Screen } from '../../ui/screen';
import { ScrollContent } from '../../ui/scroll-content';
import { PointInputs } from './point-inputs';
import { ProfilePreview } from './profile-preview';
import { useProfileDraft } from './use-profile-draft';

export function HorizonScanScreen(): ReactElement {
  const { dialogs } = useServices();
  const store = useStore();
  const location = useSelectedLocation();
  const savedProfile = useRow(horizonProfilesTable, location.spot?.horizonProfileId ?? null);
  const draft = useProfileDraft(savedProfile?.points ?? []);
  useConfirmedBack(draft.hasChanges);

  function confirmReplacement(spot: Spot): Promise<boolean> {
    return dialogs.requestConfirmation({
      title: `Replace the scan of “${spot.name}”?`,
      message: 'You started these points while another place was selected.',
      confirmLabel: 'Replace',
      isDestructive: true,
    });
  }

  async function saveDraft(spot: Spot): Promise<void> {
    const replacesOtherScan = savedProfile !== null && savedProfile.points !== draft.initialPoints;
    if (replacesOtherScan && !(await confirmReplacement(spot))) return;
    const { points } = draft;
    saveHorizonProfile(store, { spotId: spot.id, source: 'measured', points, attribution: null });
    draft.clearChanges();
  }

  return (
    <Screen title="Horizon Scan" header={<PlanningHeader />}>
      <ScrollContent>
        {location.horizonPoints.length > 0 || draft.hasChanges ? (
          <ProfilePreview draft={draft} />
        ) : (
          <EmptyState
            glyph={Mountain}
            title="When does the sun really go?"
            message="Hills and buildings can end the light an hour early. Get the skyline from terrain data, or mark it at three or more points, and the times for this spot follow it."
          />
        )}
        {draft.hasChanges && (
          <SaveToSpotButton
            label="Save horizon"
            isDisabled={draft.points.length < MIN_HORIZON_POINT_COUNT}
            onSave={saveDraft}
          />
        )}
        {savedProfile && !draft.hasChanges && (
          <Notice glyph={Check} message={`Saved. Times at ${location.name} follow this horizon.`} />
        )}
        <TerrainHorizonControl spot={location.spot} />
        <PointInputs location={location} draft={draft} />
        {savedProfile && (
          <ListSection>
            <HorizonProfileRow profile={savedProfile} />
          </ListSection>
        )}
      </ScrollContent>
    </Screen>
  );
}
