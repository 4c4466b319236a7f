export { RootLayout as default } from '../screens/shell/RootLayout';
export { RecoveryScreen as ErrorBoundary } from '../screens/shell/RecoveryScreen';

/** A screen that a link opens has the Zone list behind it. */
export const unstable_settings = { anchor: 'index' };
