import { CameraView, Camera as ExpoCamera } from 'expo-camera';
import { useImperativeHandle, useRef, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { Camera, CameraViewProps, StillCamera } from '../services/camera';
import { readStill } from './read-still';

export const nativeCamera: Camera = {
  requestPermission: async () => (await ExpoCamera.requestCameraPermissionsAsync()).granted,
  hasPermission: async () => (await ExpoCamera.getCameraPermissionsAsync()).granted,
};

function createStillCamera(cameraView: CameraView): StillCamera {
  return {
    captureStill: async () =>
      readStill(await cameraView.takePictureAsync({ exif: true, shutterSound: false })),
  };
}

export function NativeCameraView({ onError, stillCameraRef }: CameraViewProps): ReactElement {
  const viewRef = useRef<CameraView>(null);
  const [isReady, setIsReady] = useState(false);
  useImperativeHandle<StillCamera | null, StillCamera | null>(
    stillCameraRef,
    () => (isReady && viewRef.current ? createStillCamera(viewRef.current) : null),
    [isReady],
  );
  return (
    <CameraView
      ref={viewRef}
      facing="back"
      animateShutter={false}
      // The interface is locked upright, but the detector needs upright faces from a tilted phone.
      responsiveOrientationWhenOrientationLocked
      onCameraReady={() => setIsReady(true)}
      onMountError={({ message }) => onError(message)}
      style={StyleSheet.absoluteFill}
    />
  );
}
