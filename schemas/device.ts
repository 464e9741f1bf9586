import type { LineStatus } from './sip-account';

export const LANGUAGES = ['en', 'ru'] as const;
export type Language = (typeof LANGUAGES)[number];

/** `devices/{userId}_{installId}`: one signed-in phone. Written by its owner. */
export interface Device extends LineStatus {
  id: string;
  companyId: string;
  userId: string;
  pushToken: string | null;
  language: Language;
  reportedAt: number;
}

/** `preferences/{userId}`: the choices that the server must know. Written by their owner. */
export interface Preferences {
  id: string;
  companyId: string;
  muteUnattended: boolean;
}
