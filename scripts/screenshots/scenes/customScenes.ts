import type { Scene, SceneDriver } from '../Scene';

function openPresetOptions({ page, t }: SceneDriver): Promise<void> {
  return page
    .getByRole('button', { name: t('custom.presets.options', { name: '' }) })
    .first()
    .click();
}

function createPresetScene(
  name: string,
  option: 'custom.presets.edit' | 'custom.presets.rename' | 'common.delete',
): Scene {
  return {
    name,
    path: '/custom',
    async performSteps(driver) {
      await openPresetOptions(driver);
      await driver.pressButton(driver.t(option));
    },
  };
}

export const CUSTOM_SCENES: Scene[] = [
  { name: 'custom', path: '/custom' },
  { name: 'custom-empty', path: '/custom', options: { data: 'empty' } },
  {
    name: 'custom-listening',
    path: '/custom',
    options: { data: 'plus' },
    performSteps: ({ t, pressButton }) => pressButton(t('custom.listen')),
  },
  {
    name: 'custom-guide-off',
    path: '/custom',
    async performSteps({ t, pressButton }) {
      const buttonName = t('common.decrease', { label: t('custom.breathing.phases.inhale') });
      for (let pressCount = 0; pressCount < 8; pressCount += 1) await pressButton(buttonName);
    },
  },
  {
    name: 'custom-setup',
    path: '/custom',
    performSteps: ({ t, pressButton }) => pressButton(t('custom.start')),
  },
  {
    name: 'preset-save',
    path: '/custom',
    performSteps: ({ t, pressButton }) => pressButton(t('custom.savePreset')),
  },
  {
    name: 'preset-name-error',
    path: '/custom',
    async performSteps({ t, pressButton }) {
      await pressButton(t('custom.savePreset'));
      await pressButton(t('common.save'));
    },
  },
  { name: 'preset-options', path: '/custom', performSteps: openPresetOptions },
  {
    name: 'preset-replace',
    path: '/custom',
    async performSteps(driver) {
      await driver.selectRadio(driver.t('custom.timbre.names.bright'));
      await openPresetOptions(driver);
      await driver.pressButton(driver.t('custom.presets.edit'));
    },
  },
  createPresetScene('preset-edit', 'custom.presets.edit'),
  createPresetScene('preset-rename', 'custom.presets.rename'),
  createPresetScene('preset-delete', 'common.delete'),
];
