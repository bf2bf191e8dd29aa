import type { GeocodeResult } from '@golden-hour/api-contract';
import MapPin from 'lucide-react-native/icons/map-pin';
import SearchX from 'lucide-react-native/icons/search-x';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactElement } from 'react';
import useSWR from 'swr';
import type { ApiFailure } from '../../services/api-result';
import { useServices } from '../../services/services';
import { LoadingState } from '../../ui/empty-state';
import { ListRow } from '../../ui/list-row';
import { ListSection } from '../../ui/list-section';
import { Notice } from '../../ui/notice';

const FAILURE_MESSAGES: Record<ApiFailure, string> = {
  unreachable: 'Place search needs a connection. Saved spots and coordinates work without one.',
  busy: 'Place search is busy at the moment.',
  failed: 'Place search is not working at the moment.',
};

type GeocodeResultsProps = { queryText: string; onSelect: (result: GeocodeResult) => void };

/** Searches when it mounts, so render it only for a submitted query. */
export function GeocodeResults({ queryText, onSelect }: GeocodeResultsProps): ReactElement {
  const { geocoder } = useServices();
  const {
    data: response,
    isValidating,
    mutate,
  } = useSWR(['geocode', queryText], () => geocoder.searchLocations(queryText), {
    revalidateOnFocus: false,
  });

  if (!response || isValidating) return <LoadingState message="Searching…" />;
  if (response.status !== 'ok') {
    return (
      <Notice
        glyph={WifiOff}
        message={FAILURE_MESSAGES[response.status]}
        action={{ label: 'Try again', onPress: () => void mutate() }}
      />
    );
  }

  const { results, attribution } = response.data;
  if (results.length === 0) {
    const message = `No place found for “${queryText}”. Check the spelling, or try a town nearby.`;
    return <Notice glyph={SearchX} message={message} />;
  }
  return (
    <ListSection footer={attribution}>
      {results.map((result, index) => (
        <ListRow
          key={index}
          glyph={MapPin}
          title={result.name}
          subtitle={result.region || undefined}
          onPress={() => onSelect(result)}
        />
      ))}
    </ListSection>
  );
}
