import { initializeApp } from 'firebase-admin/app';
import { createServer, type Server } from '../../functions/src/core/server';
import { devServerParts } from '../server-parts';
import { DEMO_PROJECT, HOST, type Ports } from './addresses';

let server: Server | undefined;

/** The functions' own view of the running stack, for seeds, stand-ins and tests. */
export function emulatorServer(ports: Ports): Server {
  process.env.FIRESTORE_EMULATOR_HOST = `${HOST}:${ports.firestore}`;
  process.env.FIREBASE_AUTH_EMULATOR_HOST = `${HOST}:${ports.auth}`;
  // Google's libraries would look for a cloud metadata server.
  process.env.METADATA_SERVER_DETECTION = 'none';
  const { projectId } = DEMO_PROJECT;
  return (server ??= createServer(initializeApp({ projectId }), devServerParts(ports)));
}
