export const channelActions = {};
