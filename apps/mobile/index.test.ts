import { isTaskDefined } from 'expo-task-manager';
import { AppRegistry, TurboModuleRegistry } from 'react-native';
import { readBuildConfig } from './src/adapters/build-config';

const ENVIRONMENT = {
  EXPO_PUBLIC_API_URL: 'http://localhost',
  EXPO_PUBLIC_TERMS_URL: 'http://localhost/terms',
  EXPO_PUBLIC_PRIVACY_URL: 'http://localhost/privacy',
};

// These need Metro.
jest.mock('@expo/metro-runtime', () => ({}));
jest.mock('./src/app-root', () => ({}));

// These do not load cleanly under the preset. The JavaScript of every other library runs.
jest.mock('expo-background-task', () => ({ registerTaskAsync: async () => {} }));
jest.mock('expo-notifications', () => ({ setNotificationHandler: jest.fn() }));
jest.mock('expo-sensors', () => ({}));
jest.mock('expo-widgets', () => ({ createLiveActivity: jest.fn(), createWidget: jest.fn() }));
const turboModuleStub = new Proxy({}, { get: () => () => ({}) });
jest
  .spyOn(TurboModuleRegistry, 'getEnforcing')
  .mockImplementation((name) => TurboModuleRegistry.get(name) ?? turboModuleStub);

const loadEntry = () => jest.requireActual('./index');

beforeEach(() => {
  Object.assign(process.env, ENVIRONMENT);
});

it('registers the root component', () => {
  loadEntry();

  expect(AppRegistry.getAppKeys()).toContain('main');
});

it('defines the background task before any component mounts', () => {
  loadEntry();

  expect(isTaskDefined('background-sync')).toBe(true);
});

it.each(Object.keys(ENVIRONMENT))('names %s when it is not an HTTP URL', (name) => {
  process.env[name] = 'localhost:3000';

  expect(readBuildConfig).toThrow(name);
});
