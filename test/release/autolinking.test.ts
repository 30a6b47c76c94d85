import { readFileSync } from 'node:fs';
import { listAutolinkedLibraries } from '../../scripts/notices/listAutolinkedLibraries';

/** Before adding a name, read the library's manifest, Gradle file and podspec for network use. */
const REVIEWED_LIBRARIES = [
  '@expo/dom-webview',
  '@expo/log-box',
  '@expo/ui',
  '@nozbe/simdjson',
  '@nozbe/watermelondb',
  '@react-native-community/slider',
  '@react-native-masked-view/masked-view',
  'backup-exclusion',
  'expo',
  'expo-asset',
  'expo-constants',
  'expo-dev-client',
  'expo-dev-launcher',
  'expo-dev-menu',
  'expo-dev-menu-interface',
  'expo-document-picker',
  'expo-file-system',
  'expo-font',
  'expo-glass-effect',
  'expo-iap',
  'expo-json-utils',
  'expo-keep-awake',
  'expo-linking',
  'expo-localization',
  'expo-manifests',
  'expo-modules-core',
  'expo-modules-jsi',
  'expo-router',
  'expo-splash-screen',
  'expo-status-bar',
  'expo-symbols',
  'expo-system-ui',
  'expo-updates-interface',
  'react-native-audio-api',
  'react-native-gesture-handler',
  'react-native-reanimated',
  'react-native-safe-area-context',
  'react-native-screens',
  'react-native-svg',
  'react-native-worklets',
];

const androidLibraries = listAutolinkedLibraries('android');
const iosLibraries = listAutolinkedLibraries('ios');
const iosLibraryNames = iosLibraries.map(({ name }) => name);

test('only reviewed native libraries are linked', () => {
  const names = new Set([...androidLibraries, ...iosLibraries].map(({ name }) => name));

  expect([...names].sort()).toEqual(REVIEWED_LIBRARIES);
});

test.each(['expo-dev-launcher', 'expo-dev-menu'])('an iOS release build omits %s', (name) => {
  expect(iosLibraryNames).not.toContain(name);
});

test("WatermelonDB's simdjson pod is linked from node_modules", () => {
  expect(iosLibraryNames).toContain('@nozbe/simdjson');
});

test('the class that excludes data from iOS backups receives the launch event', () => {
  const library = iosLibraries.find(({ name }) => name === 'backup-exclusion');
  const className = String(library?.appDelegateSubscribers[0]);

  expect(readFileSync(`modules/backup-exclusion/ios/${className}.swift`, 'utf8')).toContain(
    `public class ${className}: ExpoAppDelegateSubscriber`,
  );
});
