import { listFireTimes } from '@golden-hour/dev-mobile/testing/reminders';
import {
  advanceTime,
  pressButton,
  renderApp,
  returnFromBackground,
} from '@golden-hour/dev-mobile/testing/render-app';
import { addSelectedSpot } from '@golden-hour/dev-mobile/testing/spots';
import { SYNC_DELAY_MS } from '@golden-hour/mobile/src/tasks/device-sync';
import { screen } from '@testing-library/react-native';

// At Westminster the sun sets at 18:47 UTC on 9 April 2027, and at 18:48 UTC on the next day.
describe('check 7: a reminder for 30 minutes before sunset', () => {
  async function saveSunsetReminder() {
    const { services } = await renderApp({ arrange: ({ store }) => addSelectedSpot(store) });
    await pressButton(/^Sunset, 19:47/);
    await pressButton('Set reminder');
    await pressButton('Save reminder');
    return services;
  }

  it("is scheduled for each day's own sunset", async () => {
    const services = await saveSunsetReminder();

    const fireTimes = await listFireTimes(services);

    expect(fireTimes.slice(0, 2)).toEqual(['2027-04-09T18:17', '2027-04-10T18:18']);
  });

  it('shows the new time on the next day', async () => {
    const services = await saveSunsetReminder();

    await returnFromBackground(services, () => services.clock.setTime('2027-04-10T08:00Z'));
    await advanceTime(SYNC_DELAY_MS);

    expect(screen.getByText('19:18')).toBeOnTheScreen();
  });
});
