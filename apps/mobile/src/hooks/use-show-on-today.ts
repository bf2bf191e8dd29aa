import { roundToMinute } from '@golden-hour/domain/time';
import { lastLocationSetting, type LocationSelection } from '../store/schema';
import { useStore } from '../store/store-hooks';
import { useDateSelection } from './use-selected-date';
import { useTabNavigation } from './use-tab-navigation';

/** Returns a function that opens a search result on Today, at another location if one is given. */
export function useShowOnToday(): (timeMs: number, location?: LocationSelection) => void {
  const store = useStore();
  const [, setDateSelection] = useDateSelection();
  const navigateToTab = useTabNavigation();
  return (timeMs, location) => {
    if (location) lastLocationSetting.setValue(store, location);
    setDateSelection({ kind: 'time', timeMs: roundToMinute(timeMs) });
    navigateToTab('/');
  };
}
