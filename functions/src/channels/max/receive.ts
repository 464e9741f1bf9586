import { collection, one } from '../../core/documents';
import { sha256 } from '../../core/secrets';
import type { Server } from '../../core/server';
import { ingest, messageIdOf } from '../ingest';
import { channelLinks, findLink } from '../links';
import type { ChannelSettings } from '../settings';
import { parseUpdate } from './update';

export async function receiveUpdate(
  server: Server,
  { companyId }: ChannelSettings,
  raw: Buffer,
): Promise<void> {
  const update = parseUpdate(raw);
  if (!update) return;
  const { id, mid, userId, parentMid, editedAt, ...content } = update;
  const from = { companyId, channel: 'max', address: userId } as const;
  const keyOf = (...facts: string[]): string => sha256(facts.join('\n')).slice(0, 32);
  const key = keyOf(id);

  const messages = collection(server.db, 'messages');
  const original = editedAt ? one(await messages.doc(messageIdOf({ from, key })).get()) : null;
  if (!editedAt || !original) {
    const parent = await findLink(server.db, companyId, parentMid);
    await ingest(server, { ...content, from, key, providerId: mid, replyToId: parent?.id });
    return;
  }

  const { name, text } = content;
  const link = channelLinks(server.db).doc(original.id);
  const latest = one(await link.get())?.edit ?? { text: original.text, editedAt: 0 };
  if (!text || text === latest.text || editedAt < latest.editedAt) return;
  // An agent may have acted on the first wording, so an edit arrives as news that quotes it.
  const news = { from, name, text, files: [], replyToId: original.id };
  await ingest(server, { ...news, key: keyOf(id, String(editedAt), text) });
  await link.update({ edit: { text, editedAt } });
}
