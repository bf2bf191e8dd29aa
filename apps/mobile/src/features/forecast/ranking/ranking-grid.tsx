import { VERDICT_LABEL_NAMES, type VerdictLabel } from '@golden-hour/domain/forecast';
import { formatIsoDate, getDayOfMonth } from '@golden-hour/domain/time';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../../ui/card';
import { Column, Row } from '../../../ui/layout';
import { Text } from '../../../ui/text';
import { useColors } from '../../../ui/theme';
import { radius, spacing } from '../../../ui/tokens';
import type { SpotLocation } from './use-nearest-locations';
import type { Ranking, SpotWindow } from './use-ranking';

const LEGEND_LABELS: VerdictLabel[] = ['go', 'maybe', 'skip'];
const MARK_SIZE = 13;

type GridColumn = { dateText: string; windows: SpotWindow[] };

/** Each verdict has a shape of its own, so that colour is not needed to read it. */
function VerdictMark({ label }: { label: VerdictLabel }): ReactElement {
  const color = useColors()[label];
  const colorStyle = label === 'maybe' ? { borderColor: color } : { backgroundColor: color };
  return <View style={[styles.mark, styles[label], colorStyle]} />;
}

function SpotRow({
  location,
  columns,
}: {
  location: SpotLocation;
  columns: GridColumn[];
}): ReactElement {
  const cells = columns.map(({ dateText, windows }) => ({
    dateText,
    label: windows.find((window) => window.location === location)?.label,
  }));
  const cellTexts = cells.flatMap(({ dateText, label }) =>
    label ? `${dateText} ${VERDICT_LABEL_NAMES[label]}` : [],
  );
  return (
    <Row gap="none" accessible aria-label={[`${location.name} by day`, ...cellTexts].join(', ')}>
      <Text variant="caption" numberOfLines={1} style={styles.name}>
        {location.name}
      </Text>
      {cells.map(({ dateText, label }) => (
        <View key={dateText} style={styles.cell}>
          {label && <VerdictMark label={label} />}
        </View>
      ))}
    </Row>
  );
}

/** The best verdict of each spot on each day. */
export function RankingGrid({
  ranking: { subject, locations, days },
}: {
  ranking: Ranking;
}): ReactElement {
  const columns = days.map(({ isoDate, windows }) => ({
    dateText: formatIsoDate(isoDate),
    windows,
  }));
  return (
    <Card title={subject === 'milkyWay' ? 'Night by night' : 'Best of each day'}>
      <Column gap="sm">
        <Row gap="none" aria-hidden>
          <View style={styles.name} />
          {days.map(({ isoDate }) => (
            <Text
              key={isoDate}
              variant="caption"
              color="secondaryText"
              isCentered
              maxFontSizeMultiplier={1}
              style={styles.cell}
            >
              {`${formatIsoDate(isoDate, 'dayName').charAt(0)}\n${getDayOfMonth(isoDate)}`}
            </Text>
          ))}
        </Row>
        {locations.map((location) => (
          <SpotRow key={location.spot.id} location={location} columns={columns} />
        ))}
      </Column>
      <Row gap="lg" isWrapping aria-hidden>
        {LEGEND_LABELS.map((label) => (
          <Row key={label} gap="xs">
            <VerdictMark label={label} />
            <Text variant="caption" color="secondaryText">
              {VERDICT_LABEL_NAMES[label]}
            </Text>
          </Row>
        ))}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  name: { width: '28%', paddingRight: spacing.xs },
  cell: { flex: 1, alignItems: 'center' },
  mark: { width: MARK_SIZE, borderRadius: radius.pill },
  go: { height: MARK_SIZE },
  maybe: { height: MARK_SIZE, borderWidth: 2 },
  skip: { width: MARK_SIZE / 2, height: 2 },
});
