import { router } from 'expo-router';
import Bookmark from 'lucide-react-native/icons/bookmark';
import type { ReactElement } from 'react';
import { NightVisionSwitch } from '../../components/night-vision-switch';
import { LegalLinks } from '../../components/paywall/legal-links';
import { themeSetting, unitsSetting } from '../../store/schema';
import { useSetting } from '../../store/store-hooks';
import { ListRow } from '../../ui/list-row';
import { ListSection, SectionTitle } from '../../ui/list-section';
import { Screen } from '../../ui/screen';
import { ScrollContent } from '../../ui/scroll-content';
import { SegmentedControl } from '../../ui/segmented-control';
import { AboutSections } from './about-sections';
import { PlanSection } from './plan-section';

const UNIT_OPTIONS = [
  { value: 'metric', label: 'Metres' },
  { value: 'imperial', label: 'Feet and miles' },
] as const;

const THEME_OPTIONS = [
  { value: 'system', label: 'Like my phone' },
  { value: 'light', label: 'Light' },
  { value: 'dark', label: 'Dark' },
] as const;

export function SettingsScreen(): ReactElement {
  const [units, setUnits] = useSetting(unitsSetting);
  const [theme, setTheme] = useSetting(themeSetting);
  return (
    <Screen title="Settings">
      <ScrollContent>
        <PlanSection />
        <SectionTitle>Units</SectionTitle>
        <SegmentedControl label="Units" options={UNIT_OPTIONS} value={units} onChange={setUnits} />
        <SectionTitle>Theme</SectionTitle>
        <SegmentedControl label="Theme" options={THEME_OPTIONS} value={theme} onChange={setTheme} />
        <NightVisionSwitch />
        <ListSection title="Your data">
          <ListRow
            glyph={Bookmark}
            title="Saved targets and filter stacks"
            onPress={() => router.push('/saved-data')}
          />
        </ListSection>
        <AboutSections />
        <LegalLinks />
      </ScrollContent>
    </Screen>
  );
}
