/** Formats a whole number of seconds as m:ss. An hour is "60:00". */
export function formatMinutesAndSeconds(durationSec: number): string {
  return `${Math.floor(durationSec / 60)}:${String(durationSec % 60).padStart(2, '0')}`;
}

/** "17.1 s", from a minute "4:16", and "0.008 s" where tenths would show zero. */
export function formatExposureTime(exposureSec: number): string {
  const roundedSec = Math.round(exposureSec * 10) / 10;
  if (roundedSec >= 60) return formatMinutesAndSeconds(Math.round(exposureSec));
  if (roundedSec === 0) return `${Number(exposureSec.toPrecision(2))} s`;
  return `${roundedSec.toFixed(1)} s`;
}

/** Spells out an m:ss time with its units: "4 min 16 s" or "1 h 8 min 16 s". */
export function formatExposureWithUnits(exposureSec: number): string {
  const totalSec = Math.round(exposureSec);
  const parts = [
    { count: Math.floor(totalSec / 3600), unit: 'h' },
    { count: Math.floor(totalSec / 60) % 60, unit: 'min' },
    { count: totalSec % 60, unit: 's' },
  ];
  return parts
    .filter(({ count }) => count > 0)
    .map(({ count, unit }) => `${count} ${unit}`)
    .join(' ');
}
