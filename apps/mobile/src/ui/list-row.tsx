import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, type Glyph } from './icon';
import { Column, Row } from './layout';
import { Text } from './text';
import { useColors } from './theme';
import { spacing } from './tokens';
import { Touchable } from './touchable';

export type ListRowProps = {
  title: string;
  subtitle?: string;
  /** Secondary text opposite the title. It moves below the title when both do not fit. */
  value?: string;
  glyph?: Glyph;
  dotColor?: string;
  /** A separate control at the end of the row, in place of the chevron. */
  accessory?: ReactNode;
  onPress?: () => void;
};

export function ListRow({
  title,
  subtitle,
  value,
  glyph,
  dotColor,
  accessory,
  onPress,
}: ListRowProps): ReactElement {
  const colors = useColors();
  const label = [title, value, subtitle].filter(Boolean).join(', ');
  const content = (
    <Row gap="md" style={styles.content}>
      {glyph && <Icon glyph={glyph} color="accentText" />}
      {dotColor !== undefined && (
        <View style={[styles.dot, { backgroundColor: dotColor, borderColor: colors.border }]} />
      )}
      <Column gap="none" isFlexible>
        <Row gap="none" isSpread isWrapping style={styles.titleRow}>
          <Text>{title}</Text>
          {value !== undefined && <Text color="secondaryText">{value}</Text>}
        </Row>
        {subtitle !== undefined && (
          <Text variant="caption" color="secondaryText">
            {subtitle}
          </Text>
        )}
      </Column>
      {onPress && !accessory && <Icon glyph={ChevronRight} size={16} />}
    </Row>
  );

  return (
    <Row>
      {onPress ? (
        <Touchable aria-label={label} onPress={() => onPress()} style={styles.body}>
          {content}
        </Touchable>
      ) : (
        <View accessible aria-label={label} style={styles.body}>
          {content}
        </View>
      )}
      {accessory}
    </Row>
  );
}

const styles = StyleSheet.create({
  body: { flex: 1 },
  content: { paddingVertical: spacing.md },
  titleRow: { columnGap: spacing.sm },
  dot: { width: 12, height: 12, borderRadius: 6, borderWidth: 1 },
});
