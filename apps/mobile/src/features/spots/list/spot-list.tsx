import { formatCount } from '@golden-hour/domain/units';
import { router } from 'expo-router';
import Download from 'lucide-react-native/icons/download';
import MapPin from 'lucide-react-native/icons/map-pin';
import SearchX from 'lucide-react-native/icons/search-x';
import { useState, type ReactElement } from 'react';
import { InvalidRowsNotice } from '../../../components/invalid-rows-notice';
import { SearchField } from '../../../components/search-field';
import { useSelectedLocation } from '../../../hooks/use-selected-location';
import { useSpotSearch } from '../../../hooks/use-spot-search';
import { deleteSpots } from '../../../store/spots';
import { Button } from '../../../ui/button';
import { Chip } from '../../../ui/chip';
import { EmptyState } from '../../../ui/empty-state';
import { Column, Row } from '../../../ui/layout';
import { Notice } from '../../../ui/notice';
import { ScrollContent } from '../../../ui/scroll-content';
import { Text } from '../../../ui/text';
import { VirtualList } from '../../../ui/virtual-list';
import { ExportButton } from '../export-button';
import { NewSpotButton } from '../new-spot-button';
import { SpotRow } from './spot-row';

const SORT_ORDERS = ['name', 'distance'] as const;

function ImportButton(): ReactElement {
  return (
    <Button
      label="Import"
      variant="secondary"
      glyph={Download}
      onPress={() => router.push('/import')}
    />
  );
}

export function SpotList(): ReactElement {
  const origin = useSelectedLocation();
  const [queryText, setQueryText] = useState('');
  const [sortOrder, setSortOrder] = useState<(typeof SORT_ORDERS)[number]>('name');
  const { spots, allSpots, invalidRowIds } = useSpotSearch(
    queryText,
    sortOrder === 'distance' ? origin : null,
  );
  const invalidRowsNotice = (
    <InvalidRowsNotice rowIds={invalidRowIds} itemName="spot" deleteRows={deleteSpots} />
  );

  if (allSpots.length === 0) {
    return (
      <ScrollContent>
        {invalidRowsNotice}
        <EmptyState
          glyph={MapPin}
          title="No spots yet"
          message="Save the places you return to, or import them from a GPX, KML or KMZ file. Their light times work offline."
        >
          <NewSpotButton label="New spot" />
          <ImportButton />
        </EmptyState>
      </ScrollContent>
    );
  }

  const header = (
    <>
      {invalidRowsNotice}
      <SearchField
        label="Search your spots"
        placeholder="Name"
        value={queryText}
        onChangeText={setQueryText}
      />
      <Row>
        <Column isFlexible>
          <ImportButton />
        </Column>
        <Column isFlexible>
          <ExportButton label="Export all" spots={allSpots} />
        </Column>
      </Row>
      <Row isSpread isWrapping>
        <Text role="heading" variant="heading">
          {formatCount(spots.length, 'spot')}
        </Text>
        <Row>
          {SORT_ORDERS.map((order) => (
            <Chip
              key={order}
              label={`By ${order}`}
              isSelected={order === sortOrder}
              onPress={() => setSortOrder(order)}
            />
          ))}
        </Row>
      </Row>
      {spots.length === 0 && (
        <Notice glyph={SearchX} message={`No spot has “${queryText.trim()}” in its name.`} />
      )}
    </>
  );
  return (
    <VirtualList
      header={header}
      items={spots}
      getKey={({ id }) => id}
      renderRow={(spot) => <SpotRow spot={spot} origin={origin} />}
      footer={<NewSpotButton label="New spot" />}
    />
  );
}
