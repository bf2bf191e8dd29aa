import { fireEvent, screen } from '@testing-library/react-native';
import { runAction } from './render-app';

/** Queries by label, because the role of a tab is `button` on iOS and `tab` on Android. */
export async function openTab(title) {
  await runAction(() => fireEvent.press(screen.getByLabelText(`${title} tab`)));
}
