import { SECOND } from '@levelpitch/domain/time.js';
import { createTransport } from 'nodemailer';

const IDLE_TIMEOUT = 5 * SECOND;
const UNREACHABLE_CODES = ['ETIMEDOUT', 'EDNS'];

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
  let isUnreachable = false;
  let pendingCount = 0;

  async function send({ to, subject, text, headers }) {
    // Otherwise every job slot would wait for a server that does not respond.
    if (isUnreachable && pendingCount > 0)
      throw new Error('SMTP skipped: the server was unreachable');
    pendingCount += 1;
    try {
      await transport.sendMail({ to: { address: to }, subject, text, headers });
      isUnreachable = false;
    } catch (error) {
      isUnreachable = UNREACHABLE_CODES.includes(error.code);
      throwSmtpError(error);
    } finally {
      pendingCount -= 1;
    }
  }
  return { send, close: () => transport.close() };
}
