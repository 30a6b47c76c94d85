import { writeFileSync } from 'node:fs';
import { createNoticesFile } from './createNoticesFile';
import { getPackageRoot } from './getPackageRoot';
import { listAutolinkedLibraries, PLATFORMS } from './listAutolinkedLibraries';
import { listBundledFiles } from './listBundledFiles';
import { listEmbeddedNotices } from './listEmbeddedNotices';
import { readPackageNotice } from './readPackageNotice';

const OUTPUT_PATH = 'assets/notices.json';

const nativeDirectories = PLATFORMS.flatMap(listAutolinkedLibraries).map(
  ({ sourceDirectory }) => sourceDirectory,
);
const packageRoots = new Set([...listBundledFiles(), ...nativeDirectories].map(getPackageRoot));
const packageNotices = [...packageRoots].filter((root) => root !== null).map(readPackageNotice);
const noticesFile = createNoticesFile([...packageNotices, ...listEmbeddedNotices()]);

writeFileSync(OUTPUT_PATH, `${JSON.stringify(noticesFile, null, 2)}\n`);
console.log(`Wrote ${noticesFile.components.length} notices to ${OUTPUT_PATH}`);
