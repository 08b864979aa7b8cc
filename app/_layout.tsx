export { CrashScreen as ErrorBoundary } from '../src/frame/CrashScreen';
export { RootLayout as default } from '../src/frame/RootLayout';

// A screen opened by its URL still has the tabs under it.
export const unstable_settings = { anchor: '(tabs)' };
