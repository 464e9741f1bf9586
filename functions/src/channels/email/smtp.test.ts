import { once } from 'node:events';
import { SMTPServer } from 'smtp-server';
import { expect, onTestFinished, test, vi } from 'vitest';
import { newCertificate } from '../../../../dev/channels/certificate';
import { loopbackDialer } from '../../../../dev/channels/parts';
import { withSmtp } from './smtp';

async function mailServer(security, options) {
  const certificate = await newCertificate();
  const onAuth = vi.fn((_auth, _session, done) => done(null, { user: 'help' }));
  const onData = vi.fn((stream, _session, done) => stream.on('end', done).resume());
  const smtp = new SMTPServer({
    ...certificate,
    ...options,
    disableReverseLookup: true,
    onAuth,
    onData,
  });
  const server = smtp.on('error', () => {}).listen(0, '127.0.0.1');
  await once(server, 'listening');
  onTestFinished(() => void server.close());
  const settings = {
    address: 'help@мебель.example',
    host: '127.0.0.1',
    port: server.address().port,
    security,
    username: 'help',
    password: 'secret',
    caCertificate: certificate.cert,
  };
  const post = (text) =>
    withSmtp(loopbackDialer, settings, (send) => send('lena@почта.example', Buffer.from(text)));
  return { post, onAuth, onData };
}

test('mail goes over TLS from the first byte, unless it is past the size that the server announces', async () => {
  const { post, onData } = await mailServer('tls', { secure: true, size: 100 });
  await post('Hello');
  await expect(post('x'.repeat(101))).rejects.toMatchObject({ kind: 'too-large' });
  expect(onData).toHaveBeenCalledOnce();
});

test('a server without STARTTLS never sees the password', async () => {
  const { post, onAuth } = await mailServer('starttls', {
    disabledCommands: ['STARTTLS'],
    allowInsecureAuth: true,
  });
  await expect(post('Hello')).rejects.toThrow(/STARTTLS/);
  expect(onAuth).not.toHaveBeenCalled();
});

test('Cyrillic domains reach a server in ASCII, which is all that many understand', async () => {
  const commands = [];
  const log = (_entry, ...words) => commands.push(words.join(' '));
  const logger = { debug: log, info: log, error: log };
  const { post } = await mailServer('tls', { secure: true, hideSMTPUTF8: true, logger });
  await post('Hello');
  expect(commands.join('\n')).toMatch(/MAIL FROM:<help@xn--.*RCPT TO:<lena@xn--/s);
});
