import type Axe from 'axe-core';

import { ALL_SCENES } from '../../scripts/screenshots/scenes/allScenes';
import { setUpBrowser } from './browserFixture';

declare const axe: typeof Axe;

const { openScene } = setUpBrowser();

/** These rules concern a web page and its keyboard, which the phone app does not have. */
const WEB_ONLY_RULES = [
  'document-title',
  'html-has-lang',
  'meta-viewport',
  'scrollable-region-focusable',
];

test.each(ALL_SCENES)('$name has no WCAG 2.2 AA violation', async (scene) => {
  const page = await openScene(scene, 'en', 'phone');
  await page.addScriptTag({ path: require.resolve('axe-core') });

  const { violations } = await page.evaluate(() =>
    axe.run({ runOnly: ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'] }),
  );

  const findings = violations
    .filter(({ id }) => !WEB_ONLY_RULES.includes(id))
    .flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`));
  expect(findings).toEqual([]);
});
