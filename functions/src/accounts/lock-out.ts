import { setTimeout } from 'node:timers/promises';
import type { Firestore } from 'firebase-admin/firestore';
import { all, collection, one } from '../core/documents';

/** Longer than any function may run. */
const LONGEST_REQUEST_MS = 10 * 60_000;

/** Whether every request that was under way at that time has ended. */
export function hasOutlivedRequests(at: number): boolean {
  return Date.now() - at > LONGEST_REQUEST_MS;
}

/** A `validSince` that voids every sign-in so far. A token tells its time in whole seconds. */
export function nextSecond(): number {
  return Math.floor(Date.now() / 1000) + 1;
}

/** Holds an answer back until a new sign-in would count. */
export async function untilValid(validSince: number): Promise<void> {
  while (Date.now() < validSince * 1000) await setTimeout(validSince * 1000 - Date.now());
}

/** A phone that is locked out cannot revoke its own push token, and pushes carry message text. */
export async function dropLockedOutDevices(db: Firestore, userId: string): Promise<void> {
  const devices = collection(db, 'devices');
  const reported = all(await devices.where('userId', '==', userId).get());
  const user = one(await collection(db, 'users').doc(userId).get());
  for (const { id, reportedAt } of reported) {
    if (!user?.active || reportedAt < user.validSince * 1000) await devices.doc(id).delete();
  }
}
