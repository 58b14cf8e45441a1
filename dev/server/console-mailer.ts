import type { Mailer } from '@drying/server/adapters/mailer';

/** Prints each email in place of sending it. */
export const consoleMailer: Mailer = {
  async send({ to, subject, text }) {
    console.log(`\nEmail to ${to}: ${subject}\n${text.trim().replace(/^/gm, '  ')}`);
  },
};
