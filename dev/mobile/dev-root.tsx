import { nativeAppLifecycle } from '@golden-hour/mobile/src/adapters/app-lifecycle';
import { createHttpServices } from '@golden-hour/mobile/src/adapters/http-services';
import { AppRoot } from '@golden-hour/mobile/src/app-root';
import type { Services } from '@golden-hour/mobile/src/services/services';
import * as Linking from 'expo-linking';
import type { ReactElement } from 'react';
import { getDevServerUrl } from './dev-server-url';
import { FakeDialogHost } from './fakes/dialogs';
import { createFakeServices } from './fakes/fake-services';
import { createPreviewStorage } from './fakes/preview-storage';
import { launchOptionsSchema } from './launch-options';

const launchUrl = Linking.getLinkingURL();
const launchOptions = launchOptionsSchema.parse(
  launchUrl ? Linking.parse(launchUrl).queryParams : {},
);
const fakes = createFakeServices(launchOptions);
const { server, offline, weather } = launchOptions;
const usesDevServer = server === 'dev' && !offline && weather === undefined;
const services: Services = {
  ...fakes,
  ...(usesDevServer && createHttpServices(getDevServerUrl())),
  appLifecycle: nativeAppLifecycle,
  storage: createPreviewStorage(fakes.storage),
};

export function DevRoot(): ReactElement {
  return (
    <>
      <AppRoot services={services} />
      <FakeDialogHost dialogs={fakes.dialogs} />
    </>
  );
}
