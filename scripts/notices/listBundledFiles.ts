import { resolve } from 'node:path';

import { exportBundles } from '../bundles/exportBundles';

/** Returns the path of every module in the production bundles. */
export function listBundledFiles(): string[] {
  return exportBundles(['--no-bytecode', '--no-minify'])
    .flatMap(({ sources }) => sources)
    .map((source) => resolve(source));
}
