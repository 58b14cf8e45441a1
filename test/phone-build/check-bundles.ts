import assert from 'node:assert/strict';
import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';
import { APP_DIRECTORY, runExpo } from './run-expo';

const PLATFORMS = ['ios', 'android'];
export const MAX_BUNDLE_BYTE_COUNT = 8_000_000;

/** Source maps name each file from the repository root. */
const ENTRY_SOURCE = '/apps/mobile/index.tsx';
const NON_PRODUCTION_SOURCE_PATTERN = /^\/(dev|test|bench|apps\/server)\/|\.test\.tsx?$/;

function readJson(filePath: string) {
  return JSON.parse(readFileSync(filePath, 'utf8'));
}

export function formatMegabytes(byteCount: number): string {
  return `${(byteCount / 1_000_000).toFixed(2)} MB`;
}

function checkBundle(platform: string, bundlePath: string): void {
  const sources: string[] = readJson(`${bundlePath}.map`).sources;
  const byteCount = statSync(bundlePath).size;
  console.log(
    `${platform} bundle: ${formatMegabytes(byteCount)} of Hermes bytecode (limit ${formatMegabytes(MAX_BUNDLE_BYTE_COUNT)}), ${sources.length} modules`,
  );

  // If the form of the paths changed, the pattern below would match nothing and prove nothing.
  assert.ok(sources.includes(ENTRY_SOURCE), `The ${platform} source map lacks ${ENTRY_SOURCE}`);
  assert.deepEqual(
    sources.filter((source) => NON_PRODUCTION_SOURCE_PATTERN.test(source)),
    [],
  );
  assert.ok(byteCount <= MAX_BUNDLE_BYTE_COUNT, `The ${platform} bundle exceeds its size limit`);
}

export function exportBundles(outputDirectory: string): { platform: string; bundlePath: string }[] {
  runExpo(APP_DIRECTORY, [
    'export',
    ...PLATFORMS.flatMap((platform) => ['--platform', platform]),
    '--source-maps',
    '--output-dir',
    outputDirectory,
  ]);
  const { fileMetadata } = readJson(path.join(outputDirectory, 'metadata.json'));
  return PLATFORMS.map((platform) => ({
    platform,
    bundlePath: path.join(outputDirectory, fileMetadata[platform].bundle),
  }));
}

export function checkBundles(outputDirectory: string): void {
  for (const { platform, bundlePath } of exportBundles(outputDirectory))
    checkBundle(platform, bundlePath);
}
