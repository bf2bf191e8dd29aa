import { AppProviders } from '@golden-hour/mobile/src/features/shell/app-providers';
import { openStore } from '@golden-hour/mobile/src/store/open-store';
import { lastLocationSetting } from '@golden-hour/mobile/src/store/schema';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { renderRouter } from 'expo-router/testing-library';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { FakeDialogHost } from '../fakes/dialogs';
import { createFakeServices } from '../fakes/fake-services';
import { launchOptionsSchema } from '../launch-options';

/** 18:51 at Cabo da Roca, the default location: 42 minutes before golden hour. */
const DEFAULT_NOW = '2027-04-09T17:51:00Z';

/** Runs `action`, then the promises and the zero-delay timers that it started. */
export async function runAction(action) {
  await act(async () => void action());
  await advanceTime(0);
}

export async function advanceTime(durationMs) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/**
 * Renders the whole app with fakes. Other options are those of the dev entry's launch URL.
 * `arrange` receives `{ store, services }` before the first render.
 */
export async function renderApp({ url = '/', isOnboarded = true, arrange, ...query } = {}) {
  const options = launchOptionsSchema.parse({ now: DEFAULT_NOW, ...query });
  const services = createFakeServices(options);
  const { store } = await openStore(services.storage);
  if (isOnboarded) lastLocationSetting.setValue(store, { kind: 'device', ...options.location });
  await arrange?.({ store, services });

  function Wrapper({ children }) {
    return (
      <>
        <AppProviders services={services}>{children}</AppProviders>
        <FakeDialogHost dialogs={services.dialogs} />
      </>
    );
  }
  const { getPathname } = renderRouter('apps/mobile/src/app', {
    initialUrl: url,
    wrapper: Wrapper,
  });
  await advanceTime(0);
  await advanceTime(0);
  return { services, store, getPathname };
}

export async function pressButton(name) {
  await runAction(() => fireEvent.press(screen.getByRole('button', { name })));
}

/** Queries by label, because a tab has the role `button` on iOS and `tab` on Android. */
export async function openTab(title) {
  await runAction(() => fireEvent.press(screen.getByLabelText(`${title} tab`)));
}

export async function selectOption(name) {
  await runAction(() => fireEvent.press(screen.getByRole('radio', { name })));
}

export async function typeText(label, text) {
  await runAction(() => fireEvent.changeText(screen.getByLabelText(label), text));
}

/** Drags the `Scrubber` with this `label` to `x` points from its left edge. */
export async function dragScrubber(label, x) {
  await runAction(() => fireGestureHandler(getByGestureTestId(label), [{ x }, { x }]));
}

/** Leaves the app, runs `whileAway`, and returns to the app. */
export async function returnFromBackground(services, whileAway) {
  await runAction(() => services.appLifecycle.setIsInForeground(false));
  whileAway?.();
  await runAction(() => services.appLifecycle.setIsInForeground(true));
}
