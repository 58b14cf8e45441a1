import { describe, expect, it } from 'vitest';
import {
  createChange,
  createVisitChanges,
  savePhoneJob,
} from '../../../../test/support/phone-changes';
import { dumpRows, setUpPhoneTests, syncPhones } from '../../../../test/support/phone-team';
import { deleteRow, updateRow } from '../database/changes';
import { discardSyncIssue, listSyncIssues, moveSyncIssue, retrySyncIssue } from './sync-issues';

const { createTeam, createAdminPhone, signInPhone } = setUpPhoneTests();

/** Both phones hold two jobs, and the first has a moisture point. */
async function createSharedJobs() {
  const team = await createTeam();
  const job = await savePhoneJob(team.adminPhone);
  const otherJob = await savePhoneJob(team.adminPhone, { name: 'Other job' });
  const point = createChange('moisture_points', job);
  await team.adminPhone.save([point]);
  await syncPhones(team.adminPhone, team.techPhone);
  return { ...team, job, otherJob, pointId: point.id };
}

/** The technician saves a visit offline while the admin deletes its job. */
async function createVisitOnDeletedJob() {
  const team = await createSharedJobs();
  const { adminPhone, techPhone, job, pointId } = team;
  const [visit, reading] = createVisitChanges(job);
  const values = { ...job, visit_id: visit.id, moisture_point_id: pointId };
  await techPhone.save([visit, reading, createChange('moisture_readings', values)]);
  await adminPhone.save([deleteRow('jobs', job.job_id)]);
  await syncPhones(adminPhone);
  return team;
}

describe('a rejected save', () => {
  it('blocks no other', async () => {
    const { admin, techPhone, otherJob } = await createVisitOnDeletedJob();
    await techPhone.save(createVisitChanges(otherJob));

    await syncPhones(techPhone);

    expect((await admin.pull(otherJob.job_id)).readings).toHaveLength(1);
    expect(techPhone.database.store.getSyncStatus()).toMatchObject({
      pendingCount: 0,
      issueCount: 1,
    });
  });

  it('keeps its values and its cause through a restart', async () => {
    const { techPhone } = await createVisitOnDeletedJob();
    await syncPhones(techPhone);

    await techPhone.restart();

    expect(await listSyncIssues(techPhone.database)).toMatchObject([
      {
        jobName: 'Miller residence',
        error: { code: 'job_deleted' },
        canMove: true,
        operations: [{ table: 'visits' }, { payload: { rh: 50 } }, { payload: { value: 30 } }],
      },
    ]);
  });

  it("returns its rows to the server's version", async () => {
    const { tech, adminPhone, techPhone, job } = await createSharedJobs();
    await adminPhone.save(createVisitChanges(job));
    await syncPhones(adminPhone);
    await techPhone.save([
      updateRow('jobs', job.job_id, { name: 'Renamed' }),
      deleteRow('chambers', job.chamber_id),
    ]);

    await syncPhones(techPhone);

    expect(await listSyncIssues(techPhone.database)).toMatchObject([
      { error: { code: 'has_readings' } },
    ]);
    expect(await dumpRows(techPhone)).toEqual(await dumpRows(await signInPhone(tech)));
  });

  it('is deleted when discarded', async () => {
    const { techPhone } = await createVisitOnDeletedJob();
    await syncPhones(techPhone);
    const [issue] = await listSyncIssues(techPhone.database);

    await discardSyncIssue(techPhone.session, issue.id);

    expect(techPhone.database.store.getSyncStatus()).toMatchObject({
      pendingCount: 0,
      issueCount: 0,
    });
  });

  it('is retried with its dependents', async () => {
    const { admin, phone } = await createAdminPhone();
    const job = await savePhoneJob(phone, { name: 'Refused' });
    await phone.save(createVisitChanges(job));
    phone.fetch = async (input, init) =>
      init.body.includes('Refused') ? new Response(null, { status: 413 }) : fetch(input, init);
    await syncPhones(phone);
    phone.fetch = fetch;
    const issues = await listSyncIssues(phone.database);
    expect(issues).toHaveLength(2);

    await retrySyncIssue(phone.session, issues[0].id);
    expect(phone.database.store.getOpenJobs()).toMatchObject([{ summary: { visitCount: 1 } }]);
    await syncPhones(phone);

    expect((await admin.pull(job.job_id)).readings).toHaveLength(1);
  });
});

describe('a deleted job', () => {
  it('leaves no rows on a phone', async () => {
    const { tech, techPhone } = await createVisitOnDeletedJob();

    await syncPhones(techPhone);

    expect(await dumpRows(techPhone)).toEqual(await dumpRows(await signInPhone(tech)));
  });

  it('comes back when the server refuses the deletion', async () => {
    const { adminPhone, techPhone, job } = await createSharedJobs();
    await adminPhone.save(createVisitChanges(job));
    await syncPhones(adminPhone);
    await techPhone.save([deleteRow('jobs', job.job_id)]);

    await syncPhones(techPhone);

    expect(await techPhone.database.loadJobRecords(job.job_id)).toMatchObject({
      chambers: [{ id: job.chamber_id }],
      readings: [{ rh: 50 }],
    });
  });
});

describe('moving an issue', () => {
  async function moveLastIssue({ adminPhone, techPhone, otherJob }) {
    await syncPhones(techPhone);
    const issues = await listSyncIssues(techPhone.database);
    await moveSyncIssue(techPhone.session, issues.at(-1).id, otherJob.job_id);
    await syncPhones(techPhone, adminPhone);
    return adminPhone.database.loadJobRecords(otherJob.job_id);
  }

  it("uses the target's chamber of the same name and copies the missing point", async () => {
    const team = await createVisitOnDeletedJob();

    const records = await moveLastIssue(team);

    const { chamber_id } = team.otherJob;
    expect(records).toMatchObject({
      chambers: [{ id: chamber_id }],
      readings: [{ chamber_id, visit_id: records.visits[0].id }],
      moisture_points: [{ chamber_id, label: 'North wall' }],
      moisture_readings: [{ moisture_point_id: records.moisture_points[0].id, value: 30 }],
    });
    expect(await listSyncIssues(team.techPhone.database)).toEqual([]);
  });

  it('takes along the rejected chamber that its readings need', async () => {
    const team = await createSharedJobs();
    const { job_id } = team.job;
    const chamber = createChange('chambers', { job_id, name: 'Attic' });
    await team.techPhone.save([chamber]);
    await team.techPhone.save(createVisitChanges({ job_id, chamber_id: chamber.id }));
    await team.adminPhone.save([deleteRow('jobs', job_id)]);
    await syncPhones(team.adminPhone);

    expect(await moveLastIssue(team)).toMatchObject({
      chambers: [{ name: 'Main floor' }, { name: 'Attic' }],
      readings: [{ chamber_id: chamber.id }],
    });
  });

  it('works for a visit that was saved after the deletion arrived', async () => {
    const team = await createSharedJobs();
    await team.adminPhone.save([deleteRow('jobs', team.job.job_id)]);
    await syncPhones(team.adminPhone, team.techPhone);
    await team.techPhone.save(createVisitChanges(team.job));

    expect((await moveLastIssue(team)).readings).toMatchObject([
      { chamber_id: team.otherJob.chamber_id },
    ]);
  });
});
