import { BODY_NAMES } from '@golden-hour/domain/astronomy';
import { formatAltitude, formatBearing } from '@golden-hour/domain/geo';
import Moon from 'lucide-react-native/icons/moon';
import Sun from 'lucide-react-native/icons/sun';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { useTabNavigation } from '../../hooks/use-tab-navigation';
import { useServices } from '../../services/services';
import { createSpotSelection } from '../../store/planning-location';
import {
  lastLocationSetting,
  lightTargetsTable,
  spotsTable,
  type LightTarget,
} from '../../store/schema';
import { useRow, useStore, useTable } from '../../store/store-hooks';
import { IconButton } from '../../ui/button';
import { ListRow } from '../../ui/list-row';
import { ListSection } from '../../ui/list-section';
import { InvalidRowsNotice } from '../invalid-rows-notice';

const SOURCE_TEXTS: Record<LightTarget['source'], string> = {
  photo: 'From a photo',
  manual: 'Typed',
  camera: 'Aimed with the camera',
  map: 'From the map',
};

function SavedTargetRow({ target }: { target: LightTarget }): ReactElement {
  const { dialogs } = useServices();
  const store = useStore();
  const navigateToTab = useTabNavigation();
  const spot = useRow(spotsTable, target.spotId);
  const title = `${BODY_NAMES[target.body]} at ${formatBearing(target.azimuthDeg)}, ${formatAltitude(target.altitudeDeg)}`;

  function openTarget(): void {
    if (spot) lastLocationSetting.setValue(store, createSpotSelection(spot));
    const pathname = target.source === 'photo' ? '/tools/light-match' : '/tools/placement';
    navigateToTab({ pathname, params: { targetId: target.id } });
  }

  async function confirmDeletion(): Promise<void> {
    const confirmation = {
      title: 'Delete this target?',
      message: title,
      confirmLabel: 'Delete',
      isDestructive: true,
    };
    if (await dialogs.requestConfirmation(confirmation))
      lightTargetsTable.deleteRow(store, target.id);
  }

  return (
    <ListRow
      glyph={target.body === 'sun' ? Sun : Moon}
      title={title}
      subtitle={[SOURCE_TEXTS[target.source], spot?.name].filter(Boolean).join(' · ')}
      onPress={openTarget}
      accessory={
        <IconButton
          label={`Delete ${title}`}
          glyph={Trash}
          color="secondaryText"
          onPress={confirmDeletion}
        />
      }
    />
  );
}

/** The targets of one spot, or of all spots without a `spotId`. */
export function SavedTargetList({ spotId }: { spotId?: string }): ReactElement {
  const { rows, invalidRowIds } = useTable(lightTargetsTable);
  const targets = rows.filter((target) => spotId === undefined || target.spotId === spotId);
  return (
    <>
      <InvalidRowsNotice
        rowIds={invalidRowIds}
        itemName="target"
        deleteRows={lightTargetsTable.deleteRows}
      />
      {targets.length > 0 && (
        <ListSection title="Saved targets">
          {targets.map((target) => (
            <SavedTargetRow key={target.id} target={target} />
          ))}
        </ListSection>
      )}
    </>
  );
}
