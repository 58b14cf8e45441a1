// Bundles the workspace sources and echarts. Other registry packages stay in node_modules.
import { build } from 'esbuild';

// Unbundled, echarts reads `process.env.NODE_ENV` in its inner loops, which is slow in Node.
const BUNDLED_PACKAGE_PATTERN = /^(@drying|echarts|zrender|tslib)(\/|$)/;

const externalizeRegistryPackages = {
  name: 'externalize-registry-packages',
  setup(builder) {
    builder.onResolve({ filter: /^[^./]/ }, ({ path, kind }) =>
      kind === 'entry-point' || BUNDLED_PACKAGE_PATTERN.test(path)
        ? undefined
        : { path, external: true },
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
  define: { 'process.env.NODE_ENV': '"production"' },
  plugins: [externalizeRegistryPackages],
  logLevel: 'info',
});
