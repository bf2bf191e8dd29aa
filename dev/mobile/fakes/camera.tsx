import { clampValue, normalizeAzimuthDeg } from '@golden-hour/domain/geo';
import type { Camera, CameraViewProps, StillCamera } from '@golden-hour/mobile/src/services/camera';
import type { Clock } from '@golden-hour/mobile/src/services/clock';
import {
  useEffect,
  useImperativeHandle,
  useSyncExternalStore,
  type ComponentType,
  type ReactElement,
} from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import type { LaunchOptions } from '../launch-options';
import type { FakeOrientationSensor } from './orientation-sensor';
import { PortraitPreview } from './portrait/portrait-preview';
import { renderStill } from './portrait/render-still';
import { getSyntheticScene } from './portrait/scene-source';
import { RidgePreview } from './ridge-preview';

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

/**
 * Shows a lit head on a screen that takes stills, and a ridge elsewhere. Dragging the image turns
 * the fake sensor, which for the head is a walk around it.
 */
export function createFakeCameraView(
  { cameraDirection }: FakeOrientationSensor,
  options: LaunchOptions,
  clock: Clock,
): ComponentType<CameraViewProps> {
  const stillCamera: StillCamera = {
    async captureStill() {
      if (options.camera === 'failing') throw new Error('Image could not be captured');
      const { azimuthDeg } = cameraDirection.getValue();
      const still = renderStill(getSyntheticScene(options, clock, azimuthDeg));
      return options.camera === 'untagged' ? { ...still, exif: {} } : still;
    },
  };

  return function FakeCameraView({ onError, stillCameraRef }: CameraViewProps): ReactElement {
    const { azimuthDeg, altitudeDeg } = useSyncExternalStore(
      cameraDirection.subscribe,
      cameraDirection.getValue,
    );
    useImperativeHandle(stillCameraRef, () => stillCamera, []);
    useEffect(() => {
      if (options.camera === 'unavailable') onError('Another app is using the camera');
    }, [onError]);

    const pan = Gesture.Pan()
      .runOnJS(true)
      .onChange(({ changeX, changeY }) => {
        cameraDirection.setValue({
          azimuthDeg: normalizeAzimuthDeg(azimuthDeg - changeX * DRAG_DEG_PER_POINT),
          altitudeDeg: clampValue(altitudeDeg + changeY * DRAG_DEG_PER_POINT, -20, 89),
        });
      });

    return (
      <GestureDetector gesture={pan}>
        <View style={StyleSheet.absoluteFill}>
          {stillCameraRef ? (
            <PortraitPreview scene={getSyntheticScene(options, clock, azimuthDeg)} />
          ) : (
            <RidgePreview azimuthDeg={azimuthDeg} altitudeDeg={altitudeDeg} />
          )}
        </View>
      </GestureDetector>
    );
  };
}
