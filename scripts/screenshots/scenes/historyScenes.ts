import type { Scene } from '../Scene';

export const HISTORY_SCENES: Scene[] = [
  { name: 'history', path: '/history' },
  { name: 'history-empty', path: '/history', options: { data: 'empty' } },
  {
    name: 'history-clear',
    path: '/history',
    performSteps: ({ t, pressButton }) => pressButton(t('history.clear.label')),
  },
  {
    name: 'history-failed',
    async performSteps({ page, t, pressButton }) {
      await page.evaluate(() => previewControls.failDatabase('read'));
      await pressButton(t('voice.history'));
    },
  },
];
