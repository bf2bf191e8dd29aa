import {
  pressButton,
  renderApp,
  runAction,
  typeText,
} from '@golden-hour/dev-mobile/testing/render-app';
import { addSelectedSpot, createRidge, URSA } from '@golden-hour/dev-mobile/testing/spots';
import { screen } from '@testing-library/react-native';
import { saveHorizonProfile } from '../../../store/horizon-profiles';
import { horizonProfilesTable, spotsTable } from '../../../store/schema';

const getSpots = (store) => spotsTable.getContent(store).rows;

async function openSpot(fields) {
  const app = await renderApp({
    url: '/spots',
    arrange: ({ store }) => addSelectedSpot(store, fields),
  });
  await pressButton('Open spot');
  return app;
}

async function editField(label, text) {
  await pressButton('Edit spot');
  await typeText(label, text);
  await pressButton('Save spot');
}

describe('spot', () => {
  it('puts the evening light on the left of a spot that faces north', async () => {
    await openSpot({ ...URSA, facingAzimuthDeg: 0 });

    expect(
      screen.getByRole('heading', { name: 'Light to the side, on your left' }),
    ).toBeOnTheScreen();
  });

  it.each([
    ['Delete', 0],
    ['Cancel', 1],
  ])('after %s in the confirmation, leaves %d spots', async (buttonName, expectedCount) => {
    const { store } = await openSpot();
    await pressButton('Delete spot');

    await pressButton(buttonName);

    expect(getSpots(store)).toHaveLength(expectedCount);
  });
});

describe('editor', () => {
  it.each([
    ['Name', ' Old pier ', { name: 'Old pier' }],
    ['Facing direction (°)', '271,5°', { facingAzimuthDeg: 271.5 }],
    ['Elevation (m)', '−12', { elevationM: -12 }],
    ['Time zone', 'Europe/Paris', { timeZone: 'Europe/Paris' }],
    ['Coordinates', '35.36, 138.73', { lat: 35.36, lon: 138.73, timeZone: 'Asia/Tokyo' }],
  ])('saves %s', async (label, text, expected) => {
    const { store } = await openSpot();

    await editField(label, text);

    expect(getSpots(store)).toMatchObject([expected]);
  });

  it.each([
    ['Name', '', 'Give this spot a name.'],
    ['Facing direction (°)', '400', 'Enter a number from 0 to 360.'],
    ['Time zone', 'Paris', 'Enter a time zone such as Europe/Lisbon or UTC+2.'],
  ])('rejects an invalid %s', async (label, text, message) => {
    await openSpot();

    await editField(label, text);

    expect(screen.getByRole('alert')).toHaveTextContent(message);
  });

  it('does not round the fields that were not edited', async () => {
    const fields = { lat: 51.50000049, elevationM: 12.345, facingAzimuthDeg: 271.5 };
    const { store } = await openSpot(fields);

    await editField('Name', 'Renamed');

    expect(getSpots(store)).toMatchObject([fields]);
  });

  it('takes the facing direction from the compass', async () => {
    await openSpot(URSA);
    await pressButton('Add the direction you face');
    await pressButton('Use the compass');
    await screen.findByRole('button', { name: 'Use this direction' });

    await pressButton('Use this direction');

    expect(screen.getByText('Facing west')).toBeOnTheScreen();
  });

  it('deletes the terrain horizon of a moved spot', async () => {
    const { store } = await openSpot();
    const profile = { source: 'terrain', points: createRidge(5, [0, 90, 180]), attribution: '' };
    await runAction(() => saveHorizonProfile(store, { ...profile, spotId: getSpots(store)[0].id }));

    await editField('Coordinates', '51.6, -0.12');

    expect(horizonProfilesTable.getContent(store).rows).toEqual([]);
  });

  it('asks before discarding typed text', async () => {
    await renderApp({ url: '/spots' });
    await pressButton('Save as a spot');
    await typeText('Name', 'Lighthouse');

    await pressButton('Close');

    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  });
});
