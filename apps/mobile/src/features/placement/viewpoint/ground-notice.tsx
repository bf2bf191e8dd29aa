import type { GeoLocation } from '@golden-hour/domain/geo';
import { formatLength } from '@golden-hour/domain/units';
import Mountain from 'lucide-react-native/icons/mountain';
import { useState, type ReactElement } from 'react';
import { useServices } from '../../../services/services';
import { unitsSetting } from '../../../store/schema';
import { useSetting } from '../../../store/store-hooks';
import { Notice } from '../../../ui/notice';

const STATUS_TEXTS = {
  assumed: 'Higher or lower ground changes the time and the position.',
  loading: 'Getting the terrain elevation…',
  applied: 'This is from terrain data. If the position moved, get it again.',
  failed: 'Terrain data is not available now. Type the elevation under Change.',
};

type GroundNoticeProps = {
  location: GeoLocation;
  groundElevationM: number;
  onChange: (groundElevationM: number) => void;
};

/** States the assumed ground elevation, and replaces it with the terrain's on request. */
export function GroundNotice({
  location,
  groundElevationM,
  onChange,
}: GroundNoticeProps): ReactElement {
  const { terrainSource } = useServices();
  const [units] = useSetting(unitsSetting);
  const [status, setStatus] = useState<keyof typeof STATUS_TEXTS>('assumed');

  async function applyTerrainElevation(): Promise<void> {
    setStatus('loading');
    const result = await terrainSource.fetchHorizon(location, groundElevationM);
    setStatus(result.status === 'ok' ? 'applied' : 'failed');
    if (result.status === 'ok') onChange(result.data.elevationM);
  }

  return (
    <Notice
      glyph={Mountain}
      title={`Assumes that you stand at an elevation of ${formatLength(groundElevationM, units)}`}
      message={STATUS_TEXTS[status]}
      action={{ label: 'Use the terrain there', onPress: applyTerrainElevation }}
    />
  );
}
