import { deleteDoc, doc, serverTimestamp, setDoc } from 'firebase/firestore';
import type { Device } from '@schemas/device';
import { FORMAT_VERSION } from '@schemas/document';
import type { Backend } from './backend';
import { collectionOf } from './documents';

export function saveDevice(
  backend: Backend,
  { id, ...device }: Omit<Device, 'reportedAt'>,
): Promise<void> {
  const stored = { ...device, v: FORMAT_VERSION, reportedAt: serverTimestamp() };
  return setDoc(doc(collectionOf(backend, 'devices'), id), stored);
}

export function removeDevice(backend: Backend, id: string): Promise<void> {
  return deleteDoc(doc(collectionOf(backend, 'devices'), id));
}
