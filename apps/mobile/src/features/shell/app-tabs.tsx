import { Tabs } from 'expo-router/js-tabs';
import Cloud from 'lucide-react-native/icons/cloud';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import MapPin from 'lucide-react-native/icons/map-pin';
import Moon from 'lucide-react-native/icons/moon';
import Sunrise from 'lucide-react-native/icons/sunrise';
import type { ReactElement } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useNotificationRouting } from '../../hooks/use-notification-routing';
import { Icon } from '../../ui/icon';
import { useColors } from '../../ui/theme';
import { fontSize } from '../../ui/tokens';
import { AccessGate } from './access-gate';

const TABS = [
  { name: 'index', title: 'Today', glyph: Sunrise },
  { name: 'forecast', title: 'Forecast', glyph: Cloud },
  { name: 'night', title: 'Night', glyph: Moon },
  { name: 'spots', title: 'Spots', glyph: MapPin },
  { name: 'tools', title: 'Tools', glyph: LayoutGrid },
];

const TAB_BAR_HEIGHT = 56;

export function AppTabs(): ReactElement {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  useNotificationRouting();
  return (
    <Tabs
      backBehavior="history"
      screenLayout={({ route, children }) => (
        <AccessGate routePath={`(tabs)/${route.name}`} hasNativeHeader={false}>
          {children}
        </AccessGate>
      )}
      screenOptions={{
        headerShown: false,
        tabBarActiveTintColor: colors.accentText,
        tabBarInactiveTintColor: colors.secondaryText,
        tabBarLabelStyle: { fontSize: fontSize.caption },
        tabBarStyle: { backgroundColor: colors.surface, height: TAB_BAR_HEIGHT + insets.bottom },
      }}
    >
      {TABS.map(({ name, title, glyph }) => (
        <Tabs.Screen
          key={name}
          name={name}
          options={{
            title,
            tabBarAccessibilityLabel: `${title} tab`,
            tabBarIcon: ({ focused }) => (
              <Icon glyph={glyph} size={22} color={focused ? 'accentText' : 'secondaryText'} />
            ),
          }}
        />
      ))}
    </Tabs>
  );
}
