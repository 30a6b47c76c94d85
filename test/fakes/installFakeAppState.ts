import { AppState, type AppStateStatus } from 'react-native';

/** Replaces the preset's inert AppState mock. Returns a function that changes the state. */
export function installFakeAppState() {
  const listeners = new Set<(appState: AppStateStatus) => void>();
  AppState.currentState = 'active';
  AppState.addEventListener = (_type, listener) => {
    listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  };
  return (appState: AppStateStatus) => {
    AppState.currentState = appState;
    [...listeners].forEach((listener) => listener(appState));
  };
}
