import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Column, Row } from './layout';
import { Text } from './text';

export type Stat = { label: string; value: string };

/** Two to four labelled figures side by side. */
export function StatRow({ stats }: { stats: Stat[] }): ReactElement {
  return (
    <Row gap="md" isWrapping isTopAligned>
      {stats.map(({ label, value }) => (
        <Column
          key={label}
          gap="none"
          accessible
          aria-label={`${label}, ${value}`}
          style={styles.stat}
        >
          <Text variant="caption" color="secondaryText">
            {label}
          </Text>
          <Text variant="title">{value}</Text>
        </Column>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  stat: { flexGrow: 1 },
});
