import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { z } from 'zod';
import { createLicenseText } from './createLicenseText';
import type { Notice } from './Notice';

/** Font packages have two: LICENSE for their code and LICENSE_FONT for the typeface. */
const LICENSE_FILE_NAME = /^(licen[cs]e|copying|notice)/i;

const packageSchema = z.object({
  name: z.string(),
  version: z.string(),
  license: z.union([z.string(), z.object({ type: z.string() }).transform(({ type }) => type)]),
  author: z
    .union([z.string(), z.object({ name: z.string() }).transform(({ name }) => name)])
    .optional(),
});

/** Reads a package's licence files. One that publishes none gets its declared licence's text. */
export function readPackageNotice(packageRoot: string): Notice {
  const readText = (fileName: string): string => readFileSync(join(packageRoot, fileName), 'utf8');
  const { name, version, license, author } = packageSchema.parse(
    JSON.parse(readText('package.json')),
  );
  const licenseFileNames = readdirSync(packageRoot).filter((fileName) =>
    LICENSE_FILE_NAME.test(fileName),
  );
  const text =
    licenseFileNames.length > 0
      ? licenseFileNames.map(readText).join('\n\n')
      : createLicenseText(license, `Copyright (c) ${author ?? `the authors of ${name}`}`);
  return { name, version, license, text };
}
