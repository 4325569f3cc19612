import { createTransport } from 'nodemailer';

/** Sends plain text only, so nothing that a user wrote can become markup. */
export function createMailer({ url, from }) {
  const transport = createTransport(url, { from });
  return {
    send: ({ to, subject, text, headers }) =>
      transport.sendMail({ to: { address: to }, subject, text, headers }),
  };
}
