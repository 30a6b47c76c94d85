import { execFileSync } from 'node:child_process';
import { mkdtempSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { z } from 'zod';

const sourceMapSchema = z.object({ sources: z.array(z.string()) });

/** Exports the production bundles and returns the path of every module in their source maps. */
export function listBundledFiles(): string[] {
  const outputDirectory = mkdtempSync(join(tmpdir(), 'notices-'));
  try {
    const options = [
      '--source-maps',
      '--no-bytecode',
      '--no-minify',
      '--output-dir',
      outputDirectory,
    ];
    execFileSync(process.execPath, [require.resolve('expo/bin/cli'), 'export', ...options], {
      stdio: 'inherit',
    });
    return readdirSync(outputDirectory, { recursive: true, encoding: 'utf8' })
      .filter((path) => path.endsWith('.map'))
      .map((path) => readFileSync(join(outputDirectory, path), 'utf8'))
      .flatMap((json) => sourceMapSchema.parse(JSON.parse(json)).sources)
      .map((source) => join(process.cwd(), source));
  } finally {
    rmSync(outputDirectory, { recursive: true });
  }
}
