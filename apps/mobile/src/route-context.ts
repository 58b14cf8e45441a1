/// <reference types="expo/types/metro-require" />

/** Every route module. Metro resolves `require.context` when it bundles. */
export const routeContext = require.context('./app', true, /\.tsx$/);
