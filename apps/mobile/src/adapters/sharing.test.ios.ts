import { createEventInCalendarAsync, requestCalendarPermissionsAsync } from 'expo-calendar/legacy';
import { Platform, Share } from 'react-native';
import { nativeSharing } from './sharing';

jest.mock('expo-calendar/legacy', () => ({
  createEventInCalendarAsync: jest.fn(),
  requestCalendarPermissionsAsync: jest.fn(async () => ({ granted: false })),
}));

const EVENT = {
  title: 'Golden hour',
  startMs: 0,
  endMs: 60_000,
  timeZone: 'Europe/Lisbon',
  locationText: '38° N',
  notes: 'Face west',
};
const versionSpy = jest.spyOn(Platform, 'Version', 'get');

beforeEach(() => {
  versionSpy.mockReturnValue('18.1');
});

it('maps an event to the fields of the system sheet', async () => {
  await nativeSharing.openEventEditor(EVENT);

  expect(createEventInCalendarAsync).toHaveBeenCalledWith({
    title: 'Golden hour',
    notes: 'Face west',
    location: '38° N',
    startDate: new Date(0),
    endDate: new Date(60_000),
    timeZone: 'Europe/Lisbon',
  });
});

it('omits a fixed-offset zone', async () => {
  await nativeSharing.openEventEditor({ ...EVENT, timeZone: 'UTC+2' });

  expect(createEventInCalendarAsync.mock.lastCall[0]).not.toHaveProperty('timeZone');
});

it('asks for no permission from iOS 17', async () => {
  await nativeSharing.openEventEditor(EVENT);

  expect(requestCalendarPermissionsAsync).not.toHaveBeenCalled();
});

it('reports a denied permission on iOS 16', async () => {
  versionSpy.mockReturnValue('16.4');

  expect(await nativeSharing.openEventEditor(EVENT)).toBe('denied');
});

it('shares text as the message', async () => {
  jest.spyOn(Share, 'share').mockResolvedValue({ action: 'dismissedAction' });

  await nativeSharing.shareText('Golden hour');

  expect(Share.share).toHaveBeenCalledWith({ message: 'Golden hour' });
});
