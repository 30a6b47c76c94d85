import type { Browser, Page } from 'playwright-core';

import type { Language } from '../../src/domain/settings';
import { createI18n } from '../../src/i18n/createI18n';
import type { Layout } from './layouts';
import type { Scene, SceneDriver } from './Scene';

/** Longer than a cross-fade or a sheet's transition. */
const SETTLE_MS = 600;

export function createSceneDriver(page: Page, language: Language): SceneDriver {
  return {
    page,
    t: createI18n(language).t,
    // A sheet is last in the document, so its control wins over one of the same name beneath it.
    pressButton: (name) => page.getByRole('button', { name, exact: true }).last().click(),
    selectRadio: (name) => page.getByRole('radio', { name, exact: true }).last().click(),
    waitForText: (text) => page.getByText(text).filter({ visible: true }).first().waitFor(),
  };
}

interface SceneSettings {
  baseUrl: string;
  language: Language;
  layout: Layout;
  pixelRatio: number;
}

/** Opens `scene` in a new page with its own storage. The caller closes the page. */
export async function openScene(
  browser: Browser,
  scene: Scene,
  { baseUrl, language, layout, pixelRatio }: SceneSettings,
): Promise<Page> {
  const page = await browser.newPage({
    viewport: layout.viewport,
    deviceScaleFactor: pixelRatio,
    locale: language,
    reducedMotion: scene.hasMotion ? 'no-preference' : 'reduce',
  });
  try {
    const devtools = await page.context().newCDPSession(page);
    await devtools.send('Emulation.setSafeAreaInsetsOverride', { insets: layout.insets });
    const query = new URLSearchParams({
      devices: 'scripted',
      data: 'sample',
      language,
      fontScale: String(layout.fontScale),
      ...scene.options,
    });
    await page.goto(`${baseUrl}${scene.path ?? '/'}?${query.toString()}`);
    await page.getByRole('button').first().waitFor();
    await scene.performSteps?.(createSceneDriver(page, language));
    await page.mouse.move(0, 0);
    await page.waitForTimeout(SETTLE_MS);
    return page;
  } catch (error) {
    await page.close();
    throw new Error(`Scene "${scene.name}" failed in language "${language}"`, { cause: error });
  }
}
