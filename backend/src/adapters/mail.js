import { SECOND } from '@levelpitch/domain/time.js';
import { createTransport } from 'nodemailer';

const IDLE_TIMEOUT = 5 * SECOND;

/** The SMTP server's reply can quote the recipient or the message, so only its code is kept. */
function throwSmtpError({ command, response, responseCode, message }) {
  throw new Error(`SMTP ${command} failed: ${response ? `reply code ${responseCode}` : message}`);
}

/** Sends plain text only, so nothing that a user wrote can become markup. */
export function createMailer({ url, from, timeout }) {
  const transport = createTransport(
    {
      url,
      pool: true,
      idleTimeout: IDLE_TIMEOUT,
      // The job queue retries.
      maxRequeues: 0,
      dnsTimeout: timeout,
      connectionTimeout: timeout,
      greetingTimeout: timeout,
      socketTimeout: timeout,
    },
    { from },
  );
  return {
    send: ({ to, subject, text, headers }) =>
      transport.sendMail({ to: { address: to }, subject, text, headers }).catch(throwSmtpError),
    close: () => transport.close(),
  };
}
