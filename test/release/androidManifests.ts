import { existsSync } from 'node:fs';
import { join } from 'node:path';
import { type AndroidConfig, XML } from 'expo/config-plugins';
import { listAutolinkedLibraries } from '../../scripts/notices/listAutolinkedLibraries';

type Manifest = AndroidConfig.Manifest.AndroidManifest['manifest'];
type ElementType = 'uses-permission' | 'activity' | 'provider' | 'receiver' | 'service';
interface ManifestElement {
  $: { 'android:name': string; 'tools:node'?: string };
}

const DATATRANSPORT = 'com.google.android.datatransport.runtime';

/**
 * Gradle downloads OpenIAP and Play Billing's datatransport library, so their manifests are not
 * in node_modules. docs/release.md has the command that confirms this list on a real build.
 */
const MAVEN_ELEMENT_NAMES: Partial<Record<ElementType, string[]>> = {
  'uses-permission': [
    'android.permission.ACCESS_NETWORK_STATE',
    'android.permission.INTERNET',
    'com.android.vending.BILLING',
  ],
  receiver: [`${DATATRANSPORT}.scheduling.jobscheduling.AlarmManagerSchedulerBroadcastReceiver`],
  service: [
    `${DATATRANSPORT}.backends.TransportBackendDiscovery`,
    `${DATATRANSPORT}.scheduling.jobscheduling.JobInfoSchedulerService`,
  ],
};

/** Reads the manifests of a build type in the merger's order: libraries first, the app last. */
export async function readManifests(
  projectRoot: string,
  buildType: 'debug' | 'release',
): Promise<Manifest[]> {
  const gradleProjectDirectories = [
    'node_modules/react-native/ReactAndroid',
    ...listAutolinkedLibraries('android').map(({ sourceDirectory }) => sourceDirectory),
    join(projectRoot, 'android/app'),
  ];
  const manifestPaths = gradleProjectDirectories
    .flatMap((directory) =>
      ['main', buildType].map((sourceSet) =>
        join(directory, 'src', sourceSet, 'AndroidManifest.xml'),
      ),
    )
    .filter((path) => existsSync(path));
  const files = await Promise.all(manifestPaths.map((path) => XML.readXMLAsync({ path })));
  return files.map(({ manifest }) => manifest as unknown as Manifest);
}

function listElements(manifest: Manifest, elementType: ElementType): ManifestElement[] {
  const parent = elementType === 'uses-permission' ? manifest : manifest.application?.[0];
  return (
    (parent as Partial<Record<ElementType, ManifestElement[]>> | undefined)?.[elementType] ?? []
  );
}

/** Models Gradle's manifest merger: tools:node="remove" deletes the element of earlier manifests. */
export function mergeElementNames(manifests: Manifest[], elementType: ElementType): string[] {
  const names = new Set(MAVEN_ELEMENT_NAMES[elementType]);
  for (const { $: attributes } of manifests.flatMap((manifest) =>
    listElements(manifest, elementType),
  )) {
    if (attributes['tools:node'] === 'remove') names.delete(attributes['android:name']);
    else names.add(attributes['android:name']);
  }
  return [...names].sort();
}
