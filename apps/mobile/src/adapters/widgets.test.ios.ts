import { createWidget } from 'expo-widgets';
import { ENTRY, TIMELINE } from '../widgets/testing/sample-timeline';
import { createNativeWidgets } from './widgets';

jest.mock('expo-widgets', () => ({ createWidget: jest.fn() }));

/** Returns the entries that each widget received, by its name. */
async function publishSample(time, timeline = TIMELINE) {
  const entriesByName = {};
  jest.useFakeTimers({ now: Date.parse(time) });
  createWidget.mockImplementation((name) => ({
    updateTimeline: (entries) => (entriesByName[name] = entries),
  }));
  await createNativeWidgets().publishTimeline(timeline);
  return entriesByName;
}

const listTimes = (entries) => entries.map(({ date }) => date.toISOString().slice(11, 16));

it.each(['HomeWidget', 'LockScreenWidget'])('dates each entry of %s', async (name) => {
  const entriesByName = await publishSample('2027-04-09T17:51Z');

  expect(listTimes(entriesByName[name])).toEqual(['17:00', '18:33', '19:09']);
});

it('starts with the entry in progress', async () => {
  const { HomeWidget } = await publishSample('2027-04-09T18:40Z');

  expect(listTimes(HomeWidget)).toEqual(['18:33', '19:09']);
});

it('ends with the final entry', async () => {
  const { HomeWidget } = await publishSample('2027-04-09T17:51Z');

  expect(HomeWidget.at(-1).props.finalEntry.title).toBe('Trial ended');
});

it('drops an entry that changes only the phase', async () => {
  const entries = [ENTRY, { ...ENTRY, ...TIMELINE.entries[1] }];

  const { HomeWidget } = await publishSample('2027-04-09T17:51Z', { ...TIMELINE, entries });

  expect(listTimes(HomeWidget)).toEqual(['17:00', '19:09']);
});

it('omits the key of an absent value', async () => {
  const { HomeWidget } = await publishSample('2027-04-09T18:40Z');

  expect(Object.keys(HomeWidget[0].props.entry)).toEqual(['sun']);
});
