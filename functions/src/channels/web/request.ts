import { z } from 'zod';
import { idSchema, timeSchema } from '@schemas/document';
import { MAX_ATTACHMENTS, MAX_TEXT_LENGTH, REACTION_EMOJI } from '@schemas/message';
import { MAX_DETAIL_LENGTH } from '@schemas/web-chat';
import { HttpRefusal, parseJson } from '../../core/http';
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

const fileList = z.object({
  files: z
    .array(z.object({ name: z.string(), type: z.string(), size: z.int().min(0) }))
    .max(MAX_ATTACHMENTS)
    .default([]),
});

/**
 * A body is one line of JSON, followed by the bytes of the files that it lists. A browser sends
 * that across origins without asking first, and reading it costs a stranger's upload no parsing.
 */
export function readVisitorRequest(body: Buffer): VisitorRequest {
  const lineEnd = body.indexOf('\n');
  const json = lineEnd < 0 ? body : body.subarray(0, lineEnd + 1);
  if (json.length > MAX_JSON_BYTES) throw new HttpRefusal(413, 'The message is too long');

  let end = json.length;
  const files = parseJson(fileList, json).files.map(({ name, type, size }) => ({
    name: fileName(name, type),
    mimeType: type,
    bytes: body.subarray(end, (end += size)),
  }));
  if (end !== body.length) throw new HttpRefusal(400, 'The files are not of the listed sizes');
  return { ...parseJson(visitorRequest, json), files };
}
