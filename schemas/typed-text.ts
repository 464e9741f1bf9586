import { z } from 'zod';

/** A field that may be left empty, which gives null. */
export function orBlank<Output>(
  schema: z.ZodType<Output, string>,
): z.ZodType<Output | null, string | null> {
  return z
    .string()
    .trim()
    .nullable()
    .transform((text) => text || null)
    .pipe(schema.nullable());
}

/** A person's or a company's name, on one line with single spaces. */
export const nameSchema = z
  .string()
  .normalize()
  .overwrite((name) => name.replace(/\s+/g, ' ').trim())
  .min(1, 'required')
  .max(100, 'too-long')
  .regex(/^[^\p{Cc}\p{Cs}\uFFFD]*$/u, 'hidden-characters');
