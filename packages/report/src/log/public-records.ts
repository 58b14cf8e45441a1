import type { JobRecords } from '@drying/protocol/tables';

/** What anyone with the link may see. No section can print what is removed here. */
export function redactForPublic(records: JobRecords): JobRecords {
  const { company, job, users, photos } = records;
  return {
    ...records,
    company: { ...company, phone: '', email: '', address: '', invite_code: null },
    job: { ...job, customer_name: '', customer_phone: '', adjuster_name: '' },
    users: users.map((user) => ({ ...user, email: '' })),
    photos: job.share_includes_photos ? photos : [],
    signatures: [],
  };
}
