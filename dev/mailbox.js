import { once } from 'node:events';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';

/** A real SMTP server on loopback that keeps what it is sent, in `messages`, oldest first. */
export async function startMailbox() {
  const messages = [];
  const smtp = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    greetingDelay: 0,
    onData(stream, { envelope }, done) {
      simpleParser(stream).then(({ subject, text, html, headerLines, date }) => {
        for (const { address } of envelope.rcptTo)
          messages.push({ to: address, subject, text, html, headerLines, date });
        done();
      }, done);
    },
  });
  // A sender that is killed in mid-message resets its connection, which would otherwise throw here.
  smtp.on('error', () => {});
  const socket = smtp.listen(0, '127.0.0.1');
  await once(socket, 'listening');

  return {
    url: `smtp://127.0.0.1:${socket.address().port}`,
    messages,
    close: () => new Promise((resolve) => smtp.close(resolve)),
  };
}
