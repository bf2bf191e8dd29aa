import { MAX_TERRAIN_LATITUDE_DEG } from '@golden-hour/api-contract';
import Mountain from 'lucide-react-native/icons/mountain';
import { useState, type ReactElement } from 'react';
import { useHasFeatureAccess } from '../../hooks/use-feature-access';
import { useServices } from '../../services/services';
import type { Spot } from '../../store/schema';
import { useStore } from '../../store/store-hooks';
import { fetchTerrainHorizon, type TerrainHorizonFailure } from '../../tasks/fetch-terrain-horizon';
import { Button } from '../../ui/button';
import { Notice } from '../../ui/notice';
import { PaywallSheet } from '../paywall/paywall';
import { SaveToSpotButton } from '../save-to-spot-button';

const FAILURE_MESSAGES: Record<TerrainHorizonFailure, string> = {
  unreachable: 'The terrain horizon needs a connection once. After that it works offline.',
  busy: 'The terrain data is not available right now. Try again in a minute.',
  failed: 'The terrain service has a problem. Try again later, or scan the horizon yourself.',
  outOfRange: `There is no terrain data beyond ${MAX_TERRAIN_LATITUDE_DEG}° north or south. You can scan the horizon yourself.`,
  spotChanged: 'The spot has moved. Get the terrain horizon again for its new position.',
};

/** Without a `spot`, the selected location is saved as one first. */
export function TerrainHorizonButton({ spot }: { spot: Spot | null }): ReactElement {
  const services = useServices();
  const store = useStore();
  const hasAccess = useHasFeatureAccess();
  const [isPaywallOpen, setIsPaywallOpen] = useState(false);
  const [isBusy, setIsBusy] = useState(false);
  const [failure, setFailure] = useState<{ spotId: string; status: TerrainHorizonFailure } | null>(
    null,
  );

  async function requestHorizon(targetSpot: Spot): Promise<void> {
    if (!hasAccess) return setIsPaywallOpen(true);
    setFailure(null);
    setIsBusy(true);
    const status = await fetchTerrainHorizon(store, services, targetSpot);
    setIsBusy(false);
    if (status !== 'saved') setFailure({ spotId: targetSpot.id, status });
  }

  const buttonProps = {
    label: 'Get terrain horizon',
    variant: 'secondary',
    glyph: Mountain,
    isBusy,
  } as const;
  return (
    <>
      {spot ? (
        <Button {...buttonProps} onPress={() => requestHorizon(spot)} />
      ) : (
        <SaveToSpotButton {...buttonProps} onSave={requestHorizon} />
      )}
      {failure && failure.spotId === spot?.id && (
        <Notice isError message={FAILURE_MESSAGES[failure.status]} />
      )}
      {isPaywallOpen && !hasAccess && <PaywallSheet onClose={() => setIsPaywallOpen(false)} />}
    </>
  );
}
