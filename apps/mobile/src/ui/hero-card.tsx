import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { HeroTone } from './colors';
import { Column } from './layout';
import { Text } from './text';
import { useColors } from './theme';
import { fontSize, radius, spacing } from './tokens';
import { Touchable } from './touchable';
import { useLayoutWidth } from './use-layout-width';

type HeroCardProps = {
  tone: HeroTone;
  overline: string;
  headline: string;
  lines?: string[];
  onPress?: () => void;
  children?: ReactNode;
};

/** The mean advance of a bold system-font glyph, as a fraction of the font size. */
const GLYPH_WIDTH_RATIO = 0.6;

/** The answer that a screen opens with. A long headline shrinks to stay on one line. */
export function HeroCard({
  tone,
  overline,
  headline,
  lines = [],
  onPress,
  children,
}: HeroCardProps): ReactElement {
  const { gradient, text: color } = useColors().heroes[tone];
  const { width, onLayout } = useLayoutWidth();
  const fittingFontSize = width / (headline.length * GLYPH_WIDTH_RATIO);
  const headlineFontSize = Math.max(fontSize.title, Math.min(fontSize.display, fittingFontSize));

  const answer = (
    <Column gap="xs" onLayout={onLayout}>
      <Text variant="overline" style={{ color }}>
        {overline}
      </Text>
      <Text variant="display" style={{ color, fontSize: headlineFontSize }}>
        {headline}
      </Text>
      {lines.map((line) => (
        <Text key={line} style={{ color }}>
          {line}
        </Text>
      ))}
    </Column>
  );

  return (
    <LinearGradient
      colors={gradient}
      start={{ x: 0, y: 0 }}
      end={{ x: 1, y: 1 }}
      style={styles.card}
    >
      {onPress ? (
        <Touchable aria-label={[overline, headline, ...lines].join(', ')} onPress={onPress}>
          {answer}
        </Touchable>
      ) : (
        answer
      )}
      {children}
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  card: { padding: spacing.lg, gap: spacing.md, borderRadius: radius.card },
});
