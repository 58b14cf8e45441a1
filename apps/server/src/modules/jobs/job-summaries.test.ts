import { countPoints, evaluatePoints } from '@drying/domain/moisture-progress';
import fc from 'fast-check';
import { expect, it } from 'vitest';
import { registerCompany } from '../../../../../test/support/api-client';
import { createInsert, saveJob } from '../../../../../test/support/job-operations';
import { useTestServer } from '../../../../../test/support/use-test-server';
import { loadJobRecords } from './job-records';

const server = await useTestServer();
const admin = await registerCompany(server);

const timeArbitrary = fc.constantFrom(
  ...['05', '06', '07'].map((day) => `2020-10-${day}T15:00:00.000Z`),
);
const readingArbitrary = fc.record({
  pointIndex: fc.nat(1),
  visitIndex: fc.nat(2),
  correctedIndex: fc.option(fc.nat(7), { freq: 2 }),
  values: fc.record({
    value: fc.constantFrom(10, 30),
    taken_at: timeArbitrary,
    updated_at: timeArbitrary,
    voided: fc.constantFrom(false, false, false, true),
  }),
});

it('counts the dry points that the full history of visits and corrections gives', async () => {
  const property = fc.asyncProperty(
    fc.tuple(timeArbitrary, timeArbitrary),
    fc.array(readingArbitrary, { minLength: 4, maxLength: 12 }),
    async (visitTimes, readings) => {
      const job = await saveJob(admin);
      const visits = visitTimes.map((visited_at) => createInsert('visits', { ...job, visited_at }));
      const points = [1, 2].map(() => createInsert('moisture_points', { ...job, dry_goal: 14 }));
      const readingInserts = [];
      for (const { pointIndex, visitIndex, correctedIndex, values } of readings) {
        const corrected = readingInserts[correctedIndex]?.payload;
        readingInserts.push(
          createInsert('moisture_readings', {
            ...job,
            ...values,
            moisture_point_id: corrected?.moisture_point_id ?? points[pointIndex].payload.id,
            visit_id: visits[visitIndex]?.payload.id,
            supersedes_id: corrected?.id,
          }),
        );
      }

      await admin.save(...visits, ...points, ...readingInserts);

      const records = await loadJobRecords(server.context.database, admin.company.id, job.job_id);
      expect(records.job.dry_point_count).toBe(countPoints(evaluatePoints(records)).dryCount);
    },
  );
  await fc.assert(property, { seed: 1, numRuns: 30 });
});
