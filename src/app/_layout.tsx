export { RootLayout as default } from '../screens/common/RootLayout';
export { RecoveryScreen as ErrorBoundary } from '../screens/common/RecoveryScreen';

/** A screen that a link opens has the Zone list behind it. */
export const unstable_settings = { anchor: 'index' };
