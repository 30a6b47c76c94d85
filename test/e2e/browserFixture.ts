import type { Browser } from 'playwright-core';

import { launchChromium } from '../../scripts/preview/launchChromium';
import { LAYOUTS } from '../../scripts/screenshots/layouts';
import { createSceneDriver, openScene } from '../../scripts/screenshots/openScene';
import type { Scene } from '../../scripts/screenshots/Scene';
import type { Language } from '../../src/domain/settings';
import { installOutputProbe } from './outputProbe';

// Chromium's audio runs in real time, and can drop out while the machine is busy.
jest.retryTimes(1, { logErrorsBeforeRetry: true });

/** Runs one browser for the tests of a file, and closes each test's pages. */
export function setUpBrowser(extraArguments: string[] = []) {
  const baseUrl = process.env.PREVIEW_URL ?? '';
  let browser: Browser;

  beforeAll(async () => {
    browser = await launchChromium(extraArguments);
  });
  afterEach(() => Promise.all(browser.contexts().map((context) => context.close())));
  afterAll(() => browser.close());

  return {
    /** Opens the preview with the browser's real microphone, file picker and audio. */
    openPreview: async (pathAndQuery = '/') => {
      const page = await browser.newPage({
        viewport: LAYOUTS.phone.viewport,
        locale: 'en',
        reducedMotion: 'reduce',
      });
      await page.addInitScript(installOutputProbe);
      await page.goto(baseUrl + pathAndQuery);
      return createSceneDriver(page, 'en');
    },

    openScene: (scene: Scene, language: Language, layoutName: keyof typeof LAYOUTS) =>
      openScene(browser, scene, { baseUrl, language, layout: LAYOUTS[layoutName], pixelRatio: 1 }),
  };
}
