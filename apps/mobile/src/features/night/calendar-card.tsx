import { addMonths, buildNightCalendar, getIsoMonth } from '@golden-hour/domain/astronomy';
import { formatIsoDate } from '@golden-hour/domain/time';
import { useMemo, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { PlanningLocation } from '../../store/planning-location';
import { Card } from '../../ui/card';
import { Column, Row } from '../../ui/layout';
import { Stepper } from '../../ui/stepper';
import { Text } from '../../ui/text';
import { spacing } from '../../ui/tokens';
import { CALENDAR_FONT_SCALE, CalendarCell } from './calendar-cell';

const WEEKDAY_NAMES = ['Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat', 'Sun'];

const SUBJECT_TEXTS = {
  milkyWay: {
    name: 'Milky Way',
    legend: 'Hours of Milky Way core each night',
  },
  starlight: {
    name: 'dark sky',
    legend: 'No Milky Way core this month. These are the hours of dark sky without a bright moon.',
  },
};

type CalendarCardProps = {
  location: PlanningLocation;
  selectedIsoDate: string;
  onOpenNight: (isoDate: string) => void;
};

/** Opens on the month of `selectedIsoDate`. Browsing other months leaves the selection alone. */
export function CalendarCard({
  location,
  selectedIsoDate,
  onOpenNight,
}: CalendarCardProps): ReactElement {
  const [isoMonth, setIsoMonth] = useState(getIsoMonth(selectedIsoDate));
  const { subject, weeks } = useMemo(
    () => buildNightCalendar(location, isoMonth, location.timeZone),
    [location, isoMonth],
  );
  const maxDurationMs = Math.max(...weeks.flat().map((night) => night?.durationMs ?? 0));

  return (
    <Card>
      <Column gap="none" style={styles.grid}>
        <Stepper
          stepName="month"
          valueText={formatIsoDate(`${isoMonth}-01`, 'month')}
          onStep={(direction) => setIsoMonth(addMonths(isoMonth, direction))}
        />
        <Text variant="caption" color="secondaryText" isCentered style={styles.legend}>
          {SUBJECT_TEXTS[subject].legend}
        </Text>
        <Row gap="none" aria-hidden style={styles.weekdays}>
          {WEEKDAY_NAMES.map((name) => (
            <Column key={name} isFlexible>
              <Text
                variant="caption"
                color="secondaryText"
                isCentered
                maxFontSizeMultiplier={CALENDAR_FONT_SCALE}
              >
                {name}
              </Text>
            </Column>
          ))}
        </Row>
        {weeks.map((week, weekIndex) => (
          <Row key={weekIndex} gap="none">
            {week.map((night, dayIndex) => (
              <Column key={dayIndex} isFlexible>
                {night && (
                  <CalendarCell
                    night={night}
                    subjectName={SUBJECT_TEXTS[subject].name}
                    maxDurationMs={maxDurationMs}
                    lat={location.lat}
                    isSelected={night.isoDate === selectedIsoDate}
                    onOpenNight={onOpenNight}
                  />
                )}
              </Column>
            ))}
          </Row>
        ))}
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({
  // Reaches into the card's padding, so that seven targets stay wide enough for a thumb.
  grid: { margin: -spacing.md },
  legend: { marginHorizontal: spacing.md },
  weekdays: { marginTop: spacing.md, marginBottom: spacing.xs },
});
