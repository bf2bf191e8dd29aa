import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { PlanningHeader } from '../../components/planning-header';
import { useForecast } from '../../hooks/use-forecast';
import { useSelectedLocation } from '../../hooks/use-selected-location';
import { Screen } from '../../ui/screen';
import { SegmentedControl } from '../../ui/segmented-control';
import { Text } from '../../ui/text';
import { RankingSection } from './ranking/ranking-section';
import { SkySearchSection } from './sky-search-section';
import { useWindowSelection } from './use-window-selection';
import { VerdictSection } from './verdict-section';
import { WindowStepper } from './window-stepper';

const SECTIONS = [
  { value: 'verdict', label: 'Verdict' },
  { value: 'sky-search', label: 'Sky search' },
  { value: 'spots', label: 'My spots' },
] as const;

/** Shows the section that the route's `section` parameter names. */
export function ForecastScreen(): ReactElement {
  const params = useLocalSearchParams();
  const section = SECTIONS.find(({ value }) => value === params.section)?.value ?? 'verdict';
  const location = useSelectedLocation();
  const forecastState = useForecast(location);
  const selection = useWindowSelection(location, forecastState.forecast);

  const dateSelector =
    section === 'verdict' ? (
      <WindowStepper selection={selection} timeZone={location.timeZone} />
    ) : (
      <Text color="secondaryText" style={styles.period}>
        Coming days
      </Text>
    );
  const header = (
    <>
      <PlanningHeader dateSelector={dateSelector} />
      <SegmentedControl
        label="Forecast view"
        options={SECTIONS}
        value={section}
        onChange={(value) => router.setParams({ section: value })}
      />
    </>
  );

  return (
    <Screen header={header}>
      {section === 'verdict' && (
        <VerdictSection location={location} forecastState={forecastState} selection={selection} />
      )}
      {section === 'sky-search' && (
        <SkySearchSection location={location} forecastState={forecastState} />
      )}
      {section === 'spots' && <RankingSection origin={location} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  period: { flexShrink: 0 },
});
