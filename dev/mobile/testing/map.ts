import { fireEvent, screen } from '@testing-library/react-native';
import { FakeMapView } from '../fakes/map-view';
import { runAction } from './render-app';

/** The fake map is 400 points square in tests. */
const CENTER = 200;

/** Taps the map `x` points to the right of its centre and `y` points below it. */
export async function tapMap(x, y) {
  const nativeEvent = { locationX: CENTER + x, locationY: CENTER + y };
  await runAction(() => fireEvent(screen.getByTestId('map'), 'responderRelease', { nativeEvent }));
}

export function getMapProps() {
  return screen.UNSAFE_getByType(FakeMapView).props;
}
