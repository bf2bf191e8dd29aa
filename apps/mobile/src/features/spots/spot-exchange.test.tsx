import { advanceTime, pressButton, renderApp } from '@golden-hour/dev-mobile/testing/render-app';
import { addSpot } from '@golden-hour/dev-mobile/testing/spots';
import { PAYWALL_TEXT, renderAppAfterTrial } from '@golden-hour/dev-mobile/testing/trial';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { spotsTable } from '../../store/schema';
import { redirectSystemPath } from './import/file-links';

const PIER_GPX = '<gpx><wpt lat="40.7" lon="-73.99"><name>Pier</name></wpt></gpx>';

const getSpots = (store) => spotsTable.getContent(store).rows;
const finishImport = () => advanceTime(1000);

async function chooseSample(fileName, buttonName = 'Choose a file') {
  await pressButton(buttonName);
  await pressButton(fileName);
  await finishImport();
}

/** Launches the app as another app does when it opens a file. */
async function openFile(uri, options) {
  const app = await renderApp({
    url: redirectSystemPath({ path: uri }),
    arrange: ({ services }) => services.files.addFile(uri, PIER_GPX),
    ...options,
  });
  await finishImport();
  return app;
}

describe('a chosen file', () => {
  it.each([
    ['one-malformed.gpx', 'Missing or unreadable coordinates'],
    ['truncated.gpx', /^This file ends too early/],
    ['track-only.gpx', /^This file has only tracks/],
  ])('explains the fault of %s', async (fileName, expected) => {
    await renderApp({ url: '/import' });

    await chooseSample(fileName);

    expect(screen.getByText(expected)).toBeOnTheScreen();
  });

  it('adds no point of a truncated file', async () => {
    const { store } = await renderApp({ url: '/import' });

    await chooseSample('truncated.gpx');

    expect(getSpots(store)).toEqual([]);
  });

  it('counts saved points separately on a second import', async () => {
    await renderApp({ url: '/import' });
    await chooseSample('one-malformed.gpx');

    await chooseSample('one-malformed.gpx', 'Choose another file');

    expect(screen.getByText('0 spots added, 1 skipped, 2 already saved')).toBeOnTheScreen();
  });

  it('saves all spots in one write', async () => {
    const { services } = await renderApp({ url: '/import' });
    const saveRows = jest.spyOn(services.storage, 'saveRows');

    await chooseSample('one-malformed.gpx');

    expect(saveRows.mock.calls[0]).toMatchObject([[{ tableId: 'spots' }, { tableId: 'spots' }]]);
  });

  it('adds nothing after Cancel', async () => {
    const { store } = await renderApp({ url: '/import' });
    await pressButton('Choose a file');
    // `pressButton` would also run the timers that continue the import.
    await act(async () =>
      fireEvent.press(screen.getByRole('button', { name: 'one-malformed.gpx' })),
    );

    await pressButton('Cancel');
    await finishImport();

    expect(getSpots(store)).toEqual([]);
  });

  it('keeps only the earlier spots after Undo', async () => {
    const { store } = await renderApp({ url: '/import', arrange: (app) => addSpot(app.store) });
    await chooseSample('one-malformed.gpx');
    await pressButton('Undo this import');

    await pressButton('Remove');

    expect(getSpots(store)).toMatchObject([{ name: 'Westminster' }]);
  });

  it('names the limit for an oversized file', async () => {
    const { services } = await renderApp({ url: '/import' });
    jest.spyOn(services.files, 'getByteCount').mockResolvedValue(2e9);

    await chooseSample('one-malformed.gpx');

    expect(screen.getByText(/over the limit of 25 MB/)).toBeOnTheScreen();
  });
});

describe('a file from another app', () => {
  it.each([
    'file:///Inbox/My%20trip.kml',
    'content://documents/document/primary%3ADownload%2FR%26R+100%25.gpx?user=0&mode=r',
  ])('imports the GPX content at %s', async (uri) => {
    await openFile(uri);

    expect(screen.getByText('1 spot added')).toBeOnTheScreen();
  });

  it('gives each spot the time zone of its position', async () => {
    const { store } = await openFile('file:///pier.gpx');

    expect(getSpots(store)).toMatchObject([{ timeZone: 'America/New_York' }]);
  });

  it('imports after onboarding on a fresh install', async () => {
    await openFile('file:///pier.gpx', { isOnboarded: false });

    await pressButton('Use my location');

    expect(await screen.findByText('1 spot added')).toBeOnTheScreen();
  });

  it('explains a file that cannot be opened', async () => {
    await openFile('content://mail/expired', { arrange: undefined });

    expect(screen.getByText(/^The file could not be opened/)).toBeOnTheScreen();
  });

  it('leaves a deep link unchanged', () => {
    expect(redirectSystemPath({ path: 'goldenhour://night' })).toBe('goldenhour://night');
  });
});

describe('export', () => {
  function renderList() {
    return renderApp({
      url: '/spots?view=list',
      arrange: ({ store }) => ['Arch', 'Pier 4/5'].map((name) => addSpot(store, { name })),
    });
  }

  it('shares all spots as GPX', async () => {
    const { services } = await renderList();
    await pressButton('Export all');

    await pressButton(/^Share as GPX/);

    expect(services.files.sharedFiles[0].text).toMatch(/<wpt.*Arch.*\n.*<wpt.*Pier 4\/5/);
  });

  it('names the file of one spot after it', async () => {
    const { services } = await renderList();
    await pressButton(/^Pier 4\/5/);
    await pressButton('Export spot');

    await pressButton(/^Share as KML/);

    expect(services.files.sharedFiles).toMatchObject([{ name: 'Pier 4 5.kml' }]);
  });

  it('shows a failure to share', async () => {
    const { services } = await renderList();
    jest.spyOn(services.files, 'shareTextFile').mockRejectedValue(new Error('disk is full'));
    await pressButton('Export all');

    await pressButton(/^Share as GPX/);

    expect(screen.getByRole('alert')).toHaveTextContent(/disk is full/);
  });
});

describe('after the trial', () => {
  function renderList() {
    return renderAppAfterTrial({ url: '/spots?view=list', arrange: ({ store }) => addSpot(store) });
  }

  it.each(['New spot', 'Import'])('shows the Paywall for %s', async (buttonName) => {
    await renderList();

    await pressButton(buttonName);

    expect(screen.getByText(PAYWALL_TEXT)).toBeOnTheScreen();
  });

  it('exports the spots', async () => {
    const { services } = await renderList();
    await pressButton('Export all');

    await pressButton(/^Share as GPX/);

    expect(services.files.sharedFiles).toHaveLength(1);
  });

  it('deletes a spot', async () => {
    const { store } = await renderList();
    await pressButton(/^Westminster/);
    await pressButton('Delete spot');

    await pressButton('Delete');

    expect(getSpots(store)).toEqual([]);
  });
});
