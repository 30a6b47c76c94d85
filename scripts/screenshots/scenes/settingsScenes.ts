import type { Scene, SceneDriver } from '../Scene';

async function confirmErasure(
  { t, pressButton }: SceneDriver,
  erasure: 'deleteVoiceData' | 'resetApp',
): Promise<void> {
  await pressButton(t(`settings.${erasure}.label`));
  await pressButton(t(`settings.${erasure}.confirm`));
}

export const SETTINGS_SCENES: Scene[] = [
  { name: 'settings', path: '/settings' },
  {
    name: 'settings-plus',
    path: '/settings',
    options: { data: 'plus' },
    async performSteps({ t, pressButton }) {
      await pressButton(t('session.headphoneTest.title'));
      await pressButton(t('session.headphoneTest.heardBoth'));
    },
  },
  {
    name: 'settings-output',
    path: '/settings',
    performSteps: ({ t, pressButton }) =>
      pressButton(`${t('settings.output')}, ${t('session.outputs.headphones')}`),
  },
  {
    name: 'settings-delete-voice',
    path: '/settings',
    performSteps: ({ t, pressButton }) => pressButton(t('settings.deleteVoiceData.label')),
  },
  {
    name: 'settings-delete-voice-done',
    path: '/settings',
    performSteps: (driver) => confirmErasure(driver, 'deleteVoiceData'),
  },
  {
    name: 'settings-reset',
    path: '/settings',
    performSteps: ({ t, pressButton }) => pressButton(t('settings.resetApp.label')),
  },
  {
    name: 'settings-reset-done',
    path: '/settings',
    performSteps: (driver) => confirmErasure(driver, 'resetApp'),
  },
  {
    name: 'settings-reset-failed',
    path: '/settings',
    async performSteps(driver) {
      await driver.page.evaluate(() => previewControls.failDatabase('write'));
      await confirmErasure(driver, 'resetApp');
    },
  },
  { name: 'about', path: '/about' },
  { name: 'licenses', path: '/licenses' },
  {
    name: 'licenses-text',
    path: '/licenses',
    performSteps: ({ pressButton }) => pressButton(/^@babel.+runtime,/),
  },
];
