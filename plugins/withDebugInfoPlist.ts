import { readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import plist, { type PlistObject } from '@expo/plist';
import {
  type ConfigPlugin,
  IOSConfig,
  withFinalizedMod,
  withPlugins,
  withXcodeProject,
} from 'expo/config-plugins';

const DEBUG_PLIST_NAME = 'Info-Debug.plist';

/** The keys that Expo and expo-dev-client add so that a development build can reach Metro. */
const DEVELOPMENT_KEYS = [
  'NSAppTransportSecurity',
  'NSBonjourServices',
  'NSLocalNetworkUsageDescription',
  'RCTMetroPort',
];

/** The xcode package, which defines Expo's type for this, has no type declarations. */
interface BuildConfiguration {
  buildSettings: Record<string, string>;
}

const withDebugBuildSetting: ConfigPlugin = (config) =>
  withXcodeProject(config, (modConfig) => {
    const projectName = IOSConfig.XcodeUtils.getProjectName(modConfig.modRequest.projectRoot);
    const { buildSettings } = IOSConfig.Target.getXCBuildConfigurationFromPbxproj(
      modConfig.modResults,
      { buildConfiguration: 'Debug' },
    ) as BuildConfiguration;
    buildSettings.INFOPLIST_FILE = `"${projectName}/${DEBUG_PLIST_NAME}"`;
    return modConfig;
  });

/** A finalized mod runs after every other plugin has written to Info.plist. */
const withSplitPlists: ConfigPlugin = (config) =>
  withFinalizedMod(config, [
    'ios',
    async (modConfig) => {
      const sourceRoot = IOSConfig.Paths.getSourceRoot(modConfig.modRequest.projectRoot);
      const releasePlistPath = join(sourceRoot, 'Info.plist');
      const debugPlist = plist.parse(await readFile(releasePlistPath, 'utf8')) as PlistObject;
      const releasePlist = Object.fromEntries(
        Object.entries(debugPlist).filter(([key]) => !DEVELOPMENT_KEYS.includes(key)),
      );
      await writeFile(join(sourceRoot, DEBUG_PLIST_NAME), plist.build(debugPlist));
      await writeFile(releasePlistPath, plist.build(releasePlist));
      return modConfig;
    },
  ]);

/** Gives the Debug configuration its own property list, so Info.plist has no development key. */
const withDebugInfoPlist: ConfigPlugin = (config) =>
  withPlugins(config, [withDebugBuildSetting, withSplitPlists]);

export default withDebugInfoPlist;
