import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { simpleParser, type ParsedMail } from 'mailparser';
import { SMTPServer, type SMTPServerOptions } from 'smtp-server';

/** Starts an SMTP server on the loopback interface that keeps what it receives. */
export async function startSmtpInbox(options: SMTPServerOptions = {}) {
  const emails: ParsedMail[] = [];
  const smtpServer = new SMTPServer({
    authOptional: true,
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    onData(stream, _session, callback) {
      simpleParser(stream).then((email) => {
        emails.push(email);
        callback();
      }, callback);
    },
    ...options,
  });
  await once(smtpServer.listen(0, '127.0.0.1'), 'listening');
  const { port } = smtpServer.server.address() as AddressInfo;

  return {
    emails,
    url: `smtp://127.0.0.1:${port}`,
    stop: () => new Promise<void>((resolve) => smtpServer.close(resolve)),
  };
}

export type SmtpInbox = Awaited<ReturnType<typeof startSmtpInbox>>;
