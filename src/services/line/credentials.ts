import type { SipAccount } from '@schemas/sip-account';
import type { Secrets } from '@/platform/storage';
import { keepTrying } from '@/utils/keep-trying';
import type { DiagnosticLog } from '../diagnostics/diagnostic-log';
import { decode, encode } from '../storage/format';
import { SIP_ACCOUNT_SECRET } from './sip-account-secret';

interface Issued {
  /** The user's `lineRevision` when the account was fetched. */
  revision: number;
  account: SipAccount | null;
}

interface CredentialParts {
  secrets: Secrets;
  log: DiagnosticLog;
  userId: string;
  backoffMs: number[];
  revision(): number;
  fetchAccount(): Promise<SipAccount | null>;
  /** Gets the stored account, then each fetched one. Null: the administrator has set none. */
  deliver(account: SipAccount | null): Promise<void>;
  /** Neither the phone nor the server could supply an account. Another try will follow. */
  onUnavailable(): void;
}

interface Credentials {
  /** Does whatever is still owed: reading, fetching or storing. It never rejects. */
  supply(): Promise<void>;
  /** Asks the server even if the revision has not changed. */
  refetch(): Promise<void>;
  /** Nothing is delivered or stored once this resolves. */
  close(): Promise<void>;
}

/** Supplies the SIP account: from secure storage at once, and from the server when it changes. */
export function openCredentials(parts: CredentialParts): Credentials {
  const { secrets, log, backoffMs } = parts;
  const { now: supply, stop, isStopped } = keepTrying(settle, backoffMs, onFailure);
  let held: Issued | null = null;
  let stored: Issued | null = null;
  let doubted = false;
  let writing: Promise<void> | undefined;

  async function readStored(): Promise<void> {
    stored = decode<Issued>(await secrets.read(SIP_ACCOUNT_SECRET));
    // An iPhone's keychain outlives the app, so the secret may be an earlier user's.
    if (stored?.account?.userId !== parts.userId || isStopped()) return;
    await parts.deliver(stored.account);
    held = stored;
  }

  async function fetchIssued(): Promise<void> {
    const revision = parts.revision();
    const account = await parts.fetchAccount();
    if (isStopped()) return;
    doubted = false;
    await parts.deliver(account);
    held = { revision, account };
  }

  async function store(issued: Issued): Promise<void> {
    writing = issued.account
      ? secrets.write(SIP_ACCOUNT_SECRET, encode(issued))
      : secrets.remove(SIP_ACCOUNT_SECRET);
    await writing;
    stored = issued;
  }

  async function settle(): Promise<void> {
    if (!held) await readStored().catch(log.failure('reading the SIP account'));
    if (!isStopped() && (doubted || held?.revision !== parts.revision())) await fetchIssued();
    if (!isStopped() && held && held !== stored) await store(held);
  }

  function onFailure(error: unknown): void {
    log.failure('supplying the SIP account')(error);
    if (!held) parts.onUnavailable();
  }

  return {
    supply,
    refetch() {
      doubted = true;
      return supply();
    },
    async close() {
      stop();
      await Promise.allSettled([writing]);
    },
  };
}
