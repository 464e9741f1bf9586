import { serverTimestamp, where } from 'firebase/firestore';

/** "owner" is the employee whose documents these are; the supervisor is theirs. */
export const CALLERS = [
  'signed-out',
  'self-registered',
  'owner',
  'colleague',
  'supervisor',
  'administrator',
  'other-company',
] as const;

const STAFF = ['owner', 'colleague', 'supervisor'];
const ours = where('companyId', '==', 'acme');
const base = { v: 1, companyId: 'acme' };

export const employee = (changes = {}) => ({
  ...base,
  role: 'agent',
  supervisorId: null,
  active: true,
  suspended: false,
  validSince: 0,
  ...changes,
});

interface Row {
  collection: string;
  /** Which of the collection's documents this is, where that matters. */
  kind?: string;
  id: string;
  /** A well-formed document, as its owner would write it. */
  data: object;
  /** The query by which a caller would find it. */
  query?: (uid: string) => any[];
  /** Whoever is not named is refused. */
  allowed?: Partial<Record<'get' | 'list' | 'create' | 'update' | 'delete', string[]>>;
}

const readableBy = (callers) => ({ get: callers, list: callers });

const message = (kind, conversationId, readers, writers?): Row => ({
  collection: 'messages',
  kind: `in the ${conversationId} ${kind} conversation`,
  id: `in-${conversationId}`,
  data: {
    ...base,
    conversationId,
    kind,
    authorId: 'owner',
    authorType: 'employee',
    text: 'Hello',
    subject: null,
    replyToId: null,
    quote: null,
    attachments: [],
    reactions: [],
    sentAt: serverTimestamp(),
  },
  query: () => [where('kind', '==', kind), where('conversationId', '==', conversationId)],
  allowed: { ...readableBy(readers), create: writers },
});

const conversation = (status, assigneeId, viewers, readers): Row => ({
  collection: 'clientConversations',
  kind: status,
  id: status,
  data: { ...base, status, assigneeId, viewers },
  query: (uid) => [ours, where('viewers', 'array-contains-any', [uid, '*'])],
  allowed: readableBy(readers),
});

const SERVER_ONLY = [
  'accountFollowUps',
  'admins',
  'auditLog',
  'callLegs',
  'channelLinks',
  'channelProblems',
  'channelSettings',
  'closedUploads',
  'companies',
  'customerContacts',
  'deletionRequests',
  'deliveryQueues',
  'deliveryRetries',
  'heldValues',
  'loginReservations',
  'messageIndex',
  'openUploads',
  'pbxCalls',
  'sipAccounts',
];

export const ACCESS_TABLE: Row[] = [
  {
    collection: 'users',
    id: 'owner',
    data: employee({ supervisorId: 'supervisor' }),
    query: () => [ours],
    allowed: readableBy(STAFF),
  },
  {
    collection: 'customers',
    id: 'one',
    data: base,
    query: () => [ours],
    allowed: readableBy(STAFF),
  },
  {
    collection: 'callRecords',
    kind: 'with a stranger',
    id: 'stranger',
    data: { ...base, userId: 'owner', customerId: null, result: 'missed' },
    query: () => [ours, where('userId', '==', 'owner')],
    allowed: readableBy(['owner']),
  },
  {
    collection: 'callRecords',
    kind: 'with a customer',
    id: 'customer',
    data: { ...base, userId: 'owner', customerId: 'one', result: 'missed' },
    query: () => [ours, where('customerId', '==', 'one')],
    allowed: readableBy(STAFF),
  },
  {
    collection: 'teamChats',
    id: 'direct',
    data: { ...base, memberIds: ['owner', 'colleague'] },
    query: (uid) => [ours, where('memberIds', 'array-contains', uid)],
    allowed: readableBy(['owner', 'colleague']),
  },
  conversation('unattended', null, ['*'], STAFF),
  conversation('closed', null, ['*'], STAFF),
  conversation('private', 'owner', ['owner', 'supervisor'], ['owner', 'supervisor']),
  {
    collection: 'transferEvents',
    id: 'one',
    data: { ...base, conversationId: 'private', fromUserId: null },
    query: () => [where('conversationId', '==', 'private')],
    allowed: readableBy(['owner', 'supervisor']),
  },
  {
    collection: 'transferEvents',
    kind: 'of a conversation that the owner lost',
    id: 'lost',
    data: { ...base, conversationId: 'lost', fromUserId: 'owner' },
    query: () => [ours, where('fromUserId', '==', 'owner')],
    allowed: readableBy(['owner']),
  },
  message('team', 'direct', ['owner', 'colleague'], ['owner']),
  message('client', 'private', ['owner', 'supervisor'], ['owner']),
  message('client', 'unattended', STAFF),
  message('client', 'closed', STAFF),
  {
    collection: 'devices',
    id: `owner_${'a'.repeat(20)}`,
    data: {
      ...base,
      userId: 'owner',
      pushToken: 'token',
      language: 'en',
      registrationState: 'failed',
      lastError: 'certificate',
      reportedAt: serverTimestamp(),
    },
    query: () => [where('userId', '==', 'owner')],
    allowed: { get: ['owner'], create: ['owner'], update: ['owner'], delete: ['owner'] },
  },
  {
    collection: 'preferences',
    id: 'owner',
    data: { ...base, muteUnattended: true },
    allowed: { get: ['owner'], create: ['owner'], update: ['owner'] },
  },
  ...SERVER_ONLY.map((collection) => ({
    collection,
    id: 'owner',
    data: { ...base, userId: 'owner' },
    query: () => [ours],
  })),
];
