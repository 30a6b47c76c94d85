import { readdirSync, readFileSync, rmSync } from 'node:fs';
import { join } from 'node:path';
import { AndroidConfig, XML } from 'expo/config-plugins';
import packageJson from '../../package.json';
import { listAutolinkedLibraries } from '../../scripts/notices/listAutolinkedLibraries';
import { colors } from '../../src/ui/tokens';
import { mergeElementNames, readManifests } from './androidManifests';
import { readApiCategories, readInfoPlist, readPlist } from './propertyLists';
import { runPrebuild } from './runPrebuild';

const projectRoot = runPrebuild();
const androidRoot = join(projectRoot, 'android/app/src/main');
const iosRoot = join(projectRoot, 'ios/VoiceTunedMeditation');

afterAll(() => rmSync(projectRoot, { recursive: true }));

describe('Android manifest', () => {
  const releaseManifests = readManifests(projectRoot, 'release');
  const mainManifest = AndroidConfig.Manifest.readAndroidManifestAsync(
    join(androidRoot, 'AndroidManifest.xml'),
  );
  const getApplication = async () =>
    AndroidConfig.Manifest.getMainApplicationOrThrow(await mainManifest);
  const getActivity = async () => AndroidConfig.Manifest.getMainActivityOrThrow(await mainManifest);

  test('a release build requests exactly the permissions that the app uses', async () => {
    expect(mergeElementNames(await releaseManifests, 'uses-permission')).toEqual([
      'android.permission.FOREGROUND_SERVICE',
      'android.permission.FOREGROUND_SERVICE_MEDIA_PLAYBACK',
      'android.permission.RECORD_AUDIO',
      'android.permission.VIBRATE',
      'com.android.vending.BILLING',
    ]);
  });

  test('a development build keeps INTERNET to reach Metro', async () => {
    const debugManifests = await readManifests(projectRoot, 'debug');

    expect(mergeElementNames(debugManifests, 'uses-permission')).toContain(
      'android.permission.INTERNET',
    );
  });

  test.each([
    ['service', ['com.swmansion.audioapi.system.CentralizedForegroundService']],
    ['receiver', []],
    ['activity', ['.MainActivity']],
    ['provider', ['.FileSystemFileProvider']],
  ] as const)('a release build has no telemetry or development %s', async (type, expectedNames) => {
    expect(mergeElementNames(await releaseManifests, type)).toEqual(expectedNames);
  });

  test('playback runs in a media foreground service', async () => {
    expect(await getApplication()).toMatchObject({
      service: [{ $: { 'android:foregroundServiceType': 'mediaPlayback' } }],
    });
  });

  test('the service receives onTaskRemoved, which stops the session', async () => {
    expect(await getApplication()).toMatchObject({
      service: [{ $: { 'android:stopWithTask': 'false' } }],
    });
  });

  test('backup is disabled', async () => {
    expect((await getApplication()).$['android:allowBackup']).toBe('false');
  });

  test.each(['cloud-backup', 'device-transfer'])('%s excludes every domain', async (section) => {
    const rulesResource = String((await getApplication()).$['android:dataExtractionRules']);
    const rules = await XML.readXMLAsync({
      path: join(androidRoot, `${rulesResource.replace('@', 'res/')}.xml`),
    });
    const domains = [
      'root',
      'file',
      'database',
      'sharedpref',
      'external',
      'device_root',
      'device_file',
      'device_database',
      'device_sharedpref',
    ];

    expect(rules).toHaveProperty(
      ['data-extraction-rules', section],
      [{ exclude: domains.map((domain) => ({ $: { domain, path: '.' } })) }],
    );
  });

  test('`npm run dev` links to the only URL scheme that the app handles', async () => {
    const schemes = AndroidConfig.Scheme.getSchemesFromManifest(await mainManifest);

    expect(schemes).toEqual([/--scheme (\S+)/.exec(packageJson.scripts.dev)?.[1]]);
  });

  test('the system Back action reaches BackHandler', async () => {
    expect((await getApplication()).$['android:enableOnBackInvokedCallback']).toBe('false');
  });

  test('phones stay in portrait', async () => {
    expect((await getActivity()).$['android:screenOrientation']).toBe('portrait');
  });
});

