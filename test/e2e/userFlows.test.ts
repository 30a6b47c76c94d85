import { getMaxDifference, getRms, getToneAmplitude } from '../audio/analysis';
import { setUpBrowser } from './browserFixture';
import { captureOutput } from './outputProbe';
import { writeHumFile } from './writeHumFile';

const TRACK_HZ = 1900;

const trackPath = writeHumFile('Łąka o świcie #2 (100%).WAV', { frequencyHz: TRACK_HZ });
const { openPreview } = setUpBrowser();

test('dragging around the wheel picks a note', async () => {
  const { page, pressButton, waitForText } = await openPreview('/?data=empty');
  await pressButton('Pick by hand');

  await page.getByRole('radio', { name: 'A', exact: true }).hover();
  await page.mouse.down();
  for (const name of ['A♯', 'B', 'C', 'C♯'])
    await page.getByRole('radio', { name, exact: true }).hover();
  await page.mouse.up();
  await pressButton('Save');
  await waitForText('Picked by hand');

  expect(await page.getByText('C♯3 · 136.1 Hz').isVisible()).toBe(true);
});

test('a sequence in Speaker mode plays the same sound on both channels', async () => {
  const { page, pressButton, selectRadio } = await openPreview('/sequences?data=empty');

  await pressButton(/^Flow,/);
  await selectRadio('Speaker');
  await pressButton('Begin');

  const { left, right } = await captureOutput(page, 4);
  expect(getRms(left)).toBeGreaterThan(0.005);
  expect(getMaxDifference(left, right)).toBe(0);
});

test('a finished session appears in History', async () => {
  const { page, pressButton, waitForText } = await openPreview('/sequences?data=empty');
  await pressButton(/^Light Activation,/);
  await pressButton('Begin');
  await page.getByRole('timer').waitFor();

  await page.evaluate(() => previewControls.audioOutput.skipAhead(601));
  await waitForText('Session complete');
  await pressButton(/^Last 7 days/);
  await waitForText('Today');

  expect(await page.getByText('Light Activation').filter({ visible: true }).count()).toBe(1);
});

test('the headphone test is marked as passed', async () => {
  const { page, pressButton, waitForText } = await openPreview('/settings?data=empty');

  await pressButton('Headphone test');
  await waitForText('Right ear');
  await pressButton('Heard both');

  await expect(
    page.getByRole('button', { name: 'Headphone test, Passed' }).waitFor(),
  ).resolves.toBeUndefined();
});

test('a saved preset names its session', async () => {
  const { page, pressButton } = await openPreview('/custom?data=empty');

  await pressButton('Save preset');
  await page.getByRole('textbox', { name: 'Name' }).fill('Wieczór 🌙');
  await page.keyboard.press('Enter');
  await pressButton('Start');
  await pressButton('Begin');
  await page.getByRole('timer').waitFor();

  expect(await page.getByRole('heading').allTextContents()).toEqual(['Wieczór 🌙']);
});

test('buying Plus lets a picked file play under a session', async () => {
  const { page, pressButton } = await openPreview('/sequences?data=empty');
  await pressButton(/^Third Eye,/);
  await pressButton(/^Backing track/);
  await pressButton(/^Buy once/);
  await pressButton('Continue');
  await pressButton(/^Backing track/);

  const [fileChooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    pressButton('Add a track'),
  ]);
  await fileChooser.setFiles(trackPath);
  await page.getByRole('radio', { name: /^Łąka o świcie #2 \(100%\)/, checked: true }).waitFor();
  await pressButton('Done');
  await pressButton('Begin');

  const { left, sampleRate } = await captureOutput(page, 5);
  expect(getToneAmplitude(left, sampleRate, TRACK_HZ)).toBeGreaterThan(0.001);
});

test('the language changes at once', async () => {
  const { page, selectRadio, waitForText } = await openPreview('/settings?data=empty');

  await selectRadio('Polski');
  await waitForText('Ustawienia');

  expect(await page.getByRole('tab').allTextContents()).toEqual([
    'Twoja wibracja',
    'Sekwencje',
    'Własna',
    'Ustawienia',
  ]);
});

test('Delete voice data disables Start session', async () => {
  const { page, pressButton } = await openPreview('/settings?data=sample');

  await pressButton('Delete voice data');
  await pressButton('Delete');
  await page.getByRole('tab', { name: 'Your Vibration' }).click();

  expect(await page.getByRole('button', { name: 'Start session' }).isDisabled()).toBe(true);
});

test('Reset app returns to the safety notice', async () => {
  const { pressButton, waitForText } = await openPreview('/settings?data=sample');

  await pressButton('Reset app');
  await pressButton('Erase everything');

  await expect(waitForText('Never while driving')).resolves.toBeUndefined();
});

test('the second tap of a double tap does not reach the next screen', async () => {
  const { page } = await openPreview('/?data=sample');
  const box = await page.getByRole('button', { name: 'Start session' }).boundingBox();
  const { x = 0, y = 0 } = box ?? {};

  await page.mouse.click(x + 100, y + 20);
  await page.mouse.click(x + 100, y + 20);
  await page.getByRole('button', { name: 'Begin' }).hover();

  expect(new URL(page.url()).pathname).toBe('/setup');
});
