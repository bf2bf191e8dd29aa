import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Column, Row } from './layout';
import { Text } from './text';
import { useColors } from './theme';
import { radius, spacing } from './tokens';

type CardProps = {
  title?: string;
  /** Secondary text opposite the title. */
  detail?: ReactNode;
  children: ReactNode;
};

export function Card({ title, detail, children }: CardProps): ReactElement {
  const colors = useColors();
  return (
    <Column style={[styles.card, { backgroundColor: colors.surface }]}>
      {title !== undefined && (
        <Row isSpread isWrapping>
          <Text role="heading" variant="heading">
            {title}
          </Text>
          {detail !== undefined && <Text color="secondaryText">{detail}</Text>}
        </Row>
      )}
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({
  card: { padding: spacing.lg, borderRadius: radius.card },
});
