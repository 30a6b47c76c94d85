import { ALL_SCENES } from '../../scripts/screenshots/scenes/allScenes';
import { setUpBrowser } from './browserFixture';

const { openScene } = setUpBrowser();

/** Runs in the page. Returns the words that are split across lines or cut off by an ancestor. */
function findClippedWords() {
  function isCutOff(element: Element | null, { left, right }: DOMRect): boolean {
    if (!element || getComputedStyle(element).overflowX === 'auto') return false;
    const box = element.getBoundingClientRect();
    const isOutside = box.width > 0 && (left < box.left - 2 || right > box.right + 2);
    return isOutside || isCutOff(element.parentElement, { left, right } as DOMRect);
  }

  const clippedWords: string[] = [];
  const walker = document.createTreeWalker(document.body, NodeFilter.SHOW_TEXT);
  while (walker.nextNode()) {
    const node = walker.currentNode;
    if (!node.parentElement?.checkVisibility()) continue;
    for (const match of (node.textContent ?? '').matchAll(/[\p{L}\d:]+/gu)) {
      const range = new Range();
      range.setStart(node, match.index);
      range.setEnd(node, match.index + match[0].length);
      if (
        range.getClientRects().length > 1 ||
        isCutOff(node.parentElement, range.getBoundingClientRect())
      )
        clippedWords.push(match[0]);
    }
  }
  return clippedWords;
}

test.each(ALL_SCENES)(
  '$name clips no word in Polish at 200%% text on a 320 dp screen',
  async (scene) => {
    const page = await openScene(scene, 'pl', 'large-text');

    expect(await page.evaluate(findClippedWords)).toEqual([]);
  },
);
