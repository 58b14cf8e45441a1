import { randomUUID } from 'node:crypto';
import { act, cleanupAsync, renderHookAsync, waitFor } from '@testing-library/react-native';
import {
  createChange,
  createVisitChanges,
  savePhoneJob,
} from '../../../../../test/support/phone-changes';
import { COMPANY_ID, createRow, USER_ID } from '../../../../../test/support/rows';
import { createTestPhone } from '../../../../../test/support/test-phone';
import { ServicesProvider } from '../../platform/services-context';
import { closeAuthManager, getAuthManager } from '../../session/auth-manager';
import { useAuth, useCompany } from '../../session/hooks';
import { SessionProvider } from '../../session/session-provider';
import { updateRow } from '../changes';
import { useDatabaseQuery } from './use-database-query';
import { useJobRecords } from './use-job-records';
import { useClosedJobs, useOpenJobs } from './use-jobs';
import { usePendingRowIds, useSyncStatus } from './use-sync-status';

const CLOSING_TIME = '2026-10-08T15:00:00.000Z';

let services;
let session;
let database;

/** Answers the sign-in, and is offline for everything else. */
async function answerOnlyLogin(url) {
  if (!url.endsWith('/auth/login')) throw new TypeError('Network request failed');
  const account = {
    token: 'token',
    user: createRow('users', { id: USER_ID, role: 'admin' }),
    company: createRow('companies', { id: COMPANY_ID }),
  };
  return { ok: true, status: 200, json: async () => account };
}

function Providers({ children }) {
  return (
    <ServicesProvider services={services}>
      <SessionProvider>{children}</SessionProvider>
    </ServicesProvider>
  );
}

function renderSessionHook(useValue, initialProps = undefined) {
  return renderHookAsync(useValue, { wrapper: Providers, initialProps });
}

async function saveChanges(changes) {
  await act(() => database.save(changes));
}

beforeEach(async () => {
  ({ services } = createTestPhone({ serverUrl: 'http://127.0.0.1', fetch: answerOnlyLogin }));
  const auth = getAuthManager(services);
  await auth.signIn({ email: 'dana@example.com', password: 'password' });
  ({ session } = auth.getState());
  ({ database } = session);
});

afterEach(async () => {
  await cleanupAsync();
  await closeAuthManager(services);
});

describe('session hooks', () => {
  it('show an edit of the company', async () => {
    const { result } = await renderSessionHook(useCompany);

    await saveChanges([updateRow('companies', COMPANY_ID, { name: 'Renamed' })]);

    expect(result.current.name).toBe('Renamed');
  });

  it('let a screen render once more after a sign-out', async () => {
    const { result } = await renderSessionHook(() => ({ auth: useAuth(), company: useCompany() }));

    await act(() => result.current.auth.signOut());

    expect(result.current).toMatchObject({
      auth: { status: 'signed_out' },
      company: { id: COMPANY_ID },
    });
  });
});

it('shows a visit in the open jobs and the pending state when its save resolves', async () => {
  const job = await savePhoneJob(database);
  const { result } = await renderSessionHook(() => ({
    openJobs: useOpenJobs(),
    status: useSyncStatus(),
    pendingRowIds: usePendingRowIds(job.job_id),
  }));
  const [visit, reading] = createVisitChanges(job);

  await saveChanges([visit, reading]);

  expect(result.current.openJobs).toMatchObject([{ pendingCount: 2, summary: { visitCount: 1 } }]);
  expect(result.current.status.pendingCount).toBe(2);
  expect(result.current.pendingRowIds).toContain(visit.id);
});

describe('useJobRecords', () => {
  it('is ready at the first render when another screen holds the job', async () => {
    const { job_id } = await savePhoneJob(database);
    const firstScreen = await renderSessionHook(() => useJobRecords(job_id));
    await waitFor(() => expect(firstScreen.result.current.status).toBe('ready'));
    const statuses = [];

    await renderSessionHook(() => statuses.push(useJobRecords(job_id).status));

    expect(statuses).toEqual(['ready']);
  });

  it('reports an unknown job as missing', async () => {
    const jobId = randomUUID();
    const { result } = await renderSessionHook(() => useJobRecords(jobId));

    await waitFor(() => expect(result.current).toEqual({ status: 'missing' }));
  });

  it('watches a job once it is closed', async () => {
    const { job_id } = await savePhoneJob(database);
    const watchJob = jest.spyOn(session.sync, 'watchJob');
    await renderSessionHook(() => useJobRecords(job_id));

    await saveChanges([updateRow('jobs', job_id, { completed_at: CLOSING_TIME })]);

    expect(watchJob.mock.calls).toEqual([[job_id]]);
  });
});

describe('useDatabaseQuery', () => {
  it("never returns one key's data for another", async () => {
    await database.save([], { localValues: { first: 1, second: 2 } });
    const seenStates = [];
    const { rerenderAsync } = await renderSessionHook((key) => {
      const state = useDatabaseQuery(['local_values'], () => database.getLocalValue(key), [key]);
      seenStates.push(`${key} ${state.data ?? state.status}`);
    }, 'first');

    await rerenderAsync('second');

    expect([...new Set(seenStates)]).toEqual([
      'first loading',
      'first 1',
      'second loading',
      'second 2',
    ]);
  });

  it('recovers from a failure on retry', async () => {
    const load = jest.fn().mockRejectedValueOnce(new Error('disk I/O error')).mockResolvedValue(7);
    const { result } = await renderSessionHook(() => useDatabaseQuery([], load, []));
    expect(result.current.status).toBe('failed');

    await act(async () => result.current.retry());

    expect(result.current).toEqual({ status: 'ready', data: 7 });
  });
});

it('pages the closed jobs by 50', async () => {
  await database.save(
    Array.from({ length: 60 }, () => createChange('jobs', { completed_at: CLOSING_TIME })),
  );
  const { result } = await renderSessionHook(() => useClosedJobs(''));
  await waitFor(() => expect(result.current.jobs).toHaveLength(50));

  await act(async () => result.current.loadMore());

  expect(result.current).toMatchObject({ status: 'ready', totalCount: 60, hasMore: false });
  expect(result.current.jobs).toHaveLength(60);
});
