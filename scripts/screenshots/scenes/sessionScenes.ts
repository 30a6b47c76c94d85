import type { SequenceKey } from '../../../src/domain/sequences';
import type { Scene, SceneDriver } from '../Scene';

function openSetup({ t, pressButton }: SceneDriver, sequenceKey: SequenceKey): Promise<void> {
  // An accessible name has plain spaces where the Polish text has non-breaking ones.
  const name = t(`sequences.items.${sequenceKey}.name`).replace(/\s/g, ' ');
  return pressButton(new RegExp(`^${name},`));
}

async function playSequence(
  driver: SceneDriver,
  sequenceKey: SequenceKey,
  playedSec: number,
): Promise<void> {
  await openSetup(driver, sequenceKey);
  await driver.pressButton(driver.t('session.setup.begin'));
  await driver.page.getByRole('timer').waitFor();
  await driver.page.evaluate(
    (durationSec) => previewControls.audioOutput.skipAhead(durationSec),
    playedSec,
  );
  await driver.page.waitForTimeout(300);
}

/** A scene that starts `playedSec` into a sequence. */
function createPlayerScene(
  name: string,
  sequenceKey: SequenceKey,
  playedSec: number,
  performSteps?: Scene['performSteps'],
): Scene {
  return {
    name,
    path: '/sequences',
    hasMotion: true,
    async performSteps(driver) {
      await playSequence(driver, sequenceKey, playedSec);
      await performSteps?.(driver);
    },
  };
}

export const SESSION_SCENES: Scene[] = [
  { name: 'sequences', path: '/sequences' },
  { name: 'sequences-without-note', path: '/sequences', options: { data: 'empty' } },
  {
    name: 'setup-voice',
    performSteps: ({ t, pressButton }) => pressButton(t('voice.startSession')),
  },
  { name: 'setup-sleep', path: '/sequences', performSteps: (driver) => openSetup(driver, 'sleep') },
  {
    name: 'setup-speaker',
    path: '/sequences',
    options: { data: 'empty' },
    async performSteps(driver) {
      await openSetup(driver, 'focus');
      await driver.selectRadio(driver.t('session.outputs.speaker'));
    },
  },
  createPlayerScene('player', 'flow', 672),
  createPlayerScene('player-paused', 'deepMeditation', 500, ({ t, pressButton }) =>
    pressButton(t('session.player.pause')),
  ),
  createPlayerScene('player-disconnected', 'thirdEye', 756, ({ page }) =>
    page.evaluate(() => previewControls.audioOutput.emitDisconnect()),
  ),
  createPlayerScene('player-interrupted', 'grounding', 124, ({ page }) =>
    page.evaluate(() => previewControls.audioOutput.emitInterruption()),
  ),
  createPlayerScene('player-dimmed', 'sleep', 3, ({ t, pressButton }) =>
    pressButton(t('session.player.dim')),
  ),
  createPlayerScene('player-confirm-stop', 'heartHarmony', 203, ({ page }) =>
    page.evaluate(() => previewControls.pressSystemBack()),
  ),
  createPlayerScene('summary-stopped', 'heartHarmony', 432, ({ t, pressButton }) =>
    pressButton(t('session.player.stop')),
  ),
  createPlayerScene('summary', 'lightActivation', 601),
  { name: 'headphone-test', path: '/headphone-test' },
  {
    name: 'headphone-test-done',
    path: '/headphone-test',
    performSteps: async ({ t, waitForText }) => {
      await waitForText(t('session.headphoneTest.right.title'));
      await waitForText(t('session.headphoneTest.idle.title'));
    },
  },
];
