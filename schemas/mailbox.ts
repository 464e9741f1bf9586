import { z } from 'zod';

/** One mailbox, with nothing that could start another or a new header. */
export const mailboxSchema = z
  .string()
  .trim()
  .toLowerCase()
  .max(254)
  .regex(/^[^\s\p{C}@<>()[\],;:"\\]+@[\p{L}\p{N}._-]+$/u);
