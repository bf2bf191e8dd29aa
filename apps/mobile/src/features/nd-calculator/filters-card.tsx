import { formatFilterStack, formatStops, MAX_FILTER_COUNT } from '@golden-hour/domain/exposure';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { getUniqueId } from 'tinybase';
import { FilterStackEditor } from '../../components/filter-stacks/filter-stack-editor';
import type { FilterStack } from '../../store/schema';
import { Button } from '../../ui/button';
import { Card } from '../../ui/card';
import { Chip } from '../../ui/chip';
import { Row } from '../../ui/layout';
import { Text } from '../../ui/text';
import { MIN_TARGET_SIZE } from '../../ui/tokens';
import { FilterPicker } from './filter-picker';

type FiltersCardProps = { filterStops: number[]; onChange: (filterStops: number[]) => void };

/** The filters on the lens, with controls to add, remove and save them. */
export function FiltersCard({ filterStops, onChange }: FiltersCardProps): ReactElement {
  const [unsavedStack, setUnsavedStack] = useState<FilterStack | null>(null);
  const isEmpty = filterStops.length === 0;
  return (
    <Card title="Filters" detail={isEmpty ? undefined : formatFilterStack(filterStops)}>
      <Row isWrapping style={styles.chips}>
        {isEmpty && <Text color="secondaryText">Tap each filter that is on your lens.</Text>}
        {filterStops.map((stops, index) => (
          <Chip
            key={index}
            label={`Remove the filter of ${formatStops(stops)}`}
            isSelected
            onPress={() => onChange(filterStops.filter((_, otherIndex) => otherIndex !== index))}
          >
            {formatStops(stops)} ×
          </Chip>
        ))}
      </Row>
      {filterStops.length < MAX_FILTER_COUNT ? (
        <FilterPicker onAdd={(stops) => onChange([...filterStops, stops])} />
      ) : (
        <Text color="secondaryText">
          A stack holds at most {MAX_FILTER_COUNT} filters. Remove one to add another.
        </Text>
      )}
      <Button
        label="Save this stack"
        variant="secondary"
        isDisabled={isEmpty}
        onPress={() => setUnsavedStack({ id: getUniqueId(), name: '', stops: filterStops })}
      />
      {unsavedStack && (
        <FilterStackEditor
          title="Save stack"
          stack={unsavedStack}
          onClose={() => setUnsavedStack(null)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  // The presets stay under the finger when the first chip replaces the hint.
  chips: { minHeight: MIN_TARGET_SIZE, alignContent: 'center', rowGap: 0 },
});
