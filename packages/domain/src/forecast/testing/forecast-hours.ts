import { HOUR_MS } from '../../time';

/** Dry and calm, with the high cloud that suits a landscape. */
export const FAIR_HOUR = {
  cloudTotal: 30,
  cloudLow: 0,
  cloudMid: 0,
  cloudHigh: 30,
  fog: 0,
  humidity: 60,
  tempC: 15,
  precipMm: 0,
  windSpeedMps: 2,
  isInterpolated: false,
};

/** Returns `hourCount` records of fair weather with `fields`, and `fieldsByIndex` on top. */
export function createHours(startTime, hourCount, fields = {}, fieldsByIndex = {}) {
  return Array.from({ length: hourCount }, (_, index) => ({
    ...FAIR_HOUR,
    time: new Date(Date.parse(startTime) + index * HOUR_MS).toISOString(),
    ...fields,
    ...fieldsByIndex[index],
  }));
}
