import type Axe from 'axe-core';

import { ALL_SCENES } from '../../scripts/screenshots/scenes/allScenes';
import { setUpBrowser } from './browserFixture';

declare const axe: typeof Axe;

const { openScene } = setUpBrowser();

const SKIPPED_RULES = [
  // These concern a web page and its keyboard, which the phone app does not have.
  'document-title',
  'html-has-lang',
  'meta-viewport',
  'scrollable-region-focusable',
  // It expects a row's explanation in its name, where the app passes it as the hint.
  // findMislabelledControls checks the title instead.
  'label-content-name-mismatch',
];

/** Runs in the page. Returns the controls whose name lacks their first line of text. */
function findMislabelledControls() {
  const selector = ['button', 'radio', 'switch', 'tab'].map((role) => `[role=${role}]`).join();
  return Array.from(document.querySelectorAll<HTMLElement>(selector))
    .filter((control) => control.checkVisibility())
    .filter((control) => !control.ariaLabel?.includes(control.innerText.split('\n')[0] ?? ''))
    .map((control) => control.outerHTML);
}

test.each(ALL_SCENES)('$name has no WCAG 2.2 AA violation', async (scene) => {
  const page = await openScene(scene, 'en', 'phone');
  await page.addScriptTag({ path: require.resolve('axe-core') });

  const { violations } = await page.evaluate(() =>
    axe.run({ runOnly: ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'] }),
  );

  const findings = violations
    .filter(({ id }) => !SKIPPED_RULES.includes(id))
    .flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`));
  expect([...findings, ...(await page.evaluate(findMislabelledControls))]).toEqual([]);
});
