import { createContext, use, type ComponentType } from 'react';
import type { AppLifecycle } from './app-lifecycle';
import type { Clock } from './clock';
import type { DateTimePickerProps } from './date-time-picker';
import type { Dialogs } from './dialogs';
import type { ExternalLinks } from './external-links';
import type { Geolocation } from './geolocation';
import type { Haptics } from './haptics';
import type { RowStorage } from './row-storage';

/** Everything that the app needs from the device and the network. An entry point supplies it. */
export type Services = {
  appLifecycle: AppLifecycle;
  clock: Clock;
  dialogs: Dialogs;
  externalLinks: ExternalLinks;
  geolocation: Geolocation;
  haptics: Haptics;
  splashScreen: { hide: () => void };
  storage: RowStorage;
  DateTimePicker: ComponentType<DateTimePickerProps>;
};

export const ServicesContext = createContext<Services | null>(null);

export function useServices(): Services {
  const services = use(ServicesContext);
  if (!services) throw new Error('useServices requires a ServicesContext provider');
  return services;
}
