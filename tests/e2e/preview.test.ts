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

it('keeps a saved spot across a reload', async () => {
  const page = await openToday();
  await page.getByLabel('Spots tab').click();
  await page.getByRole('button', { name: 'Save as a spot' }).click();
  await page.getByLabel('Name', { exact: true }).fill('Lighthouse');
  await page.getByRole('button', { name: 'Save spot' }).click();

  await page.reload();

  expect(await page.getByRole('button', { name: /^Change place/ }).innerText()).toBe('Lighthouse');
});

it('keeps search results while Today shows one of them', async () => {
  const page = await openToday();
  await page.getByRole('button', { name: 'Open Light Match' }).click();
  await page.getByRole('button', { name: 'Choose a photo' }).click();
  await page.getByRole('button', { name: 'Sunset in the Algarve' }).click();
  await page.getByRole('button', { name: /^Best on/ }).click();

  await page.getByLabel('Tools tab').click();

  expect(await page.getByRole('button', { name: /^Best on/ }).innerText()).toContain('19:23');
});
