import type { ReactElement, ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { Card } from './card';
import { Icon, type Glyph } from './icon';
import { Column } from './layout';
import { Text } from './text';
import { useColors } from './theme';
import { spacing } from './tokens';

type EmptyStateProps = {
  glyph: Glyph;
  title: string;
  message: string;
  /** The buttons that lead on from here. */
  children?: ReactNode;
};

/** Takes the place of content that is missing or has failed. */
export function EmptyState({ glyph, title, message, children }: EmptyStateProps): ReactElement {
  return (
    <Card>
      <Column gap="sm" style={styles.content}>
        <Icon glyph={glyph} color="accentText" size={36} />
        <Text role="heading" variant="heading" isCentered>
          {title}
        </Text>
        <Text color="secondaryText" isCentered>
          {message}
        </Text>
      </Column>
      {children}
    </Card>
  );
}

export function LoadingState({ message }: { message: string }): ReactElement {
  const colors = useColors();
  return (
    <Card>
      <Column aria-busy style={styles.content}>
        <ActivityIndicator color={colors.accentText} />
        <Text color="secondaryText" isCentered>
          {message}
        </Text>
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({
  content: { alignItems: 'center', paddingVertical: spacing.md },
});
