import type { Row } from '@drying/protocol/tables';
import type { Email } from '../../adapters/mailer';

const FOOTER = 'To stop these emails, turn off alert emails in the app, under Company.';

/** Plain text, so that a user's text needs no escaping. nodemailer encodes the subject. */
export function createAlertEmail(
  recipient: string,
  alert: Pick<Row<'alert_events'>, 'title' | 'message'>,
  job: Pick<Row<'jobs'>, 'name' | 'address'> | undefined,
): Email {
  const jobLines = job ? [job.name, job.address].filter(Boolean).join('\n') : '';
  return {
    to: recipient,
    subject: job ? `${alert.title} · ${job.name}` : alert.title,
    text: [`${alert.title}\n${alert.message}`, jobLines, FOOTER].filter(Boolean).join('\n\n'),
  };
}
