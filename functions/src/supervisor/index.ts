export const supervisorHandlers = {};
