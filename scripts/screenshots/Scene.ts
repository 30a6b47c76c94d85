import type { TFunction } from 'i18next';
import type { Page } from 'playwright-core';

import type { PreviewOptions } from '../../dev/browser/previewOptions';

/** A page of the preview, with actions that find controls by role and name. */
export interface SceneDriver {
  page: Page;
  /** Translates into the language of the scene. */
  t: TFunction;
  /** A string must equal the accessible name. */
  pressButton: (name: string | RegExp) => Promise<void>;
  selectRadio: (name: string | RegExp) => Promise<void>;
  waitForText: (text: string | RegExp) => Promise<void>;
}

/** One screen in one state. */
export interface Scene {
  name: string;
  /** Defaults to `/`. */
  path?: string;
  /** `data` defaults to `sample`. Devices are always scripted. */
  options?: Partial<Pick<PreviewOptions, 'data' | 'store' | 'fault'>>;
  /** Scenes use Reduce Motion unless this is set, which keeps their pictures repeatable. */
  hasMotion?: boolean;
  /** Leads from `path` to the state. */
  performSteps?: (driver: SceneDriver) => Promise<unknown>;
}
