import type { ExternalLinks } from '@golden-hour/mobile/src/services/external-links';

export type FakeExternalLinks = ExternalLinks & { openedUrls: string[] };

export function createFakeExternalLinks(): FakeExternalLinks {
  const openedUrls: string[] = [];
  return {
    openedUrls,
    openAppSettings: () => openedUrls.push('app-settings:'),
    openUrl: (url) => openedUrls.push(url),
  };
}
