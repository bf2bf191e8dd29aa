import {
  openTab,
  pressButton,
  renderApp,
  returnFromBackground,
  runAction,
  selectOption,
  typeText,
} from '@golden-hour/dev-mobile/testing/render-app';
import { addSelectedSpot } from '@golden-hour/dev-mobile/testing/spots';
import { fireEvent, screen } from '@testing-library/react-native';
import { lightTargetsTable, spotsTable } from '../../store/schema';

const url = '/tools/placement';
const selectSpot = ({ store }) => addSelectedSpot(store);

async function typeTarget(azimuthText, altitudeText) {
  await pressButton(/Type direction and height/);
  await typeText('Direction (°)', azimuthText);
  await typeText('Height (°)', altitudeText);
  await pressButton('Find the dates');
}

describe('results', () => {
  it('opens the minute of a match on Today', async () => {
    await renderApp({ url, now: '2027-04-09T08:00:00Z' });
    await typeTarget('268,5°', '14.3');

    await pressButton(/^Fri 9 Apr 2027, 18:51/);

    expect(screen.getByRole('adjustable', { name: 'Time of day' })).toHaveAccessibilityValue({
      text: /^18:51/,
    });
  });

  it('keeps the earlier matches after a later one was opened', async () => {
    await renderApp({ url, now: '2027-04-09T08:00:00Z' });
    await typeTarget('268.5', '14.3');

    await pressButton(/^Sat 10 Apr 2027/);
    await openTab('Tools');

    expect(screen.getByText('Next on Fri 9 Apr 2027')).toBeOnTheScreen();
  });

  it('drops a match that passed while the app was in the background', async () => {
    const { services } = await renderApp({ url, now: '2027-04-09T08:00:00Z' });
    await typeTarget('268.5', '14.3');

    await returnFromBackground(services, () => services.clock.setTime('2027-04-09T20:00:00Z'));

    expect(screen.getByText('Next on Sat 10 Apr 2027')).toBeOnTheScreen();
  });

  it('keeps the search options for a changed target', async () => {
    await renderApp({ url });
    await typeTarget('250', '4');
    await pressButton(/Search options/);
    await selectOption('2 years');
    await pressButton('Show matches');

    await pressButton(/Your point/);
    await typeTarget('255', '4');

    expect(screen.getByRole('button', { name: /^Search options, 2 years/ })).toBeOnTheScreen();
  });

  it('filters moon matches by phase', async () => {
    await renderApp({ url });
    await typeTarget('110', '10');
    await selectOption('Moon');
    await pressButton(/Search options/);

    await selectOption('Full');
    await pressButton('Show matches');

    expect(screen.getAllByText(/ (9\d|100)% lit/)).toHaveLength(
      screen.getAllByText(/% lit/).length,
    );
  });

  it('distinguishes another period from never', async () => {
    await renderApp({ url, arrange: selectSpot });
    await selectOption('Moon');

    await typeTarget('180', '67.5');

    expect(screen.getByText('Not in this period')).toBeOnTheScreen();
  });

  it('rejects a direction out of range at its field', async () => {
    await renderApp({ url });

    await typeTarget('400', '5');

    expect(screen.getByRole('alert')).toHaveTextContent('Enter a number from 0 to 360.');
  });
});

describe('saved targets', () => {
  async function saveTarget() {
    const app = await renderApp({ url, arrange: selectSpot });
    await typeTarget('250', '4');
    await pressButton('Save with this spot');
    await pressButton(/Your point/);
    return app;
  }

  it('reopens a saved target', async () => {
    await saveTarget();

    await pressButton(/^Sun at 250° W, 4.0° high/);

    expect(screen.getByRole('button', { name: 'Saved with this spot' })).toBeOnTheScreen();
  });

  it('deletes a saved target', async () => {
    const { store } = await saveTarget();
    await pressButton(/^Delete Sun at 250°/);

    await pressButton('Delete');

    expect(lightTargetsTable.getContent(store).rows).toEqual([]);
  });

  it('saves the current location as the spot of a target', async () => {
    const { store } = await renderApp({ url });
    await typeTarget('250', '4');
    await pressButton('Save with this spot');
    await typeText('Name', 'Lighthouse');

    await pressButton('Save spot');

    const [{ spotId }] = lightTargetsTable.getContent(store).rows;
    expect(spotsTable.getRow(store, spotId).name).toBe('Lighthouse');
  });
});

describe('sharing a result', () => {
  async function openPlan() {
    const app = await renderApp({ url, now: '2027-04-09T08:00:00Z' });
    await typeTarget('268.5', '14.3');
    await runAction(() =>
      fireEvent.press(screen.getAllByRole('button', { name: /^Share or add/ })[0]),
    );
    return app;
  }

  it('shows the plan without the name "My location"', async () => {
    await openPlan();

    expect(
      screen.getByText(/^Sun alignment Fri 9 Apr 2027, 18:51, Lisbon time.*Face 269° W/),
    ).toBeOnTheScreen();
  });

  it('opens the event sheet of the system', async () => {
    await openPlan();

    await pressButton('Add to calendar');

    expect(screen.getByText('New event: Sun alignment')).toBeOnTheScreen();
  });

  it('names the cause when no calendar opens', async () => {
    const { services } = await openPlan();
    services.sharing.openEventEditor = () => Promise.reject(new Error('No calendar app'));

    await pressButton('Add to calendar');

    expect(screen.getByRole('alert')).toHaveTextContent(/No calendar app/);
  });
});
