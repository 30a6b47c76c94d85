import { useFonts } from 'expo-font';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { useAtomValue, useSetAtom } from 'jotai';
import { useEffect, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { appStatusAtom, launchAppAtom } from '../../state/appStatus';
import { FONT_FILES } from '../../ui/fonts';
import { colors } from '../../ui/tokens';
import { FailureScreen } from './FailureScreen';
import { RootStack } from './RootStack';
import { ThemeProviders } from './ThemeProviders';
import { ToastHost } from './ToastHost';

/** Keeps the splash screen up until the fonts and the stored state have loaded. */
export function RootLayout(): ReactElement {
  const [areFontsLoaded, fontError] = useFonts(FONT_FILES);
  const appStatus = useAtomValue(appStatusAtom);
  const launchApp = useSetAtom(launchAppAtom);
  const isLoading = appStatus === 'loading' || !(areFontsLoaded || fontError);

  useEffect(() => {
    if (!isLoading) hideSplashScreen();
  }, [isLoading]);

  return (
    <GestureHandlerRootView style={styles.root}>
      {!isLoading && (
        <ThemeProviders>
          {appStatus === 'ready' ? (
            <RootStack />
          ) : (
            <FailureScreen failure="loadFailed" onRetry={launchApp} />
          )}
          <ToastHost />
        </ThemeProviders>
      )}
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({ root: { flex: 1, backgroundColor: colors.background } });
