import type { ChannelParts } from '../../functions/src/channels/parts';
import type { Ports } from '../stack/addresses';

export const devChannelParts = (_ports: Ports): ChannelParts => ({});
