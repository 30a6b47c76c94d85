import { execFileSync } from 'node:child_process';
import { dirname } from 'node:path';
import { z } from 'zod';

export const PLATFORMS = ['android', 'ios'] as const;
export type Platform = (typeof PLATFORMS)[number];

export interface AutolinkedLibrary {
  name: string;
  /** The Gradle project directory on Android; the podspec's directory on iOS. */
  sourceDirectory: string;
  /** The Swift classes that receive the app's launch events. */
  appDelegateSubscribers: string[];
}

const expoModulesSchema = z.object({
  modules: z.array(
    z.object({
      packageName: z.string(),
      debugOnly: z.boolean().default(false),
      projects: z.array(z.object({ sourceDir: z.string() })).default([]),
      pods: z.array(z.object({ podspecDir: z.string() })).default([]),
      appDelegateSubscribers: z.array(z.string()).default([]),
    }),
  ),
});

const nativeDirectorySchema = z.union([
  z.object({ sourceDir: z.string() }).transform(({ sourceDir }) => sourceDir),
  z.object({ podspecPath: z.string() }).transform(({ podspecPath }) => dirname(podspecPath)),
]);

const reactNativeConfigSchema = z.object({
  dependencies: z.record(
    z.string(),
    z.object({ platforms: z.record(z.string(), nativeDirectorySchema) }),
  ),
});

function runAutolinking(command: string, platform: string): unknown {
  const cliArguments = [require.resolve('expo/bin/autolinking'), command, '--json', '-p', platform];
  return JSON.parse(execFileSync(process.execPath, cliArguments, { encoding: 'utf8' }));
}

function listExpoModules(platform: Platform): AutolinkedLibrary[] {
  const output = runAutolinking('resolve', platform === 'ios' ? 'apple' : platform);
  return expoModulesSchema
    .parse(output)
    .modules.filter(({ debugOnly }) => !debugOnly)
    .flatMap(({ packageName, projects, pods, appDelegateSubscribers }) =>
      [
        ...projects.map(({ sourceDir }) => sourceDir),
        ...pods.map(({ podspecDir }) => podspecDir),
      ].map((sourceDirectory) => ({ name: packageName, sourceDirectory, appDelegateSubscribers })),
    );
}

function listReactNativeModules(platform: Platform): AutolinkedLibrary[] {
  const { dependencies } = reactNativeConfigSchema.parse(
    runAutolinking('react-native-config', platform),
  );
  return Object.entries(dependencies).flatMap(([name, { platforms }]) =>
    Object.values(platforms).map((sourceDirectory) => ({
      name,
      sourceDirectory,
      appDelegateSubscribers: [],
    })),
  );
}

/** Lists the libraries of a release build, by the two commands that Gradle and CocoaPods run. */
export function listAutolinkedLibraries(platform: Platform): AutolinkedLibrary[] {
  return [...listExpoModules(platform), ...listReactNativeModules(platform)];
}
