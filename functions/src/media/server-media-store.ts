export type ServerMediaStore = object;
