import type { ReactElement, ReactNode } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { Column } from './layout';
import { Separator } from './list-section';
import { KEYBOARD_CLEARANCE, useContentPadding } from './scroll-content';
import { useColors } from './theme';
import { radius, spacing } from './tokens';

type VirtualListProps<Item> = {
  items: readonly Item[];
  getKey: (item: Item) => string;
  renderRow: (item: Item) => ReactElement;
  /** Content that scrolls with the rows, above and below them. */
  header?: ReactNode;
  footer?: ReactNode;
};

/** The scrolling body of a screen whose card of rows can be long. Only visible rows render. */
export function VirtualList<Item>({
  items,
  getKey,
  renderRow,
  header,
  footer,
}: VirtualListProps<Item>): ReactElement {
  const colors = useColors();
  return (
    <FlatList
      data={items}
      keyExtractor={getKey}
      windowSize={3}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={useContentPadding()}
      renderScrollComponent={(props) => (
        <KeyboardAwareScrollView bottomOffset={KEYBOARD_CLEARANCE} {...props} />
      )}
      ListHeaderComponent={<Column style={styles.header}>{header}</Column>}
      ListFooterComponent={<Column style={items.length > 0 && styles.footer}>{footer}</Column>}
      renderItem={({ item, index }) => (
        <View
          style={[
            styles.row,
            index === 0 && styles.firstRow,
            index === items.length - 1 && styles.lastRow,
            { backgroundColor: colors.surface },
          ]}
        >
          {index > 0 && <Separator />}
          {renderRow(item)}
        </View>
      )}
    />
  );
}

const styles = StyleSheet.create({
  header: { marginBottom: spacing.md },
  footer: { marginTop: spacing.md },
  row: { paddingHorizontal: spacing.lg },
  firstRow: { borderTopLeftRadius: radius.card, borderTopRightRadius: radius.card },
  lastRow: { borderBottomLeftRadius: radius.card, borderBottomRightRadius: radius.card },
});
