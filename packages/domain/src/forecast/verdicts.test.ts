import { DEFAULT_TREATMENTS, treatmentsSchema } from '@golden-hour/api-contract';
import fc from 'fast-check';
import { CABO_DA_ROCA, createRidge, TROMSO } from '../testing/locations';
import { getLocalDayInterval } from '../time';
import { getVerdictLabel } from './score-conditions';
import { createHours } from './testing/forecast-hours';
import { findVerdictWindows } from './verdict-windows';
import { computeMomentVerdicts, computeWindowVerdicts } from './verdicts';

const NOON_MS = Date.parse('2027-04-09T12:40:00Z');
/** In UTC: golden hour 18:33–19:25, sunset 19:08, blue hour 19:25–19:36. */
const [, EVENING] = findVerdictWindows(CABO_DA_ROCA, getLocalDayInterval('2027-04-09', 'utc'));

/** The index of a record is its hour in UTC. */
function createInput(fields, fieldsByIndex) {
  return {
    location: CABO_DA_ROCA,
    hours: createHours('2027-04-09T00:00:00Z', 24, fields, fieldsByIndex),
    weights: DEFAULT_TREATMENTS.verdictWeights,
    units: 'metric',
  };
}

const findVerdict = (verdicts, subject) => verdicts.find((verdict) => verdict.subject === subject);
const getEveningVerdict = (subject, input) =>
  findVerdict(computeWindowVerdicts(input, EVENING), subject);

it.each([
  [70, 'go'],
  [69, 'maybe'],
  [40, 'maybe'],
  [39, 'skip'],
])('labels a score of %d "%s"', (score, expected) => {
  expect(getVerdictLabel(score)).toBe(expected);
});

describe('computeWindowVerdicts', () => {
  it.each([
    ['landscape', { cloudHigh: 50, cloudLow: 29 }, 100, 'High cloud 50% should catch colour'],
    ['landscape', { cloudMid: 70 }, 100, 'Mid cloud 70% should catch colour'],
    ['landscape', { cloudHigh: 0 }, 65, 'High cloud 0% leaves the sky plain'],
    ['landscape', { cloudMid: 100 }, 55, 'Mid cloud 100% dulls the colour'],
    ['landscape', { cloudLow: 55 }, 65, 'Low cloud 55% may hide the sun'],
    ['landscape', { cloudLow: 85 }, 30, 'Low cloud 85% blocks the sun'],
    ['landscape', { precipMm: 2, tempC: -3 }, 50, 'Snow 2.0 mm/h greys out the view'],
    ['landscape', { fog: 90 }, 65, 'Fog 90% hides the distance'],
    ['landscape', { windSpeedMps: 20 }, 80, 'Wind 72 km/h shakes a tripod'],
    ['portrait', { cloudTotal: 5 }, 100, 'Low, warm sun from the west'],
    ['portrait', { cloudTotal: 95, cloudLow: 95 }, 100, 'Cloud 95% gives soft, even light'],
    ['portrait', { cloudTotal: 75, cloudLow: 75 }, 90, 'Low cloud 75% softens the light'],
    ['portrait', { cloudTotal: 65 }, 80, 'Cloud 65% makes the light vary'],
    ['portrait', { precipMm: 1 }, 25, 'Rain 1.0 mm/h wets your subject'],
    ['portrait', { windSpeedMps: 15 }, 60, 'Wind 54 km/h blows hair about'],
    ['city', {}, 90, 'Dry for 3 h, so no reflections'],
    ['city', { precipMm: 0.3 }, 100, 'Wet streets reflect the lights'],
    ['city', { precipMm: 3 }, 35, 'Rain 3.0 mm/h spots the lens'],
    ['city', { cloudTotal: 100 }, 55, 'Cloud 100% greys the blue sky'],
    ['city', { humidity: 93 }, 82, 'Humidity 93% softens distant lights'],
  ])('scores %s in %j as %d', (subject, fields, score, reason) => {
    expect(getEveningVerdict(subject, createInput(fields))).toMatchObject({
      score,
      reasons: expect.arrayContaining([reason]),
    });
  });

  it('rewards a city for rain that stopped before blue hour', () => {
    expect(getEveningVerdict('city', createInput({}, { 17: { precipMm: 4 } })).score).toBe(100);
  });

  it('judges each subject on its own light window', () => {
    const verdicts = computeWindowVerdicts(createInput({}, { 18: { precipMm: 6 } }), EVENING);

    expect(verdicts).toMatchObject([
      { subject: 'landscape', label: 'maybe' },
      { subject: 'portrait', label: 'skip' },
      { subject: 'city', label: 'go' },
    ]);
  });

  it('skips a landscape when low cloud covers only the hour of sunset', () => {
    const verdict = getEveningVerdict('landscape', createInput({}, { 19: { cloudLow: 95 } }));

    expect(verdict).toMatchObject({ label: 'skip', reasons: ['Low cloud 95% blocks the sun'] });
  });

  it('caps a landscape at 39 from 90% low cloud under any weight', () => {
    const property = fc.property(
      fc.integer({ min: 90, max: 100 }),
      fc.nat(100),
      (cloudLow, lowCloud) => {
        const { verdictWeights: weights } = treatmentsSchema.parse({
          verdictWeights: { landscape: { lowCloud } },
        });

        const { score } = getEveningVerdict('landscape', { ...createInput({ cloudLow }), weights });

        expect(score).toBeLessThanOrEqual(39);
      },
    );

    fc.assert(property, { seed: 1, examples: [[90, 0]] });
  });

  it('leads with the largest penalty', () => {
    const { reasons } = getEveningVerdict('landscape', createInput({ cloudLow: 40, precipMm: 2 }));

    expect(reasons[0]).toBe('Rain 2.0 mm/h greys out the view');
  });

  it('tells the favourable reasons from the penalties', () => {
    const { benefits } = getEveningVerdict('portrait', createInput({ cloudTotal: 65 }));

    expect(benefits).toEqual(['Low, warm sun from the west', 'No rain expected']);
  });

  it('charges nothing for unknown values', () => {
    expect(
      getEveningVerdict('landscape', createInput({ fog: null, windSpeedMps: null })).score,
    ).toBe(100);
  });

  it('gives figures in imperial units', () => {
    const input = { ...createInput({ precipMm: 2.54, windSpeedMps: 15 }), units: 'imperial' };

    expect(getEveningVerdict('portrait', input).reasons).toEqual([
      'Rain 0.1 in/h wets your subject',
      'Wind 34 mph blows hair about',
    ]);
  });

  it('marks a verdict from interpolated hours as uncertain', () => {
    expect(getEveningVerdict('city', createInput({ isInterpolated: true })).isUncertain).toBe(true);
  });

  it('has no verdict for a window after the last hour', () => {
    const input = { ...createInput(), hours: createHours('2027-04-09T00:00:00Z', 12) };

    expect(computeWindowVerdicts(input, EVENING)).toEqual([]);
  });
});

