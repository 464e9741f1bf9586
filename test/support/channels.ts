import { randomBytes, randomUUID } from 'node:crypto';
import { FieldValue } from 'firebase-admin/firestore';
import { outsideCustomer } from '../../dev/channels/outside';
import { seedChannels } from '../../dev/channels/seed';
import { channelWebhooks } from '../../dev/channels/webhooks';
import { functionsUrl, urlOf } from '../../dev/stack/addresses';
import { all } from '../../functions/src/core/documents';
import { conversationIdOf } from '../../functions/src/inbox';
import { fileKey } from '../../functions/src/media/file-key';
import { newCompany, testServer } from './company';
import { testPorts } from './stack';

export const textFile = (name: string, text: string, mimeType = 'text/plain') => ({
  name,
  mimeType,
  base64: Buffer.from(text).toString('base64'),
});

export function rawMail(headers: Record<string, string>, body = 'Hello') {
  const usual = {
    From: 'Lena <lena@post.example>',
    'Message-ID': `<${randomUUID()}@post.example>`,
  };
  const lines = Object.entries({ ...usual, ...headers }).map((header) => header.join(': '));
  return Buffer.from([...lines, '', body].join('\r\n'));
}

export function maxUpdate(userId: number, body: object, rest = {}, type = 'message_created') {
  const message = {
    sender: { user_id: userId, first_name: 'Kirill', is_bot: false },
    recipient: { chat_id: userId + 1, chat_type: 'dialog' },
    timestamp: Date.now(),
    body: { mid: `mid.${randomUUID()}`, ...body },
    ...rest,
  };
  return Buffer.from(JSON.stringify({ update_type: type, timestamp: Date.now(), message }));
}

/** A company whose channels lead to the stand-ins, with ways to play both of their ends. */
export async function channelCompany() {
  const company = await newCompany({
    anna: { displayName: 'Anna Orlova', extension: '101' },
    boris: { displayName: 'Boris Lanin', extension: '102' },
  });
  const { id: companyId } = company;
  const ports = testPorts();
  const { db, media } = testServer();
  const webhooks = channelWebhooks(ports, companyId);
  await seedChannels(ports, company);

  const documents = async (name: string): Promise<any[]> =>
    all(await db.collection(name).where('companyId', '==', companyId).get());

  async function askChat(body: object, origin = urlOf(ports.site)) {
    const url = `${functionsUrl(ports)}/webChat?company=${companyId}`;
    const response = await fetch(url, {
      method: 'POST',
      headers: { origin },
      body: JSON.stringify(body),
    });
    return { status: response.status, ...(await response.json()) };
  }

  return {
    ...company,
    documents,
    askChat,
    webhooks,
    messages: async () => (await documents('messages')).sort((a, b) => a.sentAt - b.sentAt),

    async post(
      channel: 'email' | 'max',
      body: Buffer | string,
      headers = webhooks[channel].headers,
    ) {
      const response = await fetch(webhooks[channel].url, { method: 'POST', headers, body });
      await response.text();
      return response.status;
    },

    customer(
      channel: 'email' | 'max',
      address = channel === 'max' ? '5550142' : 'lena@post.example',
    ) {
      const identity = { companyId, channel, address };
      return { ...outsideCustomer(ports, identity), conversationId: conversationIdOf(identity) };
    },

    async visitor() {
      const { token } = await askChat({ do: 'start' });
      const ask = (name: string, input: object) => askChat({ do: name, token, ...input });
      const blank = { name: '', email: '', replyToId: null };
      return {
        token,
        ask,
        conversationId: conversationIdOf({
          companyId,
          channel: 'web',
          address: token.split('.')[0],
        }),
        send: (input: object) =>
          ask('send', { key: randomBytes(16).toString('hex'), ...blank, ...input }),
      };
    },

    /** Writes what Anna's phone would, after uploading the files. */
    async reply(conversationId: string, { files = [], ...fields }: Record<string, any>) {
      const authorId = company.employees.anna.id;
      const author = {
        companyId,
        conversationId,
        kind: 'client',
        authorType: 'employee',
        authorId,
      } as const;
      const attachments = [];
      for (const { name, mimeType, base64 } of files) {
        const id = randomUUID();
        const bytes = Buffer.from(base64, 'base64');
        const type = /^(image|video)/.exec(mimeType)?.[0] ?? 'file';
        attachments.push({
          id,
          name,
          type,
          sizeBytes: bytes.length,
          url: await media.put(fileKey(author, id), bytes),
        });
      }
      const blank = { v: 1, text: '', subject: null, replyToId: null, quote: null, reactions: [] };
      const sentAt = FieldValue.serverTimestamp();
      return (
        await db.collection('messages').add({ ...blank, ...author, attachments, sentAt, ...fields })
      ).id;
    },
  };
}
