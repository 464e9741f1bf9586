import type { EmailSettings } from '@schemas/channel-settings';
import { ChannelError, connectionError } from '../channel-error';
import { trusting } from '../net/dial-http';
import type { Dialer } from '../net/dialer';
import { withAsciiDomain } from './ascii-domain';

const GREETING_MS = 15_000;
const SESSION_MS = 120_000;

type SmtpError = Error & { code?: string; responseCode?: number };
type Send = (to: string, mail: Buffer) => Promise<void>;

/** Without the server's answer nobody knows whether it took the mail, so the error stays plain. */
function sendError(error: SmtpError): Error {
  const { code, responseCode, message } = error;
  // nodemailer's own checks, before the mail leaves: the announced size limit and the envelope.
  if (!responseCode && code === 'EMESSAGE') return new ChannelError('too-large', message);
  if (!responseCode) return code === 'EENVELOPE' ? new ChannelError('refused', message) : error;
  if (responseCode < 500) return new ChannelError('unreachable', message);
  return new ChannelError(responseCode === 552 ? 'too-large' : 'refused', message);
}

function signInError(error: SmtpError): ChannelError {
  const isRefusal = error.code === 'EAUTH' && (error.responseCode ?? 500) >= 500;
  return isRefusal ? new ChannelError('credentials', error.message) : connectionError(error);
}

/**
 * Signs in to the company's mail server over verified TLS. The steps are taken one by one,
 * because only a failure of the last leaves a delivery in doubt.
 */
export async function withSmtp(
  dial: Dialer,
  { host, port, security, username, password, caCertificate, address }: EmailSettings,
  work?: (send: Send) => Promise<void>,
): Promise<void> {
  const { default: SMTPConnection } = await import('nodemailer/lib/smtp-connection');
  const socket = await dial({ host, port, encrypted: true });
  const deadline = setTimeout(() => socket.destroy(), SESSION_MS);
  const smtp = new SMTPConnection({
    connection: socket,
    host,
    port,
    secure: security === 'tls',
    requireTLS: true,
    tls: trusting(caCertificate),
    greetingTimeout: GREETING_MS,
  });

  let failure: Error | undefined;
  smtp.on('error', (error: Error) => (failure = error));
  const step = (
    classify: (error: SmtpError) => Error,
    run: (done: (error?: Error | null) => void) => void,
  ): Promise<void> =>
    new Promise((resolve, reject) => {
      if (failure) throw connectionError(failure);
      const done = (error?: Error | null): void => (error ? reject(classify(error)) : resolve());
      smtp.once('error', done);
      run(done);
    });

  try {
    await step(connectionError, (done) => smtp.connect(done));
    await step(signInError, (done) => smtp.login({ user: username, pass: password }, done));
    await work?.((to, mail) => {
      const envelope = {
        from: withAsciiDomain(address),
        to: withAsciiDomain(to),
        size: mail.length,
      };
      return step(sendError, (done) => smtp.send(envelope, mail, done));
    });
  } finally {
    clearTimeout(deadline);
    smtp.close();
  }
}
