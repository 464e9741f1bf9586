import type { Server } from '../core/server';

export const accountHandlers = {};
export async function sweepAccounts(_server: Server): Promise<void> {}
