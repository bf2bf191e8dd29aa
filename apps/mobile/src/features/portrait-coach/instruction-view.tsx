import { useEffect, type ReactElement } from 'react';
import { AccessibilityInfo } from 'react-native';
import type { TextColorName } from '../../ui/colors';
import { Icon } from '../../ui/icon';
import { Column, Row } from '../../ui/layout';
import { Text } from '../../ui/text';
import type { InstructionText } from './instruction-text';

/** The line height of the title. */
const GLYPH_SIZE = 28;

type InstructionViewProps = InstructionText & { overline?: string; color?: TextColorName };

/** Shows one instruction, and reads it out to a screen reader, whose focus stays on the button. */
export function InstructionView({
  overline,
  glyph,
  title,
  detail,
  color = 'text',
}: InstructionViewProps): ReactElement {
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(`${title}. ${detail}`);
  }, [title, detail]);

  return (
    <Column gap="xs">
      {overline !== undefined && (
        <Text variant="overline" color="accentText">
          {overline}
        </Text>
      )}
      <Row isTopAligned>
        <Icon glyph={glyph} color={color} size={GLYPH_SIZE} />
        <Text role="heading" variant="title" color={color}>
          {title}
        </Text>
      </Row>
      <Text color="secondaryText">{detail}</Text>
    </Column>
  );
}
