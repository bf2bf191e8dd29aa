import { CameraView, Camera as ExpoCamera } from 'expo-camera';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { Camera, CameraViewProps } from '../services/camera';

export const nativeCamera: Camera = {
  requestPermission: async () => (await ExpoCamera.requestCameraPermissionsAsync()).granted,
  hasPermission: async () => (await ExpoCamera.getCameraPermissionsAsync()).granted,
};

export function NativeCameraView({ onError }: CameraViewProps): ReactElement {
  return (
    <CameraView
      facing="back"
      onMountError={({ message }) => onError(message)}
      style={StyleSheet.absoluteFill}
    />
  );
}
