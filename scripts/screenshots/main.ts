import { join } from 'node:path';

import { Option, program } from 'commander';
import type { Page } from 'playwright-core';

import { LANGUAGES, type Language } from '../../src/domain/settings';
import { launchChromium } from '../preview/launchChromium';
import { startPreviewServer } from '../preview/startPreviewServer';
import { LAYOUTS, type Layout, type LayoutName } from './layouts';
import { openScene } from './openScene';
import { ALL_SCENES } from './scenes/allScenes';

const PAGE_COUNT = 3;
const LAYOUT_NAMES = Object.keys(LAYOUTS);

interface Options {
  url?: string;
  only: string;
  language: Language[];
  layout: LayoutName[];
}

/** Writes the viewport, and for a screen that scrolls also all of its content. */
async function writeScreenshots(page: Page, { viewport }: Layout, basePath: string): Promise<void> {
  await page.screenshot({ path: `${basePath}.png` });
  const hiddenHeight = await page.evaluate(() =>
    Math.max(
      ...[...document.querySelectorAll('div')].map((element) =>
        getComputedStyle(element).overflowY === 'auto'
          ? element.scrollHeight - element.clientHeight
          : 0,
      ),
    ),
  );
  if (hiddenHeight < 2) return;
  await page.setViewportSize({
    ...viewport,
    height: Math.min(viewport.height + hiddenHeight, 4000),
  });
  await page.screenshot({ path: `${basePath}.full.png` });
}

async function main(): Promise<void> {
  const options = program
    .description('Writes every screen and state to screenshots/')
    .option('--url <url>', 'use a running preview instead of starting one')
    .option('--only <pattern>', 'regular expression for scene names', '.')
    .addOption(new Option('--language <languages...>').choices(LANGUAGES).default(LANGUAGES))
    .addOption(new Option('--layout <layouts...>').choices(LAYOUT_NAMES).default(LAYOUT_NAMES))
    .parse()
    .opts<Options>();

  const scenes = ALL_SCENES.filter(({ name }) => new RegExp(options.only).test(name));
  const jobs = options.layout.flatMap((layoutName) =>
    options.language.flatMap((language) =>
      scenes.map((scene) => ({ layoutName, language, scene })),
    ),
  );
  const browser = await launchChromium();
  const server = options.url
    ? { url: options.url, stopServer: () => undefined }
    : await startPreviewServer();

  async function runJobs(): Promise<void> {
    for (let job = jobs.shift(); job; job = jobs.shift()) {
      const { layoutName, language, scene } = job;
      const layout = LAYOUTS[layoutName];
      const isPhone = layoutName === 'phone';
      const basePath = join('screenshots', language, isPhone ? '' : layoutName, scene.name);
      try {
        const page = await openScene(browser, scene, {
          baseUrl: server.url,
          language,
          layout,
          pixelRatio: isPhone ? 2 : 1,
        });
        await writeScreenshots(page, layout, basePath);
        await page.close();
        console.log(basePath);
      } catch (error) {
        console.error(error);
        process.exitCode = 1;
      }
    }
  }

  await Promise.all(Array.from({ length: PAGE_COUNT }, runJobs));
  await browser.close();
  server.stopServer();
}

void main();
