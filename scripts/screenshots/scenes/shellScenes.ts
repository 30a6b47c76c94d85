import type { Scene } from '../Scene';

export const SHELL_SCENES: Scene[] = [
  { name: 'welcome', options: { data: 'firstLaunch' } },
  { name: 'failure-database', options: { fault: 'database' } },
  { name: 'failure-render', options: { fault: 'render' } },
  { name: 'failure-unknown-route', path: '/unknown' },
  {
    name: 'failure-save',
    path: '/pick-note',
    async performSteps({ page, t, pressButton, waitForText }) {
      await page.evaluate(() => previewControls.failDatabase('write'));
      await pressButton(t('common.save'));
      await waitForText(t('common.saveFailed'));
    },
  },
];
