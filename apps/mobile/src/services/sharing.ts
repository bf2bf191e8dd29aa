import type { CalendarEvent } from '@golden-hour/domain/shoot-plan';

/** Each function opens a system sheet, and rejects when it cannot. */
export type Sharing = {
  shareText: (text: string) => Promise<void>;
  openEventEditor: (event: CalendarEvent) => Promise<'opened' | 'denied'>;
};
