import { readFileSync } from 'node:fs';
import notices from '../../assets/notices.json';
import packageJson from '../../package.json';
import { listEmbeddedNotices } from '../../scripts/notices/listEmbeddedNotices';

// After a failure, run `npm run notices`. A dependency that is still missing is not used by the app.

/** The first is a peer of expo-router for development bundles; the second runs at install. */
const UNBUNDLED_DEPENDENCIES = ['@expo/metro-runtime', 'patch-package'];
const AUDIO_API_SOURCE = 'node_modules/react-native-audio-api';

function getVersion(componentName: string): string {
  return String(notices.components.find(({ name }) => name === componentName)?.version);
}

test('every direct dependency has a notice for its installed version', () => {
  const expectedComponents = Object.entries(packageJson.dependencies)
    .filter(([name]) => !UNBUNDLED_DEPENDENCIES.includes(name))
    .map(([name, version]) => `${name}@${version}`);
  const components = notices.components.map(({ name, version }) => `${name}@${String(version)}`);

  expect(expectedComponents.filter((component) => !components.includes(component))).toEqual([]);
});

test('no development dependency is in the bundle', () => {
  expect(notices.components.filter(({ name }) => name in packageJson.devDependencies)).toEqual([]);
});

test('every embedded library has a notice', () => {
  const expectedNames = listEmbeddedNotices().map(({ name }) => name);

  expect(notices.components.map(({ name }) => name)).toEqual(expect.arrayContaining(expectedNames));
});

test.each([
  [
    'FFmpeg',
    'common/cpp/audioapi/external/include_ffmpeg/libavutil/ffversion.h',
    'FFMPEG_VERSION "',
  ],
  ['miniaudio', 'common/cpp/audioapi/libs/miniaudio/miniaudio.h', 'miniaudio - v'],
  ['Oboe', 'android/build.gradle', 'com.google.oboe:oboe:'],
])('the %s notice has the version that react-native-audio-api ships', (name, path, prefix) => {
  const source = readFileSync(`${AUDIO_API_SOURCE}/${path}`, 'utf8');

  expect(source.includes(prefix + getVersion(name))).toBe(true);
});

test.each(['figtree', 'fraunces'])('the %s notice includes the font licence', (fontName) => {
  const component = notices.components.find(
    ({ name }) => name === `@expo-google-fonts/${fontName}`,
  );

  expect(notices.texts[component?.textIndex ?? -1]).toContain('SIL Open Font License');
});
