export const ChannelsPage = (): null => null;
