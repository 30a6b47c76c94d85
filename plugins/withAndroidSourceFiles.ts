import { cp } from 'node:fs/promises';
import { join } from 'node:path';
import { type ConfigPlugin, withDangerousMod } from 'expo/config-plugins';

/** Maps a path in the project root to its destination in android/app/src. */
type SourceFiles = Record<string, string>;

/** Copies the manifests and resources that app.json has no field for into the Android project. */
const withAndroidSourceFiles: ConfigPlugin<SourceFiles> = (config, sourceFiles) =>
  withDangerousMod(config, [
    'android',
    async (modConfig) => {
      const { projectRoot, platformProjectRoot } = modConfig.modRequest;
      for (const [sourcePath, destinationPath] of Object.entries(sourceFiles)) {
        await cp(
          join(projectRoot, sourcePath),
          join(platformProjectRoot, 'app/src', destinationPath),
          { recursive: true },
        );
      }
      return modConfig;
    },
  ]);

export default withAndroidSourceFiles;