describe('computeMomentVerdicts', () => {
  it.each([
    ['portrait', { cloudTotal: 0 }, 'maybe', 'Sun 59° high casts hard shadows'],
    ['portrait', { cloudTotal: 90 }, 'go', 'Cloud 90% gives soft, even light'],
    ['landscape', {}, 'maybe', 'Sun 59° high flattens the land'],
    ['city', {}, 'skip', 'Sun 59° high outshines the lights'],
  ])('judges %s at noon in %j', (subject, fields, expectedLabel, expectedReason) => {
    const { label, reasons } = findVerdict(
      computeMomentVerdicts(createInput(fields), NOON_MS),
      subject,
    );

    expect([label, reasons[0]]).toEqual([expectedLabel, expectedReason]);
  });

  it.each([
    [
      'landscape',
      ['The ridge keeps the sun off the land', 'High cloud 30% adds texture', 'No rain expected'],
    ],
    ['portrait', ['The ridge hides the sun, which gives open shade', 'No rain expected']],
  ])('gives %s no reason about direct sun behind a ridge', (subject, expectedReasons) => {
    const location = { ...CABO_DA_ROCA, horizonPoints: createRidge(30, [230, 260, 290]) };
    const input = { ...createInput({ cloudTotal: 50 }), location };

    const verdicts = computeMomentVerdicts(input, Date.parse('2027-04-09T17:30:00Z'));

    expect(findVerdict(verdicts, subject).reasons).toEqual(expectedReasons);
  });

  it('rules out all but the city at night', () => {
    const verdicts = computeMomentVerdicts(createInput(), Date.parse('2027-04-09T01:00:00Z'));

    expect(verdicts.map(({ label }) => label)).toEqual(['skip', 'skip', 'maybe']);
  });
});

describe('findVerdictWindows', () => {
  const formatWindow = ({ period, lightWindows }) =>
    [period, ...lightWindows.map(({ phase }) => phase)].join(' ');

  it.each([
    ['an ordinary day', CABO_DA_ROCA, '2027-04-09', ['morning blue golden', 'evening golden blue']],
    ['polar night', TROMSO, '2027-12-21', ['morning blue', 'midday golden', 'evening blue']],
    ['polar day', TROMSO, '2027-06-21', ['overnight golden', 'overnight golden']],
    ['a day at the pole', { lat: 90, lon: 0 }, '2027-06-21', []],
  ])('groups the light of %s', (_case, location, isoDate, expected) => {
    const windows = findVerdictWindows(location, getLocalDayInterval(isoDate, 'utc'));

    expect(windows.map(formatWindow)).toEqual(expected);
  });

  it.each(['18:40', '19:30'])('returns the whole evening for its minute %s', (clockTime) => {
    const startMs = Date.parse(`2027-04-09T${clockTime}:00Z`);

    const windows = findVerdictWindows(CABO_DA_ROCA, { startMs, endMs: startMs + 60_000 });

    expect(windows.map(formatWindow)).toEqual(['evening golden blue']);
  });
});
