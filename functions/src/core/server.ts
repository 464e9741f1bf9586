import type { App } from 'firebase-admin/app';
import { getAuth, type Auth } from 'firebase-admin/auth';
import { getFirestore, type Firestore } from 'firebase-admin/firestore';
import type { ChannelParts } from '../channels/parts';
import type { ServerMediaStore } from '../media/server-media-store';
import type { PushSender } from '../push/push-sender';

/** What an entry hands to the functions. */
export interface ServerParts extends ChannelParts {
  push: PushSender | null;
  media: ServerMediaStore | null;
}

export interface Server extends ServerParts {
  db: Firestore;
  auth: Auth;
}

export function createServer(app: App, parts: ServerParts): Server {
  return { ...parts, db: getFirestore(app), auth: getAuth(app) };
}
