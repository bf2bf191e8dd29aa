import { MAX_GEOCODE_QUERY_LENGTH } from '@golden-hour/api-contract';
import { formatCoordinates } from '@golden-hour/domain/geo';
import { parseCoordinates } from '@golden-hour/domain/input';
import Search from 'lucide-react-native/icons/search';
import { useState, type ReactElement } from 'react';
import { Keyboard } from 'react-native';
import { createManualSelection } from '../../store/planning-location';
import type { LocationSelection } from '../../store/schema';
import { Button } from '../../ui/button';
import { SearchField } from '../search-field';
import { GeocodeResults } from './geocode-results';

type LocationSearchProps = {
  queryText: string;
  onChangeText: (queryText: string) => void;
  onSelect: (selection: LocationSelection) => void;
};

/** Sends a request only on submit. Coordinates pasted into the field need no request. */
export function LocationSearch({
  queryText,
  onChangeText,
  onSelect,
}: LocationSearchProps): ReactElement {
  const [submittedText, setSubmittedText] = useState('');
  const trimmedText = queryText.trim();
  const coordinates = parseCoordinates(trimmedText);
  const isSearchable = trimmedText !== '' && !coordinates.ok;

  function submitQuery(): void {
    Keyboard.dismiss();
    setSubmittedText(trimmedText);
  }

  return (
    <>
      <SearchField
        label="Search for a place"
        placeholder="Town, peak, beach or saved spot"
        maxLength={MAX_GEOCODE_QUERY_LENGTH}
        value={queryText}
        onChangeText={onChangeText}
        onSubmitEditing={submitQuery}
      />
      {coordinates.ok && (
        <Button
          label={`Use ${formatCoordinates(coordinates.value)}`}
          onPress={() => onSelect(createManualSelection(coordinates.value))}
        />
      )}
      {isSearchable && trimmedText !== submittedText && (
        <Button label="Search" glyph={Search} onPress={submitQuery} />
      )}
      {isSearchable && trimmedText === submittedText && (
        <GeocodeResults
          queryText={submittedText}
          onSelect={(result) => onSelect(createManualSelection(result, result.name))}
        />
      )}
    </>
  );
}
