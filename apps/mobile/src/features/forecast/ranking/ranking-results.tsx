import CalendarX from 'lucide-react-native/icons/calendar-x';
import { useState, type ReactElement } from 'react';
import { useTabNavigation } from '../../../hooks/use-tab-navigation';
import { Button } from '../../../ui/button';
import { EmptyState } from '../../../ui/empty-state';
import { ListSection } from '../../../ui/list-section';
import { Notice } from '../../../ui/notice';
import { RankingGrid } from './ranking-grid';
import { useOpenWindow } from './use-open-window';
import type { Ranking } from './use-ranking';
import { BestWindowCard, WindowRow } from './window-views';

const INITIAL_WINDOW_COUNT = 8;
const MAX_WINDOW_COUNT = 30;

const NO_WINDOW_CONTENT = {
  night: {
    title: 'No Milky Way in the coming nights',
    message: 'At these spots the core is too low, or the sky is too bright.',
    buttonLabel: 'Find the next night',
    href: '/night',
  },
  day: {
    title: 'No such light in the coming days',
    message: 'At these spots the sun stays too high or too low.',
    buttonLabel: 'Show the light times',
    href: '/',
  },
};

function NoWindowState({ isNight }: { isNight: boolean }): ReactElement {
  const navigateToTab = useTabNavigation();
  const { buttonLabel, href, ...texts } = NO_WINDOW_CONTENT[isNight ? 'night' : 'day'];
  return (
    <EmptyState glyph={CalendarX} {...texts}>
      <Button label={buttonLabel} variant="secondary" onPress={() => navigateToTab(href)} />
    </EmptyState>
  );
}

export function RankingResults({ ranking }: { ranking: Ranking }): ReactElement {
  const { subject, windows } = ranking;
  const openWindow = useOpenWindow(subject);
  const [windowCount, setWindowCount] = useState(INITIAL_WINDOW_COUNT);
  const [bestWindow] = windows;
  if (!bestWindow) return <NoWindowState isNight={subject === 'milkyWay'} />;

  const hasRecommendation = bestWindow.label !== 'skip';
  const listedWindows = windows.slice(hasRecommendation ? 1 : 0, windowCount);
  return (
    <>
      {hasRecommendation ? (
        <BestWindowCard
          window={bestWindow}
          subject={subject}
          onPress={() => openWindow(bestWindow)}
        />
      ) : (
        <Notice
          glyph={CalendarX}
          title="Nothing worth the trip yet"
          message="Try another subject, or check again tomorrow."
        />
      )}
      <RankingGrid ranking={ranking} />
      {listedWindows.length > 0 && (
        <ListSection title={hasRecommendation ? 'Next best' : 'Highest scores'}>
          {listedWindows.map((window) => (
            <WindowRow
              key={`${window.location.spot.id} ${window.interval.startMs}`}
              window={window}
              subject={subject}
              onPress={() => openWindow(window)}
            />
          ))}
        </ListSection>
      )}
      {windowCount < Math.min(windows.length, MAX_WINDOW_COUNT) && (
        <Button
          label="Show more"
          variant="secondary"
          onPress={() => setWindowCount(MAX_WINDOW_COUNT)}
        />
      )}
    </>
  );
}
