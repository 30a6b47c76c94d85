import type { HumOptions } from '../../../dev/signals/createHum';
import type { Scene, SceneDriver } from '../Scene';

async function startRecording({ page, t, pressButton }: SceneDriver): Promise<void> {
  await pressButton(t('voice.record'));
  await page.waitForFunction(() => previewControls.microphone.isCapturing());
}

/** Records a D♯3 hum, then keeps the input alive so that a partial recording does not time out. */
function recordHum(overrides: Partial<HumOptions>): Scene['performSteps'] {
  const hum: HumOptions = {
    frequencyHz: 154.1,
    durationSec: 15,
    breathSec: 4.3,
    jitterCents: 15,
    vibratoCents: 15,
    ...overrides,
  };
  return async (driver) => {
    await startRecording(driver);
    await driver.page.evaluate((options) => {
      const { microphone, createHum } = previewControls;
      microphone.emitSamples(createHum(options));
      setInterval(() => microphone.emitSamples(new Float32Array(1)), 500);
    }, hum);
  };
}

function refusePermission(permission: 'denied' | 'blocked'): Scene['performSteps'] {
  return async ({ page, t, pressButton }) => {
    await page.evaluate((answer) => previewControls.microphone.setPermission(answer), permission);
    await pressButton(t('voice.record'));
  };
}

export const VOICE_SCENES: Scene[] = [
  { name: 'home-empty', options: { data: 'empty' } },
  { name: 'home' },
  {
    name: 'record-starting',
    options: { data: 'empty' },
    performSteps: recordHum({ durationSec: 0.01 }),
  },
  {
    name: 'record-lead-in',
    options: { data: 'empty' },
    performSteps: recordHum({ durationSec: 1.2, levelDb: -58 }),
  },
  {
    name: 'record-listening',
    options: { data: 'empty' },
    performSteps: recordHum({ durationSec: 10.2 }),
  },
  { name: 'record-result', options: { data: 'empty' }, performSteps: recordHum({}) },
  { name: 'record-too-quiet', performSteps: recordHum({ levelDb: -70 }) },
  { name: 'record-unsteady', performSteps: recordHum({ glideCents: 1800 }) },
  { name: 'record-denied', performSteps: refusePermission('denied') },
  { name: 'record-blocked', performSteps: refusePermission('blocked') },
  {
    name: 'record-interrupted',
    async performSteps(driver) {
      await startRecording(driver);
      await driver.page.evaluate(() => previewControls.microphone.emitInterruption());
    },
  },
  {
    name: 'record-unavailable',
    async performSteps({ page, t, pressButton }) {
      await page.evaluate(() => previewControls.microphone.setIsUnavailable(true));
      await pressButton(t('voice.record'));
    },
  },
  {
    name: 'pick-note',
    path: '/pick-note',
    performSteps: ({ t, selectRadio }) => selectRadio(t('common.noteNames.G')),
  },
  {
    name: 'pick-note-sharp',
    path: '/pick-note',
    performSteps: ({ t, selectRadio }) => selectRadio(t('common.noteNames.G#')),
  },
];
