export const callActions = {};
