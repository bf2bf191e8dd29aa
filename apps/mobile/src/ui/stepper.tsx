import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { IconButton } from './button';
import { Row } from './layout';
import { Text } from './text';
import { useColors } from './theme';
import { radius, spacing } from './tokens';
import { Touchable } from './touchable';

type StepperProps = {
  /** What one step is, for screen readers: "day" gives "Previous day" and "Next day". */
  stepName: string;
  valueText: string;
  onStep: (direction: -1 | 1) => void;
  onPressValue?: () => void;
  hasPrevious?: boolean;
  hasNext?: boolean;
};

export function Stepper({
  stepName,
  valueText,
  onStep,
  onPressValue,
  hasPrevious = true,
  hasNext = true,
}: StepperProps): ReactElement {
  const colors = useColors();
  return (
    <Row gap="none" isSpread style={[styles.stepper, { backgroundColor: colors.surface }]}>
      <IconButton
        label={`Previous ${stepName}`}
        glyph={ChevronLeft}
        isDisabled={!hasPrevious}
        onPress={() => onStep(-1)}
      />
      {onPressValue ? (
        <Touchable
          aria-label={`Choose ${stepName}, ${valueText}`}
          onPress={onPressValue}
          style={styles.value}
        >
          <Text isCentered>{valueText}</Text>
        </Touchable>
      ) : (
        <Text isCentered style={styles.value}>
          {valueText}
        </Text>
      )}
      <IconButton
        label={`Next ${stepName}`}
        glyph={ChevronRight}
        isDisabled={!hasNext}
        onPress={() => onStep(1)}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  stepper: { borderRadius: radius.pill },
  // The arrows' targets are wider than their icons.
  value: { marginHorizontal: -spacing.sm, flexShrink: 1 },
});
