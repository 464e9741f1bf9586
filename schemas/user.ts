export const ROLES = ['agent', 'supervisor'] as const;
export type Role = (typeof ROLES)[number];

/** `users/{id}`. Written by the server alone; colleagues can read it. */
export interface User {
  id: string;
  companyId: string;
  /** The corporate login, `name@company`. */
  login: string;
  displayName: string;
  role: Role;
  extension: string;
  supervisorId: string | null;
  active: boolean;
  /** Copied from the company, so that rules need one read to admit a caller. */
  suspended: boolean;
  /** Sign-ins before this epoch second are void: an ID token outlives a password reset. */
  validSince: number;
  /** Rises when the SIP account or the PBX settings change, so a running app fetches them again. */
  lineRevision: number;
  /** Set only by release 1.0.0. It counts as a `DeletionRequest` until it is decided. */
  deletionRequestedAt: number | null;
}

/** `deletionRequests/{userId}`. Apart from the user, since colleagues must not learn of it. */
export interface DeletionRequest {
  id: string;
  companyId: string;
  at: number;
}

/** What the server says of an account. Only `disabled` and `erased` wipe the phone. */
export type Standing = 'active' | 'expired' | 'disabled' | 'erased' | 'administrator';
