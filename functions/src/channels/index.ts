import type { Message } from '@schemas/message';
import type { Server } from '../core/server';
import type { ChannelParts } from './parts';

export const channelHandlers = {};
export const deliveryHandlers = { 'delivery.retry': async (): Promise<void> => {} };
export const releaseChannelParts = (): ChannelParts => ({});
export const createChannelEndpoints = (
  _server: Server,
): Record<'emailWebhook' | 'maxWebhook' | 'webChat', unknown> => ({
  emailWebhook: undefined,
  maxWebhook: undefined,
  webChat: undefined,
});
export async function afterClientMessage(_server: Server, _message: Message): Promise<void> {}
export async function sweepChannels(_server: Server): Promise<void> {}
