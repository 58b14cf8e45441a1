/** What every release's fixture holds besides the reference job. Changing it breaks older ones. */
export const FIXTURE_TIME = '2026-10-10T15:00:00.000Z';
export const FIXTURE_EMAIL = 'dana@example.com';
export const FIXTURE_PASSWORD = 'correct horse battery';

/** The open job that has the queued visit and the draft. */
export const OPEN_JOB_NAME = 'Oak Street sump failure';
export const QUEUED_READING = { point: 'affected', temp_f: 78.5, rh: 61 };
export const DRAFT_VALUES = {
  meter: 'Thermo-hygrometer 2',
  entries: { 'air:outside': { texts: { temp_f: '64', rh: '7' } } },
};

export const SERVER_DUMP_NAME = 'server.sql';
export const PHONE_DATABASE_NAME = 'phone.db';
