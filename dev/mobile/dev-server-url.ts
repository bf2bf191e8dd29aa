import { DEV_SERVER_PORT } from '@golden-hour/dev-server/port';
import Constants from 'expo-constants';
import * as Linking from 'expo-linking';

/** The dev server runs beside Metro, whose address is `hostUri` on a phone, or else the page's. */
export function getDevServerUrl(): string {
  const hostUri = Constants.expoConfig?.hostUri;
  const { hostname } = new URL(hostUri ? `http://${hostUri}` : Linking.createURL('/'));
  return `http://${hostname}:${DEV_SERVER_PORT}`;
}
