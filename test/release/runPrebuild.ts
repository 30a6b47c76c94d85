import { execFileSync } from 'node:child_process';
import { cpSync, mkdtempSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';

const PREBUILD_INPUTS = ['app.json', 'package.json', 'assets', 'locales', 'modules', 'plugins'];

/** Generates android/ and ios/ in a temporary directory, which the caller removes. */
export function runPrebuild(): string {
  const projectRoot = mkdtempSync(join(tmpdir(), 'prebuild-'));
  for (const path of PREBUILD_INPUTS) cpSync(path, join(projectRoot, path), { recursive: true });
  symlinkSync(resolve('node_modules'), join(projectRoot, 'node_modules'), 'junction');
  execFileSync(process.execPath, [require.resolve('expo/bin/cli'), 'prebuild', '--no-install'], {
    cwd: projectRoot,
    env: { ...process.env, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    stdio: 'pipe',
  });
  return projectRoot;
}
