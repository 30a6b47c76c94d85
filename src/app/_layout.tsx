export { RenderErrorScreen as ErrorBoundary } from '../features/shell/RenderErrorScreen';
export { RootLayout as default } from '../features/shell/RootLayout';

/** Puts the tabs beneath any screen that a link opens directly. */
export const unstable_settings = { anchor: '(tabs)' };
