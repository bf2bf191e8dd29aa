import Storage from 'expo-sqlite/kv-store';
import { AppRegistry, NativeModules } from 'react-native';
import { TIMELINE } from '../widgets/testing/sample-timeline';
import { createNativeWidgets } from './widgets';

jest.mock('expo-sqlite/kv-store', () => ({ getItemAsync: jest.fn(), setItemAsync: jest.fn() }));
// Only the native module is a mock, so the library's own code builds and validates the layout.
jest.mock('react-native-android-widget', () => {
  const { NativeModules: modules } = jest.requireActual('react-native');
  modules.AndroidWidget = { getWidgetInfo: jest.fn(), drawWidgetById: jest.fn() };
  return jest.requireActual('react-native-android-widget');
});

const { drawWidgetById, getWidgetInfo } = NativeModules.AndroidWidget;
const WIDGET_INFO = { widgetName: 'HomeWidget', widgetId: 7, width: 150 };
const ENTRY_TEXTS = [
  'Cabo da Roca',
  'Daylight until',
  '20:09',
  'Golden hour · Today',
  '19:33 – 20:25',
  'Go · Landscape',
];
const registerHeadlessTask = jest.spyOn(AppRegistry, 'registerHeadlessTask').mockImplementation();

function listTexts({ props, children }) {
  return props.text ? [props.text] : children.flatMap(listTexts);
}

async function redrawInBackground(time, storedTimeline, width = 150) {
  jest.useFakeTimers({ now: Date.parse(time) });
  Storage.getItemAsync.mockResolvedValue(storedTimeline && JSON.stringify(storedTimeline));
  createNativeWidgets();
  const [, getTask] = registerHeadlessTask.mock.lastCall;
  await getTask()({ ...WIDGET_INFO, width, widgetAction: 'WIDGET_UPDATE' });
  return listTexts(drawWidgetById.mock.lastCall[0].light);
}

it.each([150, 320])('shows clock times at a width of %d dp', async (width) => {
  expect(await redrawInBackground('2027-04-09T17:51Z', TIMELINE, width)).toEqual(ENTRY_TEXTS);
});

it.each([
  ['2027-04-09T18:40Z', 'No good light forecast'],
  ['2027-04-09T19:09Z', 'Trial ended'],
])('moves on by %s to "%s"', async (time, expectedText) => {
  expect(await redrawInBackground(time, TIMELINE)).toContain(expectedText);
});

it.each([
  ['no timeline', null],
  ['a timeline of another version', { ...TIMELINE, version: 0 }],
])('asks to open the app with %s', async (_case, storedTimeline) => {
  expect(await redrawInBackground('2027-04-09T17:51Z', storedTimeline)).toContain('Open the app');
});

it('redraws a placed widget from a published timeline', async () => {
  jest.useFakeTimers({ now: Date.parse('2027-04-09T17:51Z') });
  Storage.setItemAsync.mockImplementation(
    async (_key, json) => void Storage.getItemAsync.mockResolvedValue(json),
  );
  getWidgetInfo.mockResolvedValue([WIDGET_INFO]);

  await createNativeWidgets().publishTimeline(TIMELINE);
  await jest.advanceTimersByTimeAsync(0);

  expect(listTexts(drawWidgetById.mock.lastCall[0].light)).toEqual(ENTRY_TEXTS);
});
