/**
 * `npm run faults:mutate` removes one safeguard at a time from a copy of the source, and requires
 * that the simulation notices.
 */
import { cp, mkdir, mkdtemp, readdir, readFile, rm, symlink, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { runSeeds } from './simulation/run-seeds';

const ROOT_DIRECTORY = path.join(__dirname, '../..');
const COPIED_PATHS = [
  'apps',
  'packages',
  'test',
  'package.json',
  'tsconfig.json',
  'node_modules/@drying',
];
const SEED_COUNT = 20;

interface Mutation {
  name: string;
  /** The kind of violation that must appear. */
  expectedKind: string;
  edits: { file: string; original: string; replacement: string }[];
}

const MUTATIONS: Mutation[] = [
  {
    name: 'no cursor lock',
    expectedKind: 'divergence',
    edits: [
      {
        file: 'apps/server/src/database/company-transaction.ts',
        original: '.forNoKeyUpdate()',
        replacement: '',
      },
    ],
  },
  {
    name: 'no idempotency',
    expectedKind: 'rejected_after_applied',
    edits: [
      {
        file: 'apps/server/src/modules/sync/push.ts',
        original: 'if (seenIds.has(envelope.id)) continue;',
        replacement: '',
      },
      {
        file: 'apps/server/src/modules/sync/sync-repository.ts',
        original: 'unnest(${operationIds}::uuid[])',
        replacement: '$& ON CONFLICT DO NOTHING',
      },
    ],
  },
  {
    name: 'no last-write-wins',
    expectedKind: 'lost_write',
    edits: [
      {
        file: 'apps/server/src/database/field-versions.ts',
        original: "return version >= (versions[field] ?? '');",
        replacement: 'return true;',
      },
    ],
  },
];

/** The workspace links are relative, so in the copy they resolve to the copied sources. */
async function copySourceTree(): Promise<string> {
  const directory = await mkdtemp(path.join(tmpdir(), 'drying-mutant-'));
  await mkdir(path.join(directory, 'node_modules'));
  for (const name of COPIED_PATHS) {
    await cp(path.join(ROOT_DIRECTORY, name), path.join(directory, name), {
      recursive: true,
      verbatimSymlinks: true,
    });
  }
  for (const name of await readdir(path.join(ROOT_DIRECTORY, 'node_modules'))) {
    if (name === '@drying') continue;
    await symlink(
      path.join(ROOT_DIRECTORY, 'node_modules', name),
      path.join(directory, 'node_modules', name),
    );
  }
  return directory;
}

async function applyEdits(directory: string, { edits }: Mutation): Promise<void> {
  for (const { file, original, replacement } of edits) {
    const source = await readFile(path.join(directory, file), 'utf8');
    if (!source.includes(original)) throw new Error(`${file} must contain ${original}`);
    await writeFile(path.join(directory, file), source.replace(original, replacement));
  }
}

async function runMutations(): Promise<void> {
  for (const mutation of MUTATIONS) {
    const rootDirectory = await copySourceTree();
    try {
      await applyEdits(rootDirectory, mutation);
      const results = await runSeeds({
        rootDirectory,
        firstSeed: 1,
        seedCount: SEED_COUNT,
        workerCount: 2,
      });
      const { name, expectedKind } = mutation;
      const failedCount = results.filter(({ violations }) =>
        violations.some(({ kind }) => kind === expectedKind),
      ).length;
      console.log(`${name}: ${failedCount} of ${SEED_COUNT} seeds report ${expectedKind}`);
      if (failedCount === 0) process.exitCode = 1;
    } finally {
      await rm(rootDirectory, { recursive: true });
    }
  }
}

void runMutations();
