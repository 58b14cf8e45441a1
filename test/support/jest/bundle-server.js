const { renameSync } = require('node:fs');
const path = require('node:path');
const { build } = require('esbuild');

const BUNDLE_PATH = path.join(__dirname, 'dist/server-child.mjs');

/** Jest's global setup. Each test file starts a server, and a bundle loads in a quarter of the time. */
module.exports = async function bundleServer() {
  // Another Jest run may be reading the bundle, so it is replaced in one step.
  const temporaryPath = `${BUNDLE_PATH}.${process.pid}`;
  await build({
    entryPoints: [path.join(__dirname, 'server-child.ts')],
    outfile: temporaryPath,
    bundle: true,
    platform: 'node',
    format: 'esm',
    // These load native code or files of their own.
    external: ['sharp', '@node-rs/argon2', 'graphile-worker', 'pg'],
    // Bundled CommonJS packages require Node's built-in modules.
    banner: {
      js: "import nodeModule from 'node:module'; const require = nodeModule.createRequire(import.meta.url);",
    },
  });
  renameSync(temporaryPath, BUNDLE_PATH);
};
