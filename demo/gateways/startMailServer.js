import { buffer } from 'node:stream/consumers';
import { callbackify } from 'node:util';
import PostalMime from 'postal-mime';
import { SMTPServer } from 'smtp-server';
import { faultFor, listenOnLoopback, retain } from './loopback.js';

async function readMail(stream, { envelope }) {
  const raw = await buffer(stream);
  const { subject, text, html, messageId, headers, attachments } = await PostalMime.parse(raw);
  const to = envelope.rcptTo.map(({ address }) => address);
  const files = attachments.map(({ filename, content }) => ({ filename, text: Buffer.from(content).toString() }));
  return { from: envelope.mailFrom.address, to, subject, text, html, messageId, headers, files, raw: String(raw) };
}

/**
 * A stand-in for SMTP_URL. `mails` are the {from, to: [address], subject, text, html, messageId, headers, files, raw}
 * that it took. `declines(address)` makes it answer that there is no such mailbox.
 */
export function startMailServer({ port, keep = Infinity, fault } = {}) {
  const gateway = { fault, mails: [] };

  async function take(stream, session, sockets) {
    const mail = await readMail(stream, session);
    const outcome = await faultFor(mail, gateway);
    if (outcome === 'down') throw Object.assign(new Error('The mail server is down.'), { responseCode: 451 });
    retain(gateway.mails, mail, keep);
    if (outcome === 'drop') [...sockets].find((socket) => socket.remotePort === session.remotePort)?.destroy();
  }

  function newServer(sockets) {
    const smtp = new SMTPServer({
      disabledCommands: ['AUTH', 'STARTTLS'],
      disableReverseLookup: true,
      onRcptTo: ({ address }, _, answer) =>
        answer(gateway.declines?.(address) ? Object.assign(new Error('No such mailbox'), { responseCode: 550 }) : null),
      onData: callbackify((stream, session) => take(stream, session, sockets)),
    });
    // A sender that hangs up mid-mail is reported here, and is the sender's to retry.
    smtp.on('error', (error) => (gateway.lastError = error));
    return smtp.server;
  }

  return listenOnLoopback(gateway, { scheme: 'smtp', port, newServer });
}
