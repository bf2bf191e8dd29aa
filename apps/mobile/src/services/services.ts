import { createContext, use, type ComponentType } from 'react';
import type { AppLifecycle } from './app-lifecycle';
import type { Billing } from './billing';
import type { Camera, CameraViewProps } from './camera';
import type { Clock } from './clock';
import type { Connectivity } from './connectivity';
import type { DateTimePickerProps } from './date-time-picker';
import type { Dialogs } from './dialogs';
import type { ExactAlarms } from './exact-alarms';
import type { EventSink } from './event-sink';
import type { ExternalLinks } from './external-links';
import type { ForecastSource } from './forecast-source';
import type { Geocoder } from './geocoder';
import type { Files } from './files';
import type { Geolocation } from './geolocation';
import type { Haptics } from './haptics';
import type { LiveCountdown } from './live-countdown';
import type { MapViewProps } from './map-view';
import type { OrientationSensor } from './orientation-sensor';
import type { PhotoLibrary } from './photo-library';
import type { Notifications } from './notifications';
import type { RowStorage } from './row-storage';
import type { Sharing } from './sharing';
import type { TerrainSource } from './terrain-source';
import type { TimelineDisplay } from './timeline-display';
import type { TreatmentSource } from './treatment-source';

/** Everything that the app needs from the device and the network. An entry point supplies it. */
export type Services = {
  /** Sets the colours of alerts, keyboards and share sheets. */
  appearance: { setColorScheme: (scheme: 'light' | 'dark' | 'unspecified') => void };
  appLifecycle: AppLifecycle;
  billing: Billing;
  camera: Camera;
  clock: Clock;
  connectivity: Connectivity;
  dialogs: Dialogs;
  /** Null on iOS. */
  exactAlarms: ExactAlarms | null;
  eventSink: EventSink;
  externalLinks: ExternalLinks;
  files: Files;
  forecastSource: ForecastSource;
  geocoder: Geocoder;
  geolocation: Geolocation;
  haptics: Haptics;
  legalUrls: { terms: string; privacy: string };
  liveCountdown: LiveCountdown;
  notifications: Notifications;
  orientationSensor: OrientationSensor;
  photoLibrary: PhotoLibrary;
  sharing: Sharing;
  splashScreen: { hide: () => void };
  storage: RowStorage;
  terrainSource: TerrainSource;
  treatmentSource: TreatmentSource;
  /** Null on Android. */
  watch: TimelineDisplay | null;
  widgets: TimelineDisplay;
  CameraView: ComponentType<CameraViewProps>;
  DateTimePicker: ComponentType<DateTimePickerProps>;
  MapView: ComponentType<MapViewProps>;
};

export const ServicesContext = createContext<Services | null>(null);

export function useServices(): Services {
  const services = use(ServicesContext);
  if (!services) throw new Error('useServices requires a ServicesContext provider');
  return services;
}
