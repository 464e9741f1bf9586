export type AuditEvent =
  | `company.${'created' | 'suspended' | 'resumed'}`
  | `admin.${'created' | 'removed' | 'passwordReset' | 'passwordChanged'}`
  | `employee.${'created' | 'imported' | 'changed' | 'passwordReset'}`
  | `employee.${'deactivated' | 'reactivated' | 'erased' | 'deletionDeclined'}`
  | `pbx.${'changed' | 'secretIssued'}`
  | `channel.${'changed' | 'disconnected' | 'secretIssued'}`;

/** `auditLog/{id}`. It holds ids and the names of fields only, so an erasure rewrites nothing. */
export interface AuditEntry {
  id: string;
  companyId: string;
  /** Null for the platform's operator. */
  actorId: string | null;
  event: AuditEvent;
  subjectId: string | null;
  /** The fields that changed, or the channel. */
  fields: string[];
  at: number;
}

/** An entry with today's names. Someone who has been removed has none. */
export interface AuditView extends AuditEntry {
  actorName: string | null;
  subjectName: string | null;
}
