import { collection, one } from '../../core/documents';
import { sha256 } from '../../core/secrets';
import type { Server } from '../../core/server';
import { ingest, messageIdOf } from '../ingest';
import { findLink } from '../links';
import type { ChannelSettings } from '../settings';
import { parseUpdate } from './update';

export async function receiveUpdate(
  server: Server,
  { companyId }: ChannelSettings,
  raw: Buffer,
): Promise<void> {
  const update = parseUpdate(raw);
  if (!update) return;
  const { id, mid, userId, parentMid, isEdit, ...content } = update;
  const from = { companyId, channel: 'max', address: userId } as const;
  const keyOf = (...facts: string[]): string => sha256(facts.join('\n')).slice(0, 32);
  const key = keyOf(id);

  const messages = collection(server.db, 'messages');
  const original = isEdit ? one(await messages.doc(messageIdOf({ from, key })).get()) : null;
  if (!original) {
    const parent = await findLink(server.db, companyId, parentMid);
    await ingest(server, { ...content, from, key, providerId: mid, replyToId: parent?.id });
  } else if (content.text && content.text !== original.text) {
    // An agent may have acted on the first wording, so an edit arrives as news that quotes it.
    const { name, text } = content;
    await ingest(server, {
      from,
      name,
      text,
      files: [],
      key: keyOf(id, text),
      replyToId: original.id,
    });
  }
}
