// Checks what can be checked of a release build without Xcode or the Android SDK.
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { checkBundles } from './check-bundles';
import { checkPermissions } from './check-permissions';
import { APP_DIRECTORY } from './run-expo';

async function checkPhoneBuild(): Promise<void> {
  const projectDirectory = mkdtempSync(path.join(tmpdir(), 'drying-prebuild-'));
  try {
    await checkPermissions(projectDirectory);
  } finally {
    rmSync(projectDirectory, { recursive: true });
  }
  checkBundles(path.join(APP_DIRECTORY, 'dist'));
}

void checkPhoneBuild();
