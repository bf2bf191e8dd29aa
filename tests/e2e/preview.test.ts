import { startPreview } from './testing/preview';

const LAUNCH_OPTIONS = { now: '2027-04-09T17:51:00Z', server: 'fake' };

jest.setTimeout(300_000);

let preview;
beforeAll(async () => {
  preview = await startPreview();
});
afterAll(() => preview?.stopPreview());

async function openToday() {
  const page = await preview.openPage(LAUNCH_OPTIONS);
  await page.getByRole('button', { name: 'Use my location' }).click();
  return page;
}

it('drags the timeline cursor after onboarding', async () => {
  const page = await openToday();
  const timeline = page.getByRole('slider', { name: 'Time of day' });
  const { x, y, width, height } = await timeline.boundingBox();

  await page.mouse.move(x + width * 0.8, y + height / 2);
  await page.mouse.down();
  await page.mouse.move(x + width / 2, y + height / 2, { steps: 10 });
  await page.mouse.up();
  await page.getByRole('button', { name: 'About the light at 12:00' }).waitFor();

  expect(await timeline.getAttribute('aria-valuetext')).toMatch(/^12:00, Daylight, Sun 51/);
});
