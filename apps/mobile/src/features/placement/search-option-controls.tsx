import type { CelestialBody } from '@golden-hour/domain/astronomy';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import { useState, type ReactElement } from 'react';
import { Button } from '../../ui/button';
import { ListRow } from '../../ui/list-row';
import { SectionTitle } from '../../ui/list-section';
import { ScrollContent } from '../../ui/scroll-content';
import { SegmentedControl, type Option } from '../../ui/segmented-control';
import { Sheet } from '../../ui/sheet';
import { MAX_SPAN_DAYS, type SearchOptions } from './search-options';

type OptionGroup = {
  key: keyof SearchOptions;
  label: string;
  choices: Option<SearchOptions[keyof SearchOptions]>[];
};

const SUN_GROUPS: OptionGroup[] = [
  {
    key: 'spanDays',
    label: 'Search ahead',
    choices: [
      { value: 92, label: '3 months' },
      { value: 365, label: '1 year' },
      { value: MAX_SPAN_DAYS, label: '2 years' },
    ],
  },
  {
    key: 'toleranceDeg',
    label: 'How close (the disc is 0.5° wide)',
    choices: [0.25, 1, 3].map((value) => ({ value, label: `±${value}°` })),
  },
];

const MOON_GROUPS: OptionGroup[] = [
  ...SUN_GROUPS,
  {
    key: 'moonPhase',
    label: 'Moon phase',
    choices: [
      { value: 'any', label: 'Any phase' },
      { value: 'crescent', label: 'Crescent' },
      { value: 'half', label: 'Half' },
      { value: 'full', label: 'Full' },
    ],
  },
  {
    key: 'skyBrightness',
    label: 'Sky',
    choices: [
      { value: 'any', label: 'Any sky' },
      { value: 'day', label: 'Day' },
      { value: 'twilight', label: 'Twilight' },
      { value: 'dark', label: 'Dark' },
    ],
  },
];

type SearchOptionControlsProps = {
  body: CelestialBody;
  options: SearchOptions;
  onChange: (options: SearchOptions) => void;
};

/** A row that summarises the options, and the sheet that changes them. */
export function SearchOptionControls({
  body,
  options,
  onChange,
}: SearchOptionControlsProps): ReactElement {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const groups = body === 'sun' ? SUN_GROUPS : MOON_GROUPS;
  const selectedChoices = groups.flatMap(({ key, choices }) =>
    choices.filter(({ value }) => value === options[key]),
  );

  return (
    <>
      <ListRow
        glyph={SlidersHorizontal}
        title="Search options"
        subtitle={selectedChoices.map(({ label }) => label).join(' · ')}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <Sheet title="Search options" onClose={() => setIsSheetOpen(false)}>
          <ScrollContent>
            {groups.flatMap(({ key, label, choices }) => [
              <SectionTitle key={label}>{label}</SectionTitle>,
              <SegmentedControl
                key={key}
                label={label}
                options={choices}
                value={options[key]}
                onChange={(value) => onChange({ ...options, [key]: value })}
              />,
            ])}
            <Button label="Show matches" onPress={() => setIsSheetOpen(false)} />
          </ScrollContent>
        </Sheet>
      )}
    </>
  );
}
