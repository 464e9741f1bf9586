import { z } from 'zod';
import { timeSchema } from '@schemas/document';
import { HttpRefusal, parseJson } from '../../core/http';
import type { RemoteFile } from '../ingest';

const words = z.string().nullish();

/** What Offhook can show. Anything else, also a known kind in a new shape, is named instead. */
const knownAttachment = z.discriminatedUnion('type', [
  z.object({
    type: z.enum(['image', 'video', 'audio', 'file']),
    payload: z.object({ url: z.url({ protocol: /^https?$/ }) }),
    filename: words,
    size: z.number().min(0).nullish(),
  }),
  z.object({ type: z.literal('location'), latitude: z.number(), longitude: z.number() }),
  z.object({
    type: z.literal('contact'),
    payload: z.object({ vcf_info: z.string().regex(/^TEL/m) }),
  }),
  z.object({ type: z.literal('share'), payload: z.object({ url: z.string() }) }),
]);

const body = z.object({
  mid: z.string().min(1).max(300),
  text: words,
  attachments: z
    .array(z.looseObject({ type: z.string().min(1).max(60) }))
    .max(100)
    .nullish(),
});

const messageUpdate = z.object({
  timestamp: timeSchema.optional(),
  message: z.object({
    sender: z
      .object({
        user_id: z.string().regex(/^-?\d{1,19}$/),
        first_name: words,
        last_name: words,
        name: words,
        username: words,
        is_bot: z.boolean().nullish(),
      })
      .nullish(),
    recipient: z.object({ chat_type: words }).nullish(),
    timestamp: z.number().optional(),
    // A message that only forwards another has no body.
    body: body.nullish(),
    link: z.object({ type: z.string(), message: body }).nullish(),
  }),
});

interface Content {
  text: string;
  files: RemoteFile[];
  unsupported?: string;
}

interface MaxMessage extends Content {
  /** Equal for every delivery of this message. */
  id: string;
  mid: string | undefined;
  userId: string;
  name: string;
  writtenAt: number | undefined;
  parentMid: string | undefined;
  editedAt: number | null;
}

function contentOf(bodies: z.output<typeof body>[]): Content {
  const lines = bodies.map(({ text }) => text ?? '');
  const files: RemoteFile[] = [];
  let unsupported: string | undefined;

  for (const sent of bodies.flatMap(({ attachments }) => attachments ?? [])) {
    const item = knownAttachment.safeParse(sent).data;
    if (!item) {
      unsupported ??= sent.type;
    } else if (item.type === 'location') {
      lines.push(`📍 ${item.latitude}, ${item.longitude}`);
    } else if (item.type === 'contact') {
      const facts = item.payload.vcf_info.matchAll(/^(?:FN|TEL)[^:\n]*:(.*)/gm);
      lines.push([...facts].map(([, fact]) => fact).join(', '));
    } else if (item.type === 'share') {
      if (!lines.some((line) => line.includes(item.payload.url))) lines.push(item.payload.url);
    } else {
      const type = item.type === 'audio' ? 'file' : item.type;
      files.push({
        type,
        url: item.payload.url,
        name: item.filename ?? null,
        sizeBytes: item.size ?? 0,
      });
    }
  }
  const text = lines.filter(Boolean).join('\n\n');
  return { text, files, unsupported: unsupported ?? (text || files[0] ? undefined : 'unknown') };
}

/** A person's message to the bot, or null for an update that holds none. */
export function parseUpdate(raw: Buffer): MaxMessage | null {
  // Ids are 64-bit, which JSON.parse would round. Inside a text these quotes are escaped.
  const json = raw.toString().replace(/"user_id"\s*:\s*(-?\d+)/g, '"user_id":"$1"');
  const { update_type: type } = parseJson(z.object({ update_type: z.string() }), json);
  if (type !== 'message_created' && type !== 'message_edited') return null;

  const { message, timestamp } = parseJson(messageUpdate, json);
  const { sender, recipient, link } = message;
  const forwarded = link?.type === 'forward' ? link.message : null;
  const writtenAt = message.timestamp ?? timestamp;
  const mid = message.body?.mid;
  const id = mid ?? (forwarded && `${forwarded.mid} ${writtenAt}`);
  if (!id) throw new HttpRefusal(400, 'message.body is missing');
  // A reply goes to a person's own dialog, so talk in a group is not a customer's message.
  if (!sender || sender.is_bot || (recipient?.chat_type ?? 'dialog') !== 'dialog') return null;

  const fullName = [sender.first_name, sender.last_name].filter(Boolean).join(' ');
  return {
    ...contentOf([message.body, forwarded].filter((part) => !!part)),
    id,
    mid,
    writtenAt,
    userId: sender.user_id,
    name: fullName || sender.name || sender.username || '',
    parentMid: link?.type === 'reply' ? link.message.mid : undefined,
    editedAt: type === 'message_edited' ? (timestamp ?? Date.now()) : null,
  };
}
