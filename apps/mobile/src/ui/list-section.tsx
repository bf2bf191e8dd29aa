import { Children, Fragment, isValidElement, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Column } from './layout';
import { Text } from './text';
import { useColors } from './theme';
import { radius, spacing } from './tokens';

export function Separator(): ReactElement {
  return <View style={[styles.separator, { backgroundColor: useColors().border }]} />;
}

export function SectionTitle({ children }: { children: string }): ReactElement {
  return (
    <Text role="heading" variant="overline" color="secondaryText" style={styles.title}>
      {children}
    </Text>
  );
}

type ListSectionProps = { title?: string; footer?: string; children: ReactNode };

/** A card of a few rows. Use `VirtualList` when the row count has no small bound. */
export function ListSection({ title, footer, children }: ListSectionProps): ReactElement {
  const colors = useColors();
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <Column gap="sm">
      {title !== undefined && <SectionTitle>{title}</SectionTitle>}
      <View style={[styles.rows, { backgroundColor: colors.surface }]}>
        {rows.map((row, index) => (
          <Fragment key={row.key}>
            {index > 0 && <Separator />}
            {row}
          </Fragment>
        ))}
      </View>
      {footer !== undefined && (
        <Text variant="caption" color="secondaryText" style={styles.footer}>
          {footer}
        </Text>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  separator: { height: StyleSheet.hairlineWidth },
  title: { marginTop: spacing.sm, marginHorizontal: spacing.lg },
  rows: { paddingHorizontal: spacing.lg, borderRadius: radius.card },
  footer: { marginHorizontal: spacing.lg },
});
