import {
  pressButton,
  renderApp,
  runAction,
  selectOption,
  typeText,
} from '@golden-hour/dev-mobile/testing/render-app';
import { spotsTable } from '@golden-hour/mobile/src/store/schema';
import { screen } from '@testing-library/react-native';

describe('check 3: a saved spot in airplane mode', () => {
  it('opens with its times', async () => {
    const { services } = await renderApp({ url: '/spots' });
    await pressButton('Save as a spot');
    await typeText('Name', 'Lighthouse');
    await pressButton('Save spot');
    await runAction(() => services.connectivity.setIsOnline(false));
    await selectOption('List');

    await pressButton(/^Lighthouse, 0 m/);

    expect(screen.getByLabelText('Golden hour, 19:33 – 20:25')).toBeOnTheScreen();
  });
});

describe('check 8: a GPX file with 3 waypoints, 1 of them malformed', () => {
  async function importFile() {
    const app = await renderApp({ url: '/spots?view=list' });
    await pressButton('Import');
    await pressButton('Choose a file');
    await pressButton('one-malformed.gpx');
    await screen.findByRole('button', { name: 'Show my spots' });
    return app;
  }

  it('adds 2 spots', async () => {
    const { store } = await importFile();

    expect(spotsTable.getContent(store).rows).toMatchObject([
      { name: 'Praia da Ursa' },
      { name: 'Peninha chapel' },
    ]);
  });

  it('shows "1 skipped"', async () => {
    await importFile();

    expect(screen.getByText('2 spots added, 1 skipped')).toBeOnTheScreen();
  });
});
