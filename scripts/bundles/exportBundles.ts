import { execFileSync } from 'node:child_process';
import { mkdtempSync, readdirSync, readFileSync, rmSync, statSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { z } from 'zod';

const sourceMapSchema = z.object({ sources: z.array(z.string()) });

export interface ExportedBundle {
  /** Relative to the export's root. It names the platform. */
  path: string;
  sizeBytes: number;
  /** The bundled modules, as paths from the project root. */
  sources: string[];
}

/** Runs `expo export` on the production entry point, for Android and iOS. */
export function exportBundles(extraArguments: string[] = []): ExportedBundle[] {
  const outputDirectory = mkdtempSync(join(tmpdir(), 'bundles-'));
  try {
    const exportArguments = [
      'export',
      '--source-maps',
      '--output-dir',
      outputDirectory,
      ...extraArguments,
    ];
    execFileSync(process.execPath, [require.resolve('expo/bin/cli'), ...exportArguments], {
      stdio: 'inherit',
    });
    return readdirSync(outputDirectory, { recursive: true, encoding: 'utf8' })
      .filter((mapPath) => mapPath.endsWith('.map'))
      .map((mapPath) => {
        const path = mapPath.replace(/\.map$/, '');
        const { sources } = sourceMapSchema.parse(
          JSON.parse(readFileSync(join(outputDirectory, mapPath), 'utf8')),
        );
        return {
          path,
          sizeBytes: statSync(join(outputDirectory, path)).size,
          sources: sources.map((source) => source.replace(/^\//, '')),
        };
      });
  } finally {
    rmSync(outputDirectory, { recursive: true });
  }
}
