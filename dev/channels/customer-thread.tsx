import { useEffect, useState, type ReactElement } from 'react';
import type { Ports } from '../stack/addresses';
import { outsideCustomer, type Customer, type OutsideFile, type OutsideMessage } from './outside';

const POLL_MS = 1000;

function readFile(file: File): Promise<OutsideFile> {
  return new Promise((resolve, reject) => {
    const reader = new FileReader();
    reader.onerror = () => reject(reader.error);
    reader.onload = () =>
      resolve({
        name: file.name,
        mimeType: file.type,
        base64: String(reader.result).split(',')[1] ?? '',
      });
    reader.readAsDataURL(file);
  });
}

type CustomerThreadProps = Customer & { ports: Ports; name: string; isShown: boolean };

/** One customer's side of a MAX chat or a mail thread. */
export function CustomerThread({
  ports,
  name,
  isShown,
  companyId,
  channel,
  address,
}: CustomerThreadProps): ReactElement {
  const [messages, setMessages] = useState<OutsideMessage[]>([]);
  const [replyTo, setReplyTo] = useState<OutsideMessage | null>(null);
  const [status, setStatus] = useState('');
  const isMail = channel === 'email';

  useEffect(() => {
    if (!isShown) return;
    const customer = outsideCustomer(ports, { companyId, channel, address });
    const refresh = (): void =>
      void customer.read().then(setMessages, () => setStatus('The stand-in does not answer.'));
    const timer = setInterval(refresh, POLL_MS);
    refresh();
    return () => clearInterval(timer);
  }, [isShown, ports, companyId, channel, address]);

  async function send(form: HTMLFormElement): Promise<void> {
    const field = (id: string): HTMLInputElement | null => form.querySelector(`[name=${id}]`);
    const text = field('text')!.value.trim();
    const files = await Promise.all([...field('files')!.files!].map(readFile));
    if (!text && files.length === 0) return;
    setStatus('Sending…');
    const subject = replyTo?.subject ?? field('subject')?.value;
    const customer = outsideCustomer(ports, { companyId, channel, address });
    await customer.write({ name, text, files, subject, replyToId: replyTo?.id });
    form.reset();
    setReplyTo(null);
    setStatus('');
    setMessages(await customer.read());
  }

  return (
    <div className="customer-thread" hidden={!isShown}>
      <div className="customer-log" role="log" tabIndex={0}>
        {messages.toReversed().map((message) => (
          <div key={message.id} className="customer-message" data-own={message.fromCustomer}>
            {message.subject && <strong>{message.subject}</strong>}
            {!isMail && message.replyToId && (
              <q>{messages.find(({ id }) => id === message.replyToId)?.text}</q>
            )}
            {message.text}
            {message.files.map((file, index) => (
              <a
                key={index}
                download={file.name}
                href={`data:${file.mimeType};base64,${file.base64}`}
              >
                {file.name}
              </a>
            ))}
            {!message.fromCustomer && (
              <button onClick={() => setReplyTo(replyTo?.id === message.id ? null : message)}>
                {replyTo?.id === message.id ? 'Cancel reply' : 'Reply'}
              </button>
            )}
          </div>
        ))}
        <small>
          You are {name}
          {isMail ? `, ${address}` : ', writing to the company’s bot'}
        </small>
      </div>
      <form
        onSubmit={(event) => {
          event.preventDefault();
          send(event.currentTarget).catch((error: Error) => setStatus(error.message));
        }}
      >
        {isMail && !replyTo && <input name="subject" aria-label="Subject" placeholder="Subject" />}
        <input
          name="text"
          aria-label="Text"
          autoComplete="off"
          placeholder={replyTo ? 'Your reply' : 'Message'}
        />
        <input name="files" aria-label="Files" type="file" multiple />
        <button>Send</button>
        {status && <small role="status">{status}</small>}
      </form>
    </div>
  );
}