describe('Android resources', () => {
  const readResources = (name: string) =>
    AndroidConfig.Resources.readResourcesXMLAsync({
      path: join(androidRoot, `res/values/${name}.xml`),
    });

  test("the splash and the window have the app's background colour", async () => {
    expect(AndroidConfig.Colors.getColorsAsObject(await readResources('colors'))).toMatchObject({
      splashscreen_background: colors.background,
      activityBackground: colors.background,
    });
  });

  test.each(['AppTheme', 'Theme.App.SplashScreen'])('%s has dark system bars', async (name) => {
    expect(
      AndroidConfig.Styles.getStylesGroupAsObject(await readResources('styles'), { name }),
    ).toMatchObject({
      'android:windowLightStatusBar': 'false',
      'android:windowLightNavigationBar': 'false',
    });
  });

  test('night mode is set before React Native loads', async () => {
    const { contents } = await AndroidConfig.Paths.getMainApplicationAsync(projectRoot);

    expect(contents).toMatch(/super\.onCreate\(\).*MODE_NIGHT_YES.*loadReactNative\(this\)/s);
  });

  test('the notification icon is a drawable', () => {
    expect(readdirSync(join(androidRoot, 'res/drawable-xxxhdpi'))).toContain(
      'notification_icon.png',
    );
  });
});

describe('iOS', () => {
  const releasePlist = readInfoPlist(projectRoot, 'Release');
  const debugPlist = readInfoPlist(projectRoot, 'Debug');
  const privacyManifestPath = join(iosRoot, 'PrivacyInfo.xcprivacy');
  const readPrompts = (language: string) =>
    readFileSync(join(iosRoot, `Supporting/${language}.lproj/InfoPlist.strings`), 'utf8');

  test('audio is the only background mode', () => {
    expect(releasePlist.UIBackgroundModes).toEqual(['audio']);
  });

  test('a release build asks only for the microphone', () => {
    const promptKeys = Object.keys(releasePlist).filter((key) => key.endsWith('UsageDescription'));

    expect(promptKeys).toEqual(['NSMicrophoneUsageDescription']);
  });

  test('a release build has no development key or URL scheme', () => {
    expect(JSON.stringify(releasePlist)).not.toMatch(
      /Bonjour|Network|Transport|Metro|DEV_CLIENT|EXDev|exp\+/,
    );
  });

  test('a development build can reach Metro on the local network', () => {
    expect(debugPlist).toMatchObject({
      NSAppTransportSecurity: { NSAllowsLocalNetworking: true },
      NSBonjourServices: ['_expo._tcp'],
    });
  });

  test('a development build has every release setting', () => {
    expect(debugPlist).toMatchObject(releasePlist);
  });

  test('the interface is dark from launch', () => {
    expect(releasePlist).toMatchObject({
      UIUserInterfaceStyle: 'Dark',
      UIStatusBarStyle: 'UIStatusBarStyleLightContent',
    });
  });

  test('the English microphone prompt equals the fallback prompt', () => {
    const fallbackPrompt = String(releasePlist.NSMicrophoneUsageDescription);

    expect(readPrompts('en')).toBe(`NSMicrophoneUsageDescription = "${fallbackPrompt}";`);
  });

  test('the Polish microphone prompt is a well-formed string', () => {
    expect(readPrompts('pl')).toMatch(/^NSMicrophoneUsageDescription = "Aplikacja [^"]+";$/);
  });

  test('the app has no entitlement, so it cannot use iCloud or push notifications', () => {
    expect(readPlist(join(iosRoot, 'VoiceTunedMeditation.entitlements'))).toEqual({});
  });

  test('the privacy manifest declares no tracking and no collected data', () => {
    expect(readPlist(privacyManifestPath)).toMatchObject({
      NSPrivacyTracking: false,
      NSPrivacyTrackingDomains: [],
      NSPrivacyCollectedDataTypes: [],
    });
  });

  test('the privacy manifest declares the API categories that the libraries use', () => {
    const libraryDirectories = [
      'node_modules/react-native',
      ...listAutolinkedLibraries('ios').map(({ sourceDirectory }) => sourceDirectory),
    ];
    const libraryCategories = libraryDirectories.flatMap((directory) =>
      readdirSync(directory, { recursive: true, encoding: 'utf8' })
        .filter((path) => path.endsWith('.xcprivacy'))
        .flatMap((path) => readApiCategories(join(directory, path))),
    );

    expect(new Set(readApiCategories(privacyManifestPath))).toEqual(new Set(libraryCategories));
  });
});
