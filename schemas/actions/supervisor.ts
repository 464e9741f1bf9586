export const supervisorActions = {};
