import { getDistanceM } from '@golden-hour/domain/geo';
import { formatDistance } from '@golden-hour/domain/units';
import { useState, type ReactElement } from 'react';
import { useSpotSearch } from '../../hooks/use-spot-search';
import type { PositionFailure } from '../../services/geolocation';
import { createSpotSelection } from '../../store/planning-location';
import { lastLocationSetting, unitsSetting, type LocationSelection } from '../../store/schema';
import { deleteSpots } from '../../store/spots';
import { useSetting } from '../../store/store-hooks';
import { ListRow } from '../../ui/list-row';
import { SectionTitle } from '../../ui/list-section';
import { Sheet } from '../../ui/sheet';
import { VirtualList } from '../../ui/virtual-list';
import { InvalidRowsNotice } from '../invalid-rows-notice';
import { LocationOptions } from './location-options';
import { LocationSearch } from './location-search';
import { MapLocationChooser } from './map-location-chooser';

type LocationPickerProps = {
  title?: string;
  /** Why the position was unavailable, when that led the user here. */
  initialFailure?: PositionFailure | null;
  onSelect: (selection: LocationSelection) => void;
  /** Also called after `onSelect`. */
  onClose: () => void;
};

export function LocationPicker({
  title = 'Choose a place',
  initialFailure,
  onSelect,
  onClose,
}: LocationPickerProps): ReactElement {
  const [lastLocation] = useSetting(lastLocationSetting);
  const [units] = useSetting(unitsSetting);
  const [isMapOpen, setIsMapOpen] = useState(false);
  const [queryText, setQueryText] = useState('');
  const { spots, invalidRowIds } = useSpotSearch(queryText, lastLocation);

  function selectLocation(selection: LocationSelection): void {
    onSelect(selection);
    onClose();
  }

  if (isMapOpen) {
    return (
      <Sheet title="Choose on the map" onClose={() => setIsMapOpen(false)}>
        <MapLocationChooser center={lastLocation} onConfirm={selectLocation} />
      </Sheet>
    );
  }

  const header = (
    <>
      <LocationSearch queryText={queryText} onChangeText={setQueryText} onSelect={selectLocation} />
      {queryText.trim() === '' && (
        <LocationOptions
          initialFailure={initialFailure}
          onSelect={selectLocation}
          onOpenMap={() => setIsMapOpen(true)}
        />
      )}
      {spots.length > 0 && <SectionTitle>Saved spots</SectionTitle>}
    </>
  );
  return (
    <Sheet title={title} onClose={onClose}>
      <VirtualList
        header={header}
        items={spots}
        getKey={({ id }) => id}
        renderRow={(spot) => (
          <ListRow
            title={spot.name}
            value={
              lastLocation ? formatDistance(getDistanceM(lastLocation, spot), units) : undefined
            }
            onPress={() => selectLocation(createSpotSelection(spot))}
          />
        )}
        footer={
          <InvalidRowsNotice rowIds={invalidRowIds} itemName="spot" deleteRows={deleteSpots} />
        }
      />
    </Sheet>
  );
}
