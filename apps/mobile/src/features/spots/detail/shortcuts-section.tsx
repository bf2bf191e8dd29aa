import type { Href } from 'expo-router';
import MapGlyph from 'lucide-react-native/icons/map';
import Sunrise from 'lucide-react-native/icons/sunrise';
import type { ReactElement } from 'react';
import { useTabNavigation } from '../../../hooks/use-tab-navigation';
import { createSpotSelection } from '../../../store/planning-location';
import { lastLocationSetting, type Spot } from '../../../store/schema';
import { useSetting } from '../../../store/store-hooks';
import { Button } from '../../../ui/button';
import { Column, Row } from '../../../ui/layout';

const SHORTCUTS = [
  { label: 'Plan here', glyph: Sunrise, href: '/' },
  { label: 'Map', glyph: MapGlyph, href: '/spots?view=map' },
];

/** Each shortcut makes `spot` the location of every planning screen. */
export function ShortcutsSection({ spot }: { spot: Spot }): ReactElement {
  const [, setLastLocation] = useSetting(lastLocationSetting);
  const navigateToTab = useTabNavigation();

  function openTab(href: Href): void {
    setLastLocation(createSpotSelection(spot));
    navigateToTab(href);
  }

  return (
    <Row>
      {SHORTCUTS.map(({ label, glyph, href }) => (
        <Column key={label} isFlexible>
          <Button label={label} variant="secondary" glyph={glyph} onPress={() => openTab(href)} />
        </Column>
      ))}
    </Row>
  );
}
