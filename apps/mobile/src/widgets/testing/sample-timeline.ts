const EVENING_MS = Date.parse('2027-04-09T17:00Z');
const SUNSET_MS = Date.parse('2027-04-09T19:09Z');

const GOLDEN_HOUR = {
  startMs: Date.parse('2027-04-09T18:33Z'),
  endMs: Date.parse('2027-04-09T19:25Z'),
  phase: 'golden',
  name: 'Golden hour',
  timeText: '19:33 – 20:25',
  verdict: { label: 'go', text: 'Go · Landscape' },
};

export const COUNTDOWN = { ...GOLDEN_HOUR, locationText: 'Cabo da Roca' };

export const ENTRY = {
  startMs: EVENING_MS,
  endMs: GOLDEN_HOUR.startMs,
  phaseName: 'Daylight',
  sun: {
    isUp: true,
    label: 'Daylight until',
    timeText: '20:09',
    timer: { startMs: EVENING_MS, endMs: SUNSET_MS, label: 'Daylight left' },
  },
  nextLight: { dayText: 'Today', window: GOLDEN_HOUR },
};

/** Two entries, of which the second has no light ahead. The trial ends at sunset. */
export const TIMELINE = {
  version: 1,
  locationText: 'Cabo da Roca',
  entries: [
    ENTRY,
    { startMs: ENTRY.endMs, endMs: SUNSET_MS, phaseName: 'Golden hour', sun: ENTRY.sun },
  ],
  finalEntry: { startMs: SUNSET_MS, title: 'Trial ended', message: 'Choose a plan.' },
  days: [],
  lightWindows: [GOLDEN_HOUR],
};
