import nodemailer from 'nodemailer';
import type { Config } from '../config.js';
import type { Mailer } from './mailer.js';

// nodemailer's defaults run to minutes, and the app abandons a request after 15 s.
const SMTP_TIMEOUTS_MS = {
  dnsTimeout: 5_000,
  connectionTimeout: 5_000,
  greetingTimeout: 8_000,
  socketTimeout: 10_000,
};

export function createSmtpMailer({
  smtpUrl,
  mailFrom,
}: Pick<Config, 'smtpUrl' | 'mailFrom'>): Mailer {
  const transport = nodemailer.createTransport({ ...SMTP_TIMEOUTS_MS, url: smtpUrl });
  return {
    async send(message) {
      await transport.sendMail({ ...message, from: mailFrom });
    },
  };
}
