/** Plain text, so that a user's text needs no escaping. nodemailer encodes the subject. */
import type { Row } from '@drying/protocol/tables';
import type { Email } from '../../adapters/mailer';

const FOOTER = 'To stop these emails, turn off “Email me alerts” in your account in the app.';

/** More alerts than this from one change, such as an inventory import, share one email. */
const MAX_SEPARATE_EMAIL_COUNT = 5;
const MAX_DIGEST_ALERT_COUNT = 50;

export interface EmailedAlert {
  alert: Pick<Row<'alert_events'>, 'title' | 'message'>;
  job: Pick<Row<'jobs'>, 'name' | 'address'> | undefined;
}

type EmailContent = Omit<Email, 'to'>;

function formatAlert({ alert, job }: EmailedAlert): string {
  return [alert.title, alert.message, job?.name, job?.address].filter(Boolean).join('\n');
}

function createSingleEmail(item: EmailedAlert): EmailContent {
  const subject = item.job ? `${item.alert.title} · ${item.job.name}` : item.alert.title;
  return { subject, text: `${formatAlert(item)}\n\n${FOOTER}` };
}

function createDigestEmail(items: EmailedAlert[]): EmailContent {
  const paragraphs = items.slice(0, MAX_DIGEST_ALERT_COUNT).map(formatAlert);
  const omittedCount = items.length - paragraphs.length;
  if (omittedCount > 0) paragraphs.push(`The app lists ${omittedCount} more.`);
  return { subject: `${items.length} new alerts`, text: [...paragraphs, FOOTER].join('\n\n') };
}

export function createAlertEmails(items: EmailedAlert[]): EmailContent[] {
  return items.length > MAX_SEPARATE_EMAIL_COUNT
    ? [createDigestEmail(items)]
    : items.map(createSingleEmail);
}
