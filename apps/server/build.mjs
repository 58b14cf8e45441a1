// Bundles the workspace sources. Packages from the registry stay in node_modules.
import { build } from 'esbuild';

const externalizeRegistryPackages = {
  name: 'externalize-registry-packages',
  setup(builder) {
    builder.onResolve({ filter: /^[^./]/ }, ({ path, kind }) =>
      kind === 'entry-point' || path.startsWith('@drying/') ? undefined : { path, external: true },
    );
  },
};

await build({
  absWorkingDir: import.meta.dirname,
  entryPoints: ['./src/main.ts', './src/operator.ts'],
  outdir: 'dist',
  bundle: true,
  platform: 'node',
  target: 'node20',
  format: 'esm',
  sourcemap: true,
  plugins: [externalizeRegistryPackages],
  logLevel: 'info',
});
