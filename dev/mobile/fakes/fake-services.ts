import type { Services } from '@golden-hour/mobile/src/services/services';
import type { LaunchOptions } from '../launch-options';
import { createFakeAppLifecycle } from './app-lifecycle';
import { createFakeBilling } from './billing';
import { createFakeCamera, createFakeCameraView } from './camera';
import { createFakeClock } from './clock';
import { createFakeConnectivity } from './connectivity';
import { FakeDateTimePicker } from './date-time-picker';
import { createFakeDialogs, type FakeDialogs } from './dialogs';
import { createFakeExactAlarms } from './exact-alarms';
import { createFakeEventSink } from './event-sink';
import { createFakeExternalLinks } from './external-links';
import { createFakeFiles } from './files';
import { createFakeForecastSource } from './forecast-source';
import { createFakeGeocoder } from './geocoder';
import { createFakeGeolocation } from './geolocation';
import { createFakeHaptics } from './haptics';
import { createFakeLiveCountdown } from './live-countdown';
import { FakeMapView } from './map-view';
import { createFakeOrientationSensor } from './orientation-sensor';
import { createFakePhotoLibrary } from './photo-library';
import { createFakeNotifications } from './notifications';
import { createFakeRowStorage, type FakeRowStorage } from './row-storage';
import { createFakeSharing } from './sharing';
import { createFakeTerrainSource } from './terrain-source';
import { createFakeTimelineDisplay } from './timeline-display';
import { createFakeTreatmentSource } from './treatment-source';

export type FakeServices = Services & { dialogs: FakeDialogs; storage: FakeRowStorage };

export function createFakeServices(options: LaunchOptions): FakeServices {
  const clock = createFakeClock(options);
  const connectivity = createFakeConnectivity(!options.offline);
  const dialogs = createFakeDialogs();
  const orientationSensor = createFakeOrientationSensor(options);
  return {
    appearance: { setColorScheme: () => undefined },
    appLifecycle: createFakeAppLifecycle(),
    billing: createFakeBilling(options, dialogs, connectivity),
    camera: createFakeCamera(options),
    clock,
    dialogs,
    exactAlarms: createFakeExactAlarms(options),
    connectivity,
    eventSink: createFakeEventSink(connectivity),
    externalLinks: createFakeExternalLinks(),
    files: createFakeFiles(dialogs),
    forecastSource: createFakeForecastSource(options, clock, connectivity),
    geocoder: createFakeGeocoder(connectivity),
    geolocation: createFakeGeolocation(options),
    haptics: createFakeHaptics(),
    legalUrls: { terms: 'https://example.com/terms', privacy: 'https://example.com/privacy' },
    liveCountdown: createFakeLiveCountdown(options),
    notifications: createFakeNotifications(options, clock),
    orientationSensor,
    photoLibrary: createFakePhotoLibrary(dialogs),
    sharing: createFakeSharing(dialogs),
    splashScreen: { hide: () => undefined },
    storage: createFakeRowStorage(options.storage),
    terrainSource: createFakeTerrainSource(connectivity),
    treatmentSource: createFakeTreatmentSource(connectivity),
    watch: createFakeTimelineDisplay(),
    widgets: createFakeTimelineDisplay(),
    CameraView: createFakeCameraView(orientationSensor, options, clock),
    DateTimePicker: FakeDateTimePicker,
    MapView: FakeMapView,
  };
}
