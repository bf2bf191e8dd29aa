import { FILTER_PRESETS, formatStops, parseFilterStops } from '@golden-hour/domain/exposure';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '../../ui/button';
import { Column, Row } from '../../ui/layout';
import { Text } from '../../ui/text';
import { TextField } from '../../ui/text-field';
import { useColors } from '../../ui/theme';
import { radius, spacing } from '../../ui/tokens';
import { Touchable } from '../../ui/touchable';
import { useParsedField } from '../../ui/use-parsed-field';

/** Three columns on most phones, and two on the narrowest. */
const MIN_PRESET_WIDTH = 96;

/** The common filters, and a field for any other strength. */
export function FilterPicker({ onAdd }: { onAdd: (stops: number) => void }): ReactElement {
  const colors = useColors();
  const customStops = useParsedField('', parseFilterStops);

  function addCustomFilter(): void {
    if (!customStops.result.ok) return customStops.showError();
    onAdd(customStops.result.value);
    customStops.setText('');
  }

  return (
    <>
      <Row isWrapping style={styles.presets}>
        {FILTER_PRESETS.map(({ name, densityText, stops }) => (
          <Touchable
            key={name}
            aria-label={`Add ${name}, density ${densityText}, ${formatStops(stops)}`}
            onPress={() => onAdd(stops)}
            style={[styles.preset, { borderColor: colors.border }]}
          >
            <Text variant="label" isCentered>
              {name}
            </Text>
            <Text variant="caption" color="secondaryText" isCentered>
              {densityText} · {formatStops(stops)}
            </Text>
          </Touchable>
        ))}
      </Row>
      <Row isTopAligned>
        <Column isFlexible>
          <TextField
            label="Other filter, in stops"
            placeholder="For example 6.3"
            keyboardType="decimal-pad"
            onSubmitEditing={addCustomFilter}
            {...customStops.inputProps}
            // The field is optional, so leaving it empty is no error.
            onBlur={customStops.isEdited ? customStops.showError : undefined}
          />
        </Column>
        <Column style={styles.addButton}>
          <Button label="Add" variant="secondary" onPress={addCustomFilter} />
        </Column>
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  presets: { alignItems: 'stretch' },
  preset: {
    flexGrow: 1,
    flexBasis: MIN_PRESET_WIDTH,

    paddingVertical: spacing.sm,
    borderWidth: 1,
    borderRadius: radius.control,
  },
  // Skips the field's label, to line up with its input.
  addButton: { marginTop: spacing.lg + spacing.xs },
});
