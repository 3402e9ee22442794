import type { Mailer } from '../src/mail/mailer.js';

export function createConsoleMailer(): Mailer {
  return {
    send({ to, subject, text }) {
      console.log(`E-mail to ${to}: ${subject}\n${text}`);
      return Promise.resolve();
    },
  };
}
