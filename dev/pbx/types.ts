/** A SIP account. */
export interface PbxLine {
  id: string;
  password: string;
  /** Null for the outside line, which may call from any number. */
  owner: { companyId: string; extension: string } | null;
}

export interface CallNotice {
  event: 'incoming' | 'answered' | 'ended';
  callId: string;
  extension: string;
  from: string;
}

/** What the PBX asks of its surroundings. */
export interface PbxHost {
  /** The accounts with this user name. Companies that share a domain may each have one. */
  accounts(domain: string, username: string): Promise<PbxLine[]>;
  route(domain: string, number: string, caller: PbxLine): Promise<PbxLine | null>;
  /** Where one call's notices go. Null if the domain has no webhook, and so wakes no phone. */
  webhook(domain: string, companyId: string): ((notice: CallNotice) => void) | null;
}

/** One phone's connection. */
export interface Wire {
  send(text: string): void;
  close(): void;
}
