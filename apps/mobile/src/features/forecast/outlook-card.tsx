import {
  computeWindowVerdicts,
  SUBJECT_NAMES,
  VERDICT_LABEL_NAMES,
  VERDICT_SUBJECTS,
  type Verdict,
  type VerdictInput,
  type VerdictSubject,
} from '@golden-hour/domain/forecast';
import { containsTime, formatDate, getMidpointMs } from '@golden-hour/domain/time';
import { Fragment, useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../ui/card';
import { Column, Row } from '../../ui/layout';
import { Separator } from '../../ui/list-section';
import { Text } from '../../ui/text';
import { spacing } from '../../ui/tokens';
import { Touchable } from '../../ui/touchable';
import type { WindowSelection } from './use-window-selection';

function ScoreCell({
  subject,
  verdicts,
}: {
  subject: VerdictSubject;
  verdicts: Verdict[];
}): ReactElement {
  const verdict = verdicts.find((candidate) => candidate.subject === subject);
  return (
    <View style={columnStyles[subject]}>
      <Text variant="label" color={verdict?.label} isCentered maxFontSizeMultiplier={1.2}>
        {verdict?.score ?? '–'}
      </Text>
      {verdict && (
        <Text variant="caption" color={verdict.label} isCentered maxFontSizeMultiplier={1.2}>
          {VERDICT_LABEL_NAMES[verdict.label]}
        </Text>
      )}
    </View>
  );
}

type OutlookRowProps = {
  dateText: string;
  period: string;
  verdicts: Verdict[];
  isSelected: boolean;
  onPress: () => void;
};

function OutlookRow({
  dateText,
  period,
  verdicts,
  isSelected,
  onPress,
}: OutlookRowProps): ReactElement {
  const verdictTexts = verdicts.map(
    ({ subject, label, score }) =>
      `${SUBJECT_NAMES[subject]} ${VERDICT_LABEL_NAMES[label]} ${score}`,
  );
  return (
    <Touchable
      aria-label={[`${dateText} ${period}`, ...verdictTexts].join(', ')}
      aria-selected={isSelected}
      onPress={onPress}
      style={styles.row}
    >
      <Row gap="none">
        <View style={columnStyles.date}>
          <Text variant={isSelected ? 'label' : 'body'} color={isSelected ? 'accentText' : 'text'}>
            {dateText}
          </Text>
          <Text variant="caption" color="secondaryText">
            {period}
          </Text>
        </View>
        {VERDICT_SUBJECTS.map((subject) => (
          <ScoreCell key={subject} subject={subject} verdicts={verdicts} />
        ))}
      </Row>
    </Touchable>
  );
}

function OutlookHeader(): ReactElement {
  return (
    <Row gap="none" aria-hidden style={styles.row}>
      <View style={columnStyles.date} />
      {VERDICT_SUBJECTS.map((subject) => (
        <View key={subject} style={columnStyles[subject]}>
          <Text variant="caption" color="secondaryText" isCentered maxFontSizeMultiplier={1}>
            {SUBJECT_NAMES[subject]}
          </Text>
        </View>
      ))}
    </Row>
  );
}

type OutlookCardProps = { input: VerdictInput; selection: WindowSelection; timeZone: string };

/** The scores of every window in the forecast. Pressing a row selects its window. */
export function OutlookCard({ input, selection, timeZone }: OutlookCardProps): ReactElement | null {
  const { upcomingWindows, selectedWindow, selectWindow } = selection;
  const rows = useMemo(
    () =>
      upcomingWindows.map((verdictWindow) => ({
        verdictWindow,
        dateText: formatDate(verdictWindow.startMs, timeZone),
        verdicts: computeWindowVerdicts(input, verdictWindow),
      })),
    [input, upcomingWindows, timeZone],
  );
  if (rows.length === 0) return null;
  const firstUncertainIndex = rows.findIndex(({ verdicts }) =>
    verdicts.some(({ isUncertain }) => isUncertain),
  );

  return (
    <Card title="Coming days">
      <Column gap="none">
        <OutlookHeader />
        {rows.map(({ verdictWindow, dateText, verdicts }, index) => (
          <Fragment key={index}>
            <Separator />
            {index === firstUncertainIndex && (
              <Text variant="overline" color="secondaryText" style={styles.certaintyNote}>
                Less certain from here
              </Text>
            )}
            <OutlookRow
              dateText={dateText}
              period={verdictWindow.period}
              verdicts={verdicts}
              isSelected={containsTime(verdictWindow, getMidpointMs(selectedWindow))}
              onPress={() => selectWindow(verdictWindow)}
            />
          </Fragment>
        ))}
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: spacing.xs },
  certaintyNote: { paddingTop: spacing.md, paddingBottom: spacing.xs },
});

/** In proportion to the text of each column, so that all fit at 320 points. */
const columnStyles = StyleSheet.create({
  date: { flex: 9 },
  landscape: { flex: 7 },
  portrait: { flex: 5 },
  city: { flex: 5 },
});
