import type { Still } from '@golden-hour/domain/portrait';
import type { Ref } from 'react';

export type Camera = {
  /** Asks for permission when necessary, and resolves to whether it is granted. */
  requestPermission: () => Promise<boolean>;
  hasPermission: () => Promise<boolean>;
};

export type StillCamera = {
  /** Takes a still and finds its faces on the device. No file remains, even when it rejects. */
  captureStill: () => Promise<Still>;
};

/** The rear camera's image fills the parent view. The camera runs while it is mounted. */
export type CameraViewProps = {
  onError: (message: string) => void;
  /** Holds null until the camera is ready. */
  stillCameraRef?: Ref<StillCamera | null>;
};
