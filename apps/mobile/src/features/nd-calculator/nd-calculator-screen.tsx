import {
  computeFilteredExposureSec,
  formatShutterSpeed,
  parseShutterSpeed,
} from '@golden-hour/domain/exposure';
import { useCallback, useState, type ReactElement } from 'react';
import { FilterStackList } from '../../components/filter-stacks/filter-stack-list';
import type { FilterStack } from '../../store/schema';
import { Screen } from '../../ui/screen';
import { useParsedField } from '../../ui/use-parsed-field';
import { BaseShutterCard, DEFAULT_BASE_EXPOSURE_SEC } from './base-shutter-card';
import { BulbTimerCard } from './bulb-timer-card';
import { ExposureCard } from './exposure-card';
import { FiltersCard } from './filters-card';
import { TimerAlertNotice } from './timer-alert-notice';
import { useBulbTimer } from './use-bulb-timer';

export function NdCalculatorScreen(): ReactElement {
  const baseShutter = useParsedField(
    formatShutterSpeed(DEFAULT_BASE_EXPOSURE_SEC),
    parseShutterSpeed,
  );
  const [filterStops, setFilterStops] = useState<number[]>([]);
  const [scrollKey, setScrollKey] = useState(0);
  const { timer, alertFailure, startTimer, clearTimer } = useBulbTimer();
  const exposureSec = baseShutter.result.ok
    ? computeFilteredExposureSec(baseShutter.result.value, filterStops)
    : null;

  const loadStack = useCallback(({ stops }: FilterStack) => {
    setFilterStops(stops);
    setScrollKey((key) => key + 1);
  }, []);

  const calculator = (
    <>
      {timer && <BulbTimerCard timer={timer} onClear={clearTimer} />}
      {alertFailure && <TimerAlertNotice failure={alertFailure} />}
      <ExposureCard
        exposureSec={exposureSec}
        isCompact={timer !== null}
        onStartTimer={startTimer}
      />
      <BaseShutterCard field={baseShutter} />
      <FiltersCard filterStops={filterStops} onChange={setFilterStops} />
    </>
  );
  return (
    <Screen title="Filter Bench">
      {/* The key scrolls to the result when a saved stack is loaded. */}
      <FilterStackList key={scrollKey} header={calculator} onSelect={loadStack} />
    </Screen>
  );
}
