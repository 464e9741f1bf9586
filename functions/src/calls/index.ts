import type { Server } from '../core/server';

export const callHandlers = {};
export const createPbxWebhook = (_server: Server): unknown => undefined;
