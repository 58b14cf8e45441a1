import { describe, expect, it } from 'vitest';
import { createRow } from '../../../test/support/rows';
import {
  getChamberSeverity,
  getCurrentDayNumber,
  getDayNumber,
  getJobStatus,
  getPlannedDayCount,
} from './job-status';

const job = createRow('jobs', { start_date: '2026-10-05', target_date: '2026-10-08' });
const closedJob = { ...job, completed_at: '2026-10-09T13:30:00.000Z' };
const END_OF_TARGET_DATE = '2026-10-09T04:59:59.999Z';
const AFTER_TARGET_DATE = '2026-10-09T05:00:00.000Z';

describe('getJobStatus', () => {
  it('is setup without a visit, even after the target date', () => {
    expect(getJobStatus(job, false, AFTER_TARGET_DATE)).toBe('setup');
  });

  it("is active until the target date ends in the job's zone", () => {
    expect(getJobStatus(job, true, END_OF_TARGET_DATE)).toBe('active');
  });

  it('is overdue once the target date has ended', () => {
    expect(getJobStatus(job, true, AFTER_TARGET_DATE)).toBe('overdue');
  });

  it('is active again with a later target date', () => {
    expect(getJobStatus({ ...job, target_date: '2026-10-10' }, true, AFTER_TARGET_DATE)).toBe(
      'active',
    );
  });

  it('is completed once closed, even without a visit', () => {
    expect(getJobStatus(closedJob, false, AFTER_TARGET_DATE)).toBe('completed');
  });
});

describe('day counts', () => {
  it('counts the evening of the start date as day 1 when UTC is a day ahead', () => {
    expect(getDayNumber(job, '2026-10-06T03:00:00.000Z')).toBe(1);
  });

  it('stops counting when the job is closed', () => {
    expect(getCurrentDayNumber(closedJob, '2026-12-01T00:00:00.000Z')).toBe(5);
  });

  it('plans both the start date and the target date', () => {
    expect(getPlannedDayCount(job)).toBe(4);
  });
});

describe('getChamberSeverity', () => {
  it("overrides the job's class and category separately", () => {
    expect(getChamberSeverity(job, { loss_class: 4, category: null })).toEqual({
      loss_class: 4,
      category: 1,
    });
  });
});
