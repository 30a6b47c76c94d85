import {
  AndroidConfig,
  CodeGenerator,
  type ConfigPlugin,
  withAndroidStyles,
  withMainApplication,
  withPlugins,
} from 'expo/config-plugins';

const APP_COMPAT_DELEGATE = 'androidx.appcompat.app.AppCompatDelegate';

/** The theme that expo-splash-screen writes. It follows the system's light or dark setting. */
const SPLASH_THEME = { name: 'Theme.App.SplashScreen' };

/** Setting these to false gives light icons on bars without a scrim. */
const LIGHT_BAR_ATTRIBUTES = [
  'android:windowLightStatusBar',
  'android:windowLightNavigationBar',
  'android:enforceNavigationBarContrast',
];

/**
 * React Native selects the navigation bar's colour from the night mode when the activity is
 * created, before expo-system-ui applies userInterfaceStyle. Setting the mode in the application
 * prevents a white bar on a phone that uses the light system theme.
 */
const withNightModeAtLaunch: ConfigPlugin = (config) =>
  withMainApplication(config, (modConfig) => {
    modConfig.modResults.contents = CodeGenerator.mergeContents({
      src: modConfig.modResults.contents,
      newSrc: `    ${APP_COMPAT_DELEGATE}.setDefaultNightMode(${APP_COMPAT_DELEGATE}.MODE_NIGHT_YES)`,
      tag: 'night-mode',
      anchor: /super\.onCreate\(\)/,
      offset: 1,
      comment: '//',
    }).contents;
    return modConfig;
  });

const withDarkBarStyles: ConfigPlugin = (config) =>
  withAndroidStyles(config, (modConfig) => {
    for (const parent of [AndroidConfig.Styles.getAppThemeGroup(), SPLASH_THEME]) {
      for (const name of LIGHT_BAR_ATTRIBUTES) {
        modConfig.modResults = AndroidConfig.Styles.assignStylesValue(modConfig.modResults, {
          add: true,
          parent,
          name,
          value: 'false',
        });
      }
    }
    return modConfig;
  });

/** List it before expo-splash-screen: mods run in reverse order, and that one replaces its theme. */
const withDarkSystemBars: ConfigPlugin = (config) =>
  withPlugins(config, [withNightModeAtLaunch, withDarkBarStyles]);

export default withDarkSystemBars;
