import type { PbxSettings } from './sip-account';

/** Each phone holds its company's whole directory, so a company's size is bounded. */
export const MAX_EMPLOYEES = 3000;
export const MAX_ADMINS = 50;

/** `companies/{id}`. The id is the part of a login after the `@`. Server only. */
export interface Company {
  id: string;
  name: string;
  suspended: boolean;
  pbx: PbxSettings | null;
  /** SHA-256 of the secret that the PBX sends to its webhook. */
  pbxSecretHash: string | null;
  createdAt: number;
}

/** `admins/{id}`. Administrators work in the dashboard and are not employees. Server only. */
export interface Admin {
  id: string;
  companyId: string;
  login: string;
  displayName: string;
  active: boolean;
  suspended: boolean;
  validSince: number;
}

export type AdminView = Pick<Admin, 'id' | 'login' | 'displayName'>;

/** What the dashboard knows of the company and of who is signed in. */
export interface CompanyView extends Pick<Company, 'id' | 'name' | 'pbx'> {
  hasPbxSecret: boolean;
  me: AdminView;
}
