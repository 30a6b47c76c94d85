import { exportBundles } from './exportBundles';

/** Exports both production bundles, prints their sizes, and fails if one holds development code. */
function main(): void {
  for (const { path, sizeBytes, sources } of exportBundles(process.argv.slice(2))) {
    console.log(`${path}: ${(sizeBytes / 1e6).toFixed(2)} MB, ${sources.length} modules`);
    if (!sources.includes('src/registerApp.tsx')) {
      throw new Error(`The source map of ${path} does not list src/registerApp.tsx`);
    }
    const developmentSources = sources.filter((source) => /^(dev|test|scripts)\//.test(source));
    if (developmentSources.length > 0) {
      throw new Error(`${path} contains development code: ${developmentSources.join(', ')}`);
    }
  }
}

main();
