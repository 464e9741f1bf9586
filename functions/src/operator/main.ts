import { initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import type { Directory } from '../accounts/accounts';
import { runCommand } from './commands';

/** Signs in with Google's application default credentials. */
function connect(projectId: string): Directory {
  const app = initializeApp({ projectId });
  return { db: getFirestore(app), auth: getAuth(app) };
}

runCommand(process.argv.slice(2), connect).then(console.log, (error: unknown) => {
  console.error(error instanceof Error ? error.message : error);
  process.exitCode = 1;
});
