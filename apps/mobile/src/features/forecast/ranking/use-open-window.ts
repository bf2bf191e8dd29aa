import type { RatedSubject } from '@golden-hour/domain/forecast';
import { useDateSelection } from '../../../hooks/use-selected-date';
import { useShowOnToday } from '../../../hooks/use-show-on-today';
import { useTabNavigation } from '../../../hooks/use-tab-navigation';
import { useServices } from '../../../services/services';
import { createSpotSelection } from '../../../store/planning-location';
import { lastLocationSetting } from '../../../store/schema';
import { useSetting } from '../../../store/store-hooks';
import type { SpotWindow } from './use-ranking';

/** Returns a function that opens a window at its spot: on Today, or on Night for the Milky Way. */
export function useOpenWindow(subject: RatedSubject): (window: SpotWindow) => void {
  const { clock } = useServices();
  const showOnToday = useShowOnToday();
  const navigateToTab = useTabNavigation();
  const [, setLastLocation] = useSetting(lastLocationSetting);
  const [, setDateSelection] = useDateSelection();

  return ({ location, interval }) => {
    const selection = createSpotSelection(location.spot);
    const timeMs = Math.max(interval.startMs, clock.getNowMs());
    if (subject !== 'milkyWay') return showOnToday(timeMs, selection);
    setLastLocation(selection);
    setDateSelection({ kind: 'time', timeMs });
    navigateToTab('/night');
  };
}
