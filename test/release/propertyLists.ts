import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import plist from '@expo/plist';
import { IOSConfig } from 'expo/config-plugins';
import { z } from 'zod';

const privacyManifestSchema = z.object({
  NSPrivacyAccessedAPITypes: z.array(z.object({ NSPrivacyAccessedAPIType: z.string() })),
});

const buildConfigurationSchema = z.object({
  buildSettings: z.object({ INFOPLIST_FILE: z.string() }),
});

export function readPlist(path: string): Record<string, unknown> {
  return plist.parse(readFileSync(path, 'utf8')) as Record<string, unknown>;
}

/** Reads the file that the Xcode project selects for buildConfiguration. */
export function readInfoPlist(
  projectRoot: string,
  buildConfiguration: 'Debug' | 'Release',
): Record<string, unknown> {
  const { buildSettings } = buildConfigurationSchema.parse(
    IOSConfig.Target.getXCBuildConfigurationFromPbxproj(
      IOSConfig.XcodeUtils.getPbxproj(projectRoot),
      { buildConfiguration },
    ),
  );
  return readPlist(
    join(projectRoot, 'ios', IOSConfig.XcodeUtils.unquote(buildSettings.INFOPLIST_FILE)),
  );
}

export function readApiCategories(privacyManifestPath: string): string[] {
  return privacyManifestSchema
    .parse(readPlist(privacyManifestPath))
    .NSPrivacyAccessedAPITypes.map(({ NSPrivacyAccessedAPIType }) => NSPrivacyAccessedAPIType);
}
