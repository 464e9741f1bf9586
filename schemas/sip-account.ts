export type RegistrationState = 'unregistered' | 'registering' | 'registered' | 'failed';

export type LineError =
  | 'no-network'
  /** No connection to the PBX, or no answer from it in time. */
  | 'unreachable'
  /** The PBX's certificate is not trusted or names another host. */
  | 'certificate'
  | 'password-refused'
  /** The PBX answered the registration with some other refusal. */
  | 'rejected'
  /** The administrator has not entered the PBX or this employee's SIP account yet. */
  | 'not-configured';

/** The company's PBX, as the administrator enters it. */
export interface PbxSettings {
  /** The host to connect to. Its certificate must carry this name. */
  server: string;
  port: number;
  domain: string;
  /** `host` or `host:port`. When set, the phone connects here instead. */
  outboundProxy: string | null;
  /** PEM of the company's own certificate authority. */
  caCertificate: string | null;
  mediaEncryption: 'sdes' | 'dtls';
  /** `host` or `host:port`. */
  stunServer: string | null;
}

/** What a phone needs to register. On the phone it is kept in secure storage only. */
export interface SipAccount extends PbxSettings {
  userId: string;
  username: string;
  password: string;
  transport: 'tls';
}

/** The live half of a SIP account. */
export interface LineStatus {
  registrationState: RegistrationState;
  /** Stays set through the retries and clears on success. */
  lastError: LineError | null;
}

/** `sipAccounts/{userId}`. No client can read it. */
export interface SipSecret {
  id: string;
  companyId: string;
  username: string;
  password: string;
}
