import type { ForecastHour } from '@golden-hour/api-contract';

export const SKY_TYPES = ['clear', 'broken', 'overcast', 'fog'] as const;
export type SkyType = (typeof SKY_TYPES)[number];

export const OVERCAST_MIN_CLOUD_PERCENT = 85;

/** An hour can have several sky types, or none. */
export function matchesSkyType(hour: ForecastHour, skyType: SkyType): boolean {
  const { cloudTotal, cloudLow, fog, humidity, precipMm } = hour;
  switch (skyType) {
    case 'clear':
      return cloudTotal < 15;
    case 'broken':
      return cloudTotal >= 30 && cloudTotal <= 70;
    case 'overcast':
      return cloudTotal >= OVERCAST_MIN_CLOUD_PERCENT && precipMm < 0.2;
    case 'fog':
      return (fog !== null && fog >= 50) || (humidity >= 97 && cloudLow >= 90);
  }
}
