import type { ExactAlarms } from '../services/exact-alarms';

/** iOS delivers every local notification on time, and has no such setting. */
export const nativeExactAlarms: ExactAlarms | null = null;
