import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createRequire } from 'node:module';
import { setTimeout as delay } from 'node:timers/promises';

const EXPO_CLI_PATH = createRequire(__filename).resolve('expo/bin/cli');
const POLL_INTERVAL_MS = 200;

export interface Metro {
  url: string;
  /** Resolves when Metro's process has ended, for any reason. */
  exited: Promise<unknown>;
  stop(): Promise<void>;
}

export interface MetroOptions {
  port: number;
  /** "production" bundles without hot reloading and development warnings. */
  mode: 'development' | 'production';
  /** The preview's default server address. */
  serverUrl?: string;
}

async function isResponding(url: string): Promise<boolean> {
  return fetch(url).then(
    (response) => response.ok,
    () => false,
  );
}

/** Starts Metro for the browser preview, and resolves once it accepts requests. */
export async function startMetro({ port, mode, serverUrl }: MetroOptions): Promise<Metro> {
  const modeFlags = mode === 'production' ? ['--no-dev'] : [];
  const child = spawn(
    process.execPath,
    [EXPO_CLI_PATH, 'start', '--port', String(port), ...modeFlags],
    {
      cwd: __dirname,
      stdio: ['ignore', mode === 'development' ? 'inherit' : 'ignore', 'inherit'],
      env: {
        ...process.env,
        NODE_ENV: mode,
        EXPO_PUBLIC_SERVER_URL: serverUrl,
        EXPO_OFFLINE: '1',
        EXPO_NO_TELEMETRY: '1',
        EXPO_UNSTABLE_HEADLESS: '1',
        EXPO_NO_TYPESCRIPT_SETUP: '1',
      },
    },
  );
  const exited = once(child, 'exit');
  process.once('exit', () => child.kill());

  const url = `http://localhost:${port}`;
  while (!(await isResponding(`${url}/status`))) {
    if (child.exitCode !== null) throw new Error(`Metro exited with code ${child.exitCode}`);
    await delay(POLL_INTERVAL_MS);
  }
  return {
    url,
    exited,
    async stop() {
      child.kill();
      await exited;
    },
  };
}
