import type { ErrorBoundaryProps } from 'expo-router';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { useEffect, type ReactElement } from 'react';

import { FailureScreen } from './FailureScreen';
import { ThemeProviders } from './ThemeProviders';

/** The router renders this instead of RootLayout after an error, so it brings its own providers. */
export function RenderErrorScreen({ retry }: ErrorBoundaryProps): ReactElement {
  useEffect(() => hideSplashScreen(), []);
  return (
    <ThemeProviders>
      <FailureScreen failure="renderFailed" onRetry={retry} />
    </ThemeProviders>
  );
}
