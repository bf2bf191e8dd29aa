import { createRidge, LONDON } from '../testing/locations';
import { matchTime, parseInterval } from '../testing/times';
import { listEclipseContacts } from './eclipse-contacts';
import {
  findVisibleEclipseKind,
  findVisibleLunarEclipses,
  searchUpcomingEclipses,
} from './lunar-eclipses';

// Expected times are from NASA's Five Millennium Catalog of Lunar Eclipses (Espenak and Meeus).
const SAO_PAULO = { lat: -23.55, lon: -46.63 };
const ATHENS = { lat: 37.98, lon: 23.73 };
const MOSCOW = { lat: 55.75, lon: 37.62 };
const WARSAW = { lat: 52.23, lon: 21.01 };
const TOKYO = { lat: 35.68, lon: 139.69 };

const JUNE_2029 = parseInterval('2029-06-01', '2029-07-01');
const [TOTAL_ECLIPSE] = findVisibleLunarEclipses(SAO_PAULO, JUNE_2029);

function finishSearch(search) {
  const step = search.next();
  return step.done ? step.value : finishSearch(search);
}

describe('findVisibleLunarEclipses', () => {
  it.each([
    ['penumbral', '2027-01-01', '2027-02-20T23:12:50Z'],
    ['partial', '2027-03-01', '2028-01-12T04:12:57Z'],
    ['total', '2028-08-01', '2028-12-31T16:51:58Z'],
  ])('finds a %s eclipse', (kind, start, peakTime) => {
    const [eclipse] = findVisibleLunarEclipses(LONDON, parseInterval(start, '2032-01-01'));

    expect(eclipse).toMatchObject({ kind, peakAtMs: matchTime(peakTime, 15) });
  });

  it('omits an eclipse during which the moon is down', () => {
    expect([...findVisibleLunarEclipses(TOKYO, JUNE_2029)]).toEqual([]);
  });

  it('includes an eclipse that is past its peak', () => {
    const interval = parseInterval('2029-06-26T05:00Z', '2029-07-01');

    expect([...findVisibleLunarEclipses(SAO_PAULO, interval)]).toHaveLength(1);
  });

  it('finds eclipses one lunation apart', () => {
    const southPole = { lat: -90, lon: 0 };

    const eclipses = findVisibleLunarEclipses(southPole, parseInterval('2031-05-01', '2031-07-01'));

    expect([...eclipses].map(({ peakAtMs }) => peakAtMs)).toEqual([
      matchTime('2031-05-07T03:50:44Z'),
      matchTime('2031-06-05T11:43:59Z'),
    ]);
  });
});

describe('findVisibleEclipseKind', () => {
  it.each([
    ['total', ATHENS],
    ['partial', WARSAW],
    ['penumbral', MOSCOW],
  ])('reports %s where the moon sets in that phase', (expected, location) => {
    expect(findVisibleEclipseKind(location, TOTAL_ECLIPSE)).toBe(expected);
  });
});

describe('searchUpcomingEclipses', () => {
  it.each([
    ['adds the next umbral eclipse to a penumbral one', '2027-01-07', ['penumbral', 'partial']],
    ['stops at a partial eclipse', '2027-04-09', ['partial']],
    ['looks past an eclipse whose umbral phase is not visible', '2028-02-01', ['partial', 'total']],
  ])('%s', (_case, start, expectedKinds) => {
    const eclipses = finishSearch(searchUpcomingEclipses(LONDON, Date.parse(start)));

    expect(eclipses.map(({ kind }) => kind)).toEqual(expectedKinds);
  });
});

describe('listEclipseContacts', () => {
  it('gives the seven contacts of a total eclipse', () => {
    const expectedTimes = [
      '00:34:32',
      '01:32:20',
      '02:31:08',
      '03:22:05',
      '04:13:02',
      '05:11:50',
      '06:09:38',
    ];

    const contacts = listEclipseContacts(SAO_PAULO, TOTAL_ECLIPSE);

    expect(contacts.map(({ timeMs }) => timeMs)).toEqual(
      expectedTimes.map((time) => matchTime(`2029-06-26T${time}Z`)),
    );
  });

  it('marks the contacts after moonset', () => {
    const contacts = listEclipseContacts(LONDON, TOTAL_ECLIPSE);

    expect(
      contacts.filter(({ visibility }) => visibility === 'belowHorizon').map(({ type }) => type),
    ).toEqual(['totalEnd', 'partialEnd', 'penumbralEnd']);
  });

  it('marks a contact behind a ridge', () => {
    const ridge = createRidge(5, [180, 220, 260]);

    const contacts = listEclipseContacts(LONDON, TOTAL_ECLIPSE, ridge);

    expect(contacts[3]).toMatchObject({ type: 'peak', visibility: 'behindRidge' });
  });
});
