import { useEffect, useState } from 'react';
import { useServices } from '../services/services';

export type CameraPermission = 'pending' | 'granted' | 'denied';

/** Asks on mount, and checks again when the user returns from the system settings. */
export function useCameraPermission(): CameraPermission {
  const { appLifecycle, camera } = useServices();
  const [permission, setPermission] = useState<CameraPermission>('pending');

  useEffect(() => {
    const setIsGranted = (isGranted: boolean): void =>
      setPermission(isGranted ? 'granted' : 'denied');
    void camera.requestPermission().then(setIsGranted);
    return appLifecycle.subscribe(() => {
      if (appLifecycle.isInForeground()) void camera.hasPermission().then(setIsGranted);
    });
  }, [appLifecycle, camera]);

  return permission;
}
