import { describe, expect, it, vi } from 'vitest';
import { createVisitChanges, savePhoneJob } from '../../../../test/support/phone-changes';
import {
  dumpRows,
  recordSyncRequests,
  setUpPhoneTests,
  syncPhones,
} from '../../../../test/support/phone-team';
import { PrefetchingSender } from './prefetch';

const { createAdminPhone, getServer, signInPhone } = setUpPhoneTests();

function createExchange(cursor: number) {
  return { batch: [], scopes: [{ scope: 'company', cursor }] };
}

describe('a prefetched request', () => {
  function createSender() {
    const events: string[] = [];
    const sender = new PrefetchingSender(async ({ scopes: [{ cursor }] }) => {
      events.push(`start ${cursor}`);
      await new Promise((resolve) => setTimeout(resolve));
      events.push(`end ${cursor}`);
      if (cursor < 0) throw new Error('request failed');
      return `response ${cursor}`;
    });
    return { sender, events };
  }

  it('answers an identical request', async () => {
    const { sender, events } = createSender();
    sender.prefetch(createExchange(1));

    expect(await sender.send(createExchange(1))).toBe('response 1');
    expect(events).toEqual(['start 1', 'end 1']);
  });

  it('ends before a different request starts', async () => {
    const { sender, events } = createSender();
    sender.prefetch(createExchange(1));

    expect(await sender.send(createExchange(2))).toBe('response 2');
    expect(events).toEqual(['start 1', 'end 1', 'start 2', 'end 2']);
  });

  it('passes its failure to an identical request', async () => {
    const { sender } = createSender();
    sender.prefetch(createExchange(-1));

    await expect(sender.send(createExchange(-1))).rejects.toThrow('request failed');
  });
});

describe('a sync of two batches', () => {
  async function createPhoneWithBacklog() {
    const { admin, phone } = await createAdminPhone();
    const job = await savePhoneJob(phone);
    await syncPhones(phone);
    for (let index = 0; index < 2; index++) await phone.save(createVisitChanges(job, 1_000));
    return { admin, phone };
  }

  it('uploads each batch once', async () => {
    const { phone } = await createPhoneWithBacklog();
    const requests = recordSyncRequests(phone);

    await syncPhones(phone);

    expect(requests.map(({ operations }) => operations.length)).toEqual([1_001, 1_001]);
  });

  it('loses nothing when storing the first response fails after the second batch has left', async () => {
    const { admin, phone } = await createPhoneWithBacklog();
    const requests = recordSyncRequests(phone);
    vi.spyOn(phone.database, 'write').mockRejectedValueOnce(new Error('disk is full'));
    expect(await phone.sync()).toBe(false);
    expect(requests).toHaveLength(2);

    await syncPhones(phone);

    const rows = await dumpRows(phone);
    expect(rows.readings).toHaveLength(2_000);
    expect(rows).toEqual(await dumpRows(await signInPhone(admin)));
  });
});

it("reports no changed reading when a sync returns the phone's own", async () => {
  const { phone } = await createAdminPhone();
  const changes = createVisitChanges(await savePhoneJob(phone));
  await phone.save(changes);
  // The server clamps a time that lies ahead of its own, which would change the row.
  getServer().clock.advance({ minutes: 1 });
  const changedTables = new Set();
  phone.database.addChangeListener(({ tables }) =>
    tables.forEach((table) => changedTables.add(table)),
  );

  await syncPhones(phone);

  expect(changedTables).toContain('sync_queue');
  expect(changedTables).not.toContain('readings');
});
