import { registerRootComponent } from 'expo';
import { ExpoRoot } from 'expo-router';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { Provider } from 'jotai';
import type { ReactElement } from 'react';

import type { Services } from './services/Services';
import { createAppStore } from './state/createAppStore';

/** Starts the app on `services`. Each entry point calls it once. */
export function registerApp(services: Services): void {
  const store = createAppStore(services);
  const routes = require.context('./app', true, /\.tsx$/);

  function AppRoot(): ReactElement {
    return (
      <Provider store={store}>
        <ExpoRoot context={routes} />
      </Provider>
    );
  }

  void preventAutoHideAsync();
  registerRootComponent(AppRoot);
}
