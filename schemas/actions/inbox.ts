export const inboxActions = {};
