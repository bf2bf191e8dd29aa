import type { GeoLocation } from '@golden-hour/domain/geo';
import {
  createContext,
  useImperativeHandle,
  type ReactElement,
  type ReactNode,
  type Ref,
} from 'react';
import { useCameraDirection, type OrientationState } from '../../hooks/use-camera-direction';

export const CompassContext = createContext<OrientationState>({ status: 'pending' });

type CompassProviderProps = {
  location: GeoLocation;
  /** Holds the latest reading, for event handlers. */
  ref: Ref<OrientationState>;
  children: ReactNode;
};

/** Shares one sensor subscription. A sample renders only the consumers of `CompassContext`. */
export function CompassProvider({ location, ref, children }: CompassProviderProps): ReactElement {
  const orientation = useCameraDirection(location);
  useImperativeHandle(ref, () => orientation);
  return <CompassContext value={orientation}>{children}</CompassContext>;
}
