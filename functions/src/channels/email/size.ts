import type { EmailSettings } from '@schemas/channel-settings';

/** Base64 writes 57 bytes as a line of 78. */
const BYTES_PER_ENCODED_BYTE = 57 / 78;
const ROOM_FOR_TEXT = 100_000;

export function maxMailBytes({ maxMegabytes }: EmailSettings): number {
  return maxMegabytes * 1_000_000;
}

/** The most that a reply's files may weigh for the mail server to take it. */
export function maxReplyBytes(settings: EmailSettings): number {
  return Math.floor((maxMailBytes(settings) - ROOM_FOR_TEXT) * BYTES_PER_ENCODED_BYTE);
}
