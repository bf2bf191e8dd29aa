import { renderCountdownActivity } from './ios-countdown-activity';
import { IosHomeWidget } from './ios-home-widget';
import { IosLockScreenWidget } from './ios-lock-screen-widget';
import { evaluateLayout, listTexts } from './testing/evaluate-layout';
import { COUNTDOWN, ENTRY, TIMELINE } from './testing/sample-timeline';
import { WIDGET_COLORS } from './widget-colors';

const LAYOUTS = {
  systemSmall: IosHomeWidget,
  systemMedium: IosHomeWidget,
  accessoryCircular: IosLockScreenWidget,
  accessoryRectangular: IosLockScreenWidget,
  accessoryInline: IosLockScreenWidget,
};
const PROPS = { colors: WIDGET_COLORS, locationText: 'Cabo da Roca', entry: ENTRY };
const SUNSET_TIMER = 'timer until 2027-04-09T19:09:00.000Z';
const HOME_TEXTS = [
  'Cabo da Roca',
  'Daylight left',
  SUNSET_TIMER,
  'Golden hour · Today',
  '19:33 – 20:25',
  'Go · Landscape',
];

function renderWidget(widgetFamily, props) {
  return evaluateLayout(LAYOUTS[widgetFamily], props, { widgetFamily, widgetContentMargins: {} });
}

const listModifierTypes = (node) => node.props.modifiers.map(({ $type }) => $type);

it.each([
  ['systemSmall', HOME_TEXTS],
  ['systemMedium', HOME_TEXTS],
  ['accessoryCircular', [SUNSET_TIMER]],
  [
    'accessoryRectangular',
    ['Daylight left', SUNSET_TIMER, 'Golden hour · Today', '19:33 – 20:25', 'Cabo da Roca'],
  ],
  ['accessoryInline', ['Daylight until 20:09']],
])('shows an entry in %s', (family, expectedTexts) => {
  expect(listTexts(renderWidget(family, PROPS))).toEqual(expectedTexts);
});

describe.each(Object.keys(LAYOUTS))('%s', (family) => {
  it('asks to open the app with empty props', () => {
    expect(listTexts(renderWidget(family, {}))).toEqual(['Open Golden Hour']);
  });

  it('shows the final entry', () => {
    const props = { colors: WIDGET_COLORS, finalEntry: TIMELINE.finalEntry };

    expect(listTexts(renderWidget(family, props))).toContain('Trial ended');
  });

  it('shows a date when there is no timer', () => {
    const entry = { sun: { isUp: false, label: 'Sunrise on', timeText: '15 Jan' } };

    expect(listTexts(renderWidget(family, { ...PROPS, entry })).join()).toContain('15 Jan');
  });

  it.each([[{}], [PROPS]])('sets the container background that iOS 17 requires (%#)', (props) => {
    expect(listModifierTypes(renderWidget(family, props))).toContain('containerBackground');
  });
});

it.each(['systemSmall', 'systemMedium', 'accessoryRectangular'])(
  'says in %s that no light is worthwhile',
  (family) => {
    const props = { ...PROPS, entry: { sun: ENTRY.sun } };

    expect(listTexts(renderWidget(family, props))).toContain('No good light forecast');
  },
);

it('draws its own background on iOS 16', () => {
  const node = evaluateLayout(IosHomeWidget, PROPS, { widgetFamily: 'systemSmall' });

  expect(listModifierTypes(node)).toContain('background');
});

describe('Live Activity', () => {
  const props = { colors: WIDGET_COLORS, countdown: COUNTDOWN, startedAtMs: ENTRY.startMs };
  const TIMER_REGIONS = ['banner', 'bannerSmall', 'compactTrailing', 'expandedBottom'];

  it.each(TIMER_REGIONS)('ticks to the end of the window in %s', (region) => {
    const regions = evaluateLayout(renderCountdownActivity, props, { isStale: false });

    expect(listTexts(regions[region])).toContain('timer until 2027-04-09T19:25:00.000Z');
  });

  it.each(TIMER_REGIONS)('shows the ended layout in %s once stale', (region) => {
    const regions = evaluateLayout(renderCountdownActivity, props, { isStale: true });

    expect(listTexts(regions[region])).toContain('Ended');
  });

  it('asks to open the app with empty props', () => {
    expect(listTexts(evaluateLayout(renderCountdownActivity, {}, {}).banner)).toEqual([
      'Open Golden Hour',
    ]);
  });
});
