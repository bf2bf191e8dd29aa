import type { Sharing } from '@golden-hour/mobile/src/services/sharing';
import type { FakeDialogs } from './dialogs';

export function createFakeSharing(dialogs: FakeDialogs): Sharing {
  return {
    async shareText(message) {
      await dialogs.requestChoice({ title: 'Share sheet', message, labels: ['Send'] });
    },
    async openEventEditor({ title, startMs, endMs }) {
      const message = [startMs, endMs].map((timeMs) => new Date(timeMs).toISOString()).join(' to ');
      await dialogs.requestChoice({ title: `New event: ${title}`, message, labels: ['Add'] });
      return 'opened';
    },
  };
}
