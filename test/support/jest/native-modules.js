/** Stand-ins for the native libraries that screens import directly, and for Metro. */
require('react-native-gesture-handler/jestSetup');

jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
);
jest.mock('react-native-reanimated', () => require('react-native-reanimated/mock'));
jest.mock('react-native-worklets', () => require('react-native-worklets/lib/module/mock'));

// flash-list's own jestSetup fails in 2.0.2. Without a measured size, a list renders no rows.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const listLayout = { x: 0, y: 0, width: 400, height: 4000 };
  return {
    ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
    measureParentSize: () => listLayout,
    measureFirstChildLayout: () => listLayout,
    measureItemLayout: () => ({ ...listLayout, height: 80 }),
  };
});

// `require.context` exists only in Metro. Like Metro's, this context loads a route on first use.
jest.mock('../../../apps/mobile/src/route-context', () => {
  const { readdirSync } = require('node:fs');
  const path = require('node:path');
  const directory = path.join(__dirname, '../../../apps/mobile/src/app');
  const keys = readdirSync(directory, { recursive: true })
    .filter((file) => file.endsWith('.tsx'))
    .map((file) => `./${file.replaceAll(path.sep, '/')}`);
  const loadRoute = (key) => require(path.join(directory, key));
  return { routeContext: Object.assign(loadRoute, { keys: () => keys }) };
});

// A build embeds the URL scheme from app.config.ts. Jest has no build.
jest.mock('expo-linking', () => ({
  ...jest.requireActual('expo-linking'),
  createURL: (path) => `dryinglog://${path}`,
}));
