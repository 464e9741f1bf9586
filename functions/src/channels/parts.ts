export type ChannelParts = object;
