import {
  FieldValue,
  type Firestore,
  type Transaction,
  type WriteBatch,
} from 'firebase-admin/firestore';
import type { AuditEntry, AuditEvent } from '@schemas/audit';
import { FORMAT_VERSION as v } from '@schemas/document';
import { collectionOf, type Collection } from '../core/documents';

/** An administrator, or with no id the platform's operator. */
export interface Actor {
  id: string | null;
  companyId: string;
}

export const auditLog = (db: Firestore): Collection<AuditEntry> => collectionOf(db, 'auditLog');

/** Logs a change in the write that makes it, so that neither exists without the other. */
export function audit(
  db: Firestore,
  write: Transaction | WriteBatch,
  { id: actorId, companyId }: Actor,
  event: AuditEvent,
  details: Partial<Pick<AuditEntry, 'id' | 'subjectId' | 'fields'>> = {},
): void {
  const { id = auditLog(db).doc().id, subjectId = null, fields = [] } = details;
  const at = FieldValue.serverTimestamp();
  const entry = { v, companyId, actorId, event, subjectId, fields, at } as const;
  (write as WriteBatch).set(auditLog(db).doc(id), entry);
}

/** The names of the fields whose value is new. A missing field counts as null. */
export function changedFields<Fields extends object>(
  before: Partial<NoInfer<Fields>>,
  after: Fields,
): string[] {
  const fields = Object.keys(after) as (keyof Fields & string)[];
  return fields.filter((field) => after[field] !== (before[field] ?? null));
}
