import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { PlanningHeader } from '../../components/planning-header';
import { Screen } from '../../ui/screen';
import { SegmentedControl } from '../../ui/segmented-control';
import { SpotList } from './list/spot-list';
import { PlanningMap } from './map/planning-map';

const VIEW_OPTIONS = [
  { value: 'map', label: 'Map' },
  { value: 'list', label: 'List' },
];

export function SpotsScreen(): ReactElement {
  const params = useLocalSearchParams<{ view?: string }>();
  const view = params.view === 'list' ? 'list' : 'map';
  const header = (
    <>
      <PlanningHeader />
      <SegmentedControl
        label="View"
        options={VIEW_OPTIONS}
        value={view}
        onChange={(selectedView) => router.setParams({ view: selectedView })}
      />
    </>
  );
  return <Screen header={header}>{view === 'list' ? <SpotList /> : <PlanningMap />}</Screen>;
}
