import { z } from 'zod';
import { idSchema, timeSchema } from '@schemas/document';
import { MAX_ATTACHMENTS, MAX_TEXT_LENGTH, REACTION_EMOJI } from '@schemas/message';
import { MAX_DETAIL_LENGTH } from '@schemas/web-chat';
import { HttpRefusal, parseJson, type PublicRequest } from '../../core/http';
import { fileName, type FileContent } from '../files/file-content';

export const MAX_JSON_BYTES = 100_000;

const token = z.string().max(200);
const detail = z.string().max(MAX_DETAIL_LENGTH);

const visitorRequest = z.discriminatedUnion('do', [
  z.object({ do: z.literal('start') }),
  z.object({ do: z.literal('history'), token, beforeId: idSchema.nullable() }),
  z.object({ do: z.literal('poll'), token, since: timeSchema }),
  z.object({
    do: z.literal('send'),
    token,
    key: z.string().regex(/^[0-9a-f]{32}$/),
    text: z.string().trim().max(MAX_TEXT_LENGTH),
    name: detail,
    email: detail,
    replyToId: idSchema.nullable(),
  }),
  z.object({
    do: z.literal('react'),
    token,
    messageId: idSchema,
    emoji: z.enum(REACTION_EMOJI),
    on: z.boolean(),
  }),
  z.object({ do: z.literal('link'), token, messageId: idSchema, fileId: idSchema }),
]);

export type VisitorRequest = z.output<typeof visitorRequest> & { files: FileContent[] };

async function readForm(body: Buffer, type: string): Promise<[json: string, files: FileContent[]]> {
  const { Response } = await import('undici');
  const form = await new Response(body, { headers: { 'content-type': type } })
    .formData()
    .catch(() => {
      throw new HttpRefusal(400, 'The form cannot be read');
    });
  const parts = form.getAll('file').filter((part) => typeof part !== 'string');
  if (parts.length > MAX_ATTACHMENTS) throw new HttpRefusal(413, 'Too many files');
  const files = parts.map(async (part) => ({
    name: fileName(part.name, part.type),
    mimeType: part.type,
    bytes: Buffer.from(await part.arrayBuffer()),
  }));
  return [String(form.get('request')), await Promise.all(files)];
}

/** Plain text or a form, because a browser sends either across origins without asking first. */
export async function readVisitorRequest({ body, header }: PublicRequest): Promise<VisitorRequest> {
  const type = header('content-type') ?? '';
  const [json, files] = type.startsWith('multipart/') ? await readForm(body, type) : [body, []];
  if (json.length > MAX_JSON_BYTES) throw new HttpRefusal(413, 'The message is too long');
  return { ...parseJson(visitorRequest, json), files };
}
