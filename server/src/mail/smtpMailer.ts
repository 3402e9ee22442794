import nodemailer from 'nodemailer';
import type { Config } from '../config.js';
import type { Mailer } from './mailer.js';

export function createSmtpMailer({
  smtpUrl,
  mailFrom,
}: Pick<Config, 'smtpUrl' | 'mailFrom'>): Mailer {
  const transport = nodemailer.createTransport(smtpUrl);
  return {
    async send(message) {
      await transport.sendMail({ ...message, from: mailFrom });
    },
  };
}
