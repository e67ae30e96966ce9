import { once } from 'node:events';
import { buffer } from 'node:stream/consumers';

import PostalMime from 'postal-mime';
import { SMTPServer } from 'smtp-server';
import { expect, it, onTestFinished } from 'vitest';

import { renderSignInEmail } from '../views/sign-in-email';
import { createSmtpMailer } from './smtp-mailer';

const PASSWORD = 'p@ss/word';
const LINK = `https://api.caplamp.example/auth/link?language=es&token=${'a'.repeat(64)}`;

const message = await renderSignInEmail({
  email: 'ana@caplamp.test',
  language: 'es',
  code: '012345',
  link: LINK,
});

/** Sends `message` to a loopback SMTP server, and returns what that server received. */
async function deliverMessage(password) {
  let receivedMail;
  const smtpServer = new SMTPServer({
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    onAuth(auth, _session, callback) {
      callback(auth.password === PASSWORD ? null : new Error('Wrong password'), {
        user: auth.username,
      });
    },
    async onData(stream, _session, callback) {
      receivedMail = await PostalMime.parse(await buffer(stream));
      callback();
    },
  });
  const listener = smtpServer.listen(0, '127.0.0.1');
  await once(listener, 'listening');
  onTestFinished(() => new Promise((resolve) => smtpServer.close(resolve)));

  const smtpUrl = `smtp://caplamp:${encodeURIComponent(password)}@127.0.0.1:${listener.address().port}`;
  await createSmtpMailer(smtpUrl, 'Caplamp <no-reply@caplamp.test>').send(message);
  return receivedMail;
}

it('delivers the sign-in e-mail with its accents, code and link intact', async () => {
  expect(await deliverMessage(PASSWORD)).toMatchObject({
    from: { name: 'Caplamp', address: 'no-reply@caplamp.test' },
    to: [{ address: 'ana@caplamp.test' }],
    subject: '012345 es tu código para entrar a Caplamp',
    text: expect.stringContaining(LINK),
    html: expect.stringContaining('012345'),
  });
});

it('rejects when the server refuses the credentials', async () => {
  await expect(deliverMessage('wrong')).rejects.toMatchObject({ code: 'EAUTH' });
});
