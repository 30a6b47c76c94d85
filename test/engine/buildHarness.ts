import { execFileSync } from 'node:child_process';
import { availableParallelism } from 'node:os';
import path from 'node:path';

const SOURCE_DIRECTORY = path.join(__dirname, 'harness');
const BUILD_DIRECTORY = path.join(__dirname, '../../build/engine');

export const HARNESS_PATH = path.join(BUILD_DIRECTORY, 'replay');

function runCmake(cmakeArguments: string[]) {
  try {
    execFileSync('cmake', cmakeArguments, { stdio: ['ignore', 'ignore', 'inherit'] });
  } catch (cause) {
    throw new Error('Could not build the native engine. It needs CMake and a C++20 compiler.', {
      cause,
    });
  }
}

/** Compiles whatever changed in the harness or in node_modules. The first build takes minutes. */
export function buildHarness() {
  const jobCount = process.env.CMAKE_BUILD_PARALLEL_LEVEL ?? String(availableParallelism());
  runCmake(['-S', SOURCE_DIRECTORY, '-B', BUILD_DIRECTORY]);
  runCmake(['--build', BUILD_DIRECTORY, '--parallel', jobCount]);
}
