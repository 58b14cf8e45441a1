export { ErrorScreen as ErrorBoundary } from '../../navigation/error-screen';
export { SignedInLayout as default } from '../../navigation/signed-in-layout';

// Keeps the tabs under a screen that a link or a notification opens.
export const unstable_settings = { anchor: '(tabs)' };
