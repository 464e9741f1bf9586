import { setTimeout as pause } from 'node:timers/promises';
import { lookup } from 'mime-types';
import { z } from 'zod';
import type { Attachment } from '@schemas/message';
import { ChannelError } from '../channel-error';
import type { Sender } from '../delivery/reply';
import type { ChannelParts } from '../parts';
import { botApi, dialMax, type BotApi } from './api';
import { splitText } from './split-text';

const LONGEST_BOT_TEXT = 4000;
/** MAX takes two messages a second in one chat. */
const GAP_MS = 520;

const slot = z.object({ url: z.string(), token: z.string().nullish() });
const uploaded = z.union([
  z.object({ photos: z.record(z.string(), z.unknown()) }),
  z.object({ token: z.string() }),
]);
const sent = z.object({ message: z.object({ body: z.object({ mid: z.string() }) }) });

async function upload(
  parts: ChannelParts,
  api: BotApi,
  { type, name }: Attachment,
  bytes: Buffer,
): Promise<object> {
  const { FormData } = await import('undici');
  const body = new FormData();
  body.set('data', new Blob([new Uint8Array(bytes)], { type: lookup(name) || '' }), name);
  const { url, token } = await api('POST /uploads', slot, { query: { type } });
  const answer = await dialMax(parts, { url, method: 'POST', body });
  return { type, payload: token ? { token } : uploaded.parse(JSON.parse(answer.body.toString())) };
}

export const sendToMax: Sender = (
  server,
  { message, link, parentLink, settings, readFile },
  lease,
) => {
  // A file must be its message's only attachment. The first goes with the end of the text.
  const texts = splitText(message.text, LONGEST_BOT_TEXT);
  const caption = message.attachments.length > 0 ? texts.pop() : undefined;
  const parts: { text?: string; file?: Attachment; attachment?: object }[] = [
    ...texts.map((text) => ({ text })),
    ...message.attachments.map((file, index) => ({
      file,
      text: index === 0 ? caption : undefined,
    })),
  ];
  const parentMid = parentLink?.providerIds[0];
  let next = link.partsSent ?? 0;

  return async () => {
    if (!settings.max) throw new ChannelError('not-configured');
    if (parts.length === 0) throw new ChannelError('refused', 'The message is blank');
    const api = botApi(server, settings.max.token);

    for (; next < parts.length; next++) {
      const part = parts[next]!;
      // Kept between tries: MAX may still be processing it, and a new upload would start again.
      if (part.file)
        part.attachment ??= await upload(server, api, part.file, await readFile(part.file));
      const body = {
        text: part.text,
        attachments: part.attachment && [part.attachment],
        link: next === 0 && parentMid ? { type: 'reply', mid: parentMid } : undefined,
      };
      await pause(Math.max(0, lease.lastSentAt + GAP_MS - Date.now()));
      await lease.handOver(async () => {
        const answer = await api('POST /messages', sent, {
          query: { user_id: link.address },
          body,
        });
        return answer.message.body.mid;
      });
    }
  };
};
