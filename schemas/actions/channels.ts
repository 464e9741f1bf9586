import { z } from 'zod';
import {
  emailSettingsSchema,
  maxSettingsSchema,
  webSettingsSchema,
  type EmailSettings,
} from '../channel-settings';
import { CHANNELS, type Channel } from '../conversation';
import { takes } from './action';

/** Why a channel did not work. The detail is the other side's own words. */
export interface ChannelProblem {
  kind:
    | 'not-configured'
    | 'unreachable'
    | 'not-public'
    | 'certificate'
    | 'encryption'
    | 'credentials'
    | 'refused'
    | 'too-large'
    | 'blocked'
    | 'bounced'
    | 'unconfirmed'
    | 'file-not-stored'
    | 'script-missing';
  detail: string;
}

export interface ChannelHealth {
  lastMessageAt: number | null;
  lastProblem: (ChannelProblem & { at: number }) | null;
}

/** A company's channels as its administrator sees them: without secrets. */
export interface ChannelOverview {
  web: { origins: string[] } | null;
  max: { botName: string } | null;
  email: Omit<EmailSettings, 'password'> | null;
  webChatUrl: string;
  emailWebhook: { url: string; hasSecret: boolean };
  storesFiles: boolean;
  health: Record<Channel, ChannelHealth>;
}

const nothing = z.strictObject({});
const oneChannel = z.strictObject({ channel: z.enum(CHANNELS) });

export const channelActions = {
  'channels.overview': takes(nothing).returns<ChannelOverview>(),
  'channels.saveWeb': takes(webSettingsSchema).returns(),
  /** Saves nothing unless MAX knows the token. */
  'channels.saveMax': takes(maxSettingsSchema).returns<ChannelProblem | null>(),
  'channels.saveEmail': takes(emailSettingsSchema).returns(),
  /** The secret is shown this once, and the one before it stops working. */
  'channels.newEmailSecret': takes(nothing).returns<string>(),
  'channels.test': takes(oneChannel).returns<ChannelProblem | null>(),
  'channels.disconnect': takes(oneChannel).returns(),
};
