import { clampValue, normalizeAzimuthDeg } from '@golden-hour/domain/geo';
import type { Camera, CameraViewProps } from '@golden-hour/mobile/src/services/camera';
import { useSyncExternalStore, type ComponentType, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Svg, { Defs, LinearGradient, Polygon, Rect, Stop } from 'react-native-svg';
import type { LaunchOptions } from '../launch-options';
import type { FakeOrientationSensor } from './orientation-sensor';
import { getRidgeAltitudeDeg } from './sample-ridge';

const FIELD_OF_VIEW_DEG = 60;
const DRAG_DEG_PER_POINT = 0.17;

export type FakeCamera = Camera & { grantPermission: () => void };

export function createFakeCamera({ denied }: LaunchOptions): FakeCamera {
  let isGranted = !denied.includes('camera');
  return {
    requestPermission: async () => isGranted,
    hasPermission: async () => isGranted,
    grantPermission() {
      isGranted = true;
    },
  };
}

/** Shows a ridge. Dragging the image turns the fake sensor. */
export function createFakeCameraView({
  cameraDirection,
}: FakeOrientationSensor): ComponentType<CameraViewProps> {
  return function FakeCameraView(): ReactElement {
    const { azimuthDeg, altitudeDeg } = useSyncExternalStore(
      cameraDirection.subscribe,
      cameraDirection.getValue,
    );
    const pan = Gesture.Pan()
      .runOnJS(true)
      .onChange(({ changeX, changeY }) => {
        cameraDirection.setValue({
          azimuthDeg: normalizeAzimuthDeg(azimuthDeg - changeX * DRAG_DEG_PER_POINT),
          altitudeDeg: clampValue(altitudeDeg + changeY * DRAG_DEG_PER_POINT, -20, 89),
        });
      });
    const halfFieldDeg = FIELD_OF_VIEW_DEG / 2;
    const ridgePoints = Array.from(
      { length: FIELD_OF_VIEW_DEG + 1 },
      (_, x) =>
        `${x},${halfFieldDeg + altitudeDeg - getRidgeAltitudeDeg(azimuthDeg + x - halfFieldDeg)}`,
    );

    return (
      <GestureDetector gesture={pan}>
        <View style={StyleSheet.absoluteFill}>
          <Svg width="100%" height="100%" viewBox="0 0 60 60" preserveAspectRatio="xMidYMid slice">
            <Defs>
              <LinearGradient id="sky" x2="0" y2="1">
                <Stop offset="0" stopColor="#3E4C7A" />
                <Stop offset="0.7" stopColor="#EFAF68" />
              </LinearGradient>
            </Defs>
            <Rect width={60} height={60} fill="url(#sky)" />
            <Polygon points={`${ridgePoints.join(' ')} 60,200 0,200`} fill="#2B2B33" />
          </Svg>
        </View>
      </GestureDetector>
    );
  };
}
