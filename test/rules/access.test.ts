import { readdirSync, readFileSync } from 'node:fs';
import { initializeTestEnvironment } from '@firebase/rules-unit-testing';
import {
  collection,
  deleteDoc,
  doc,
  getDocFromServer,
  getDocsFromServer,
  query,
  setDoc,
  setLogLevel,
  updateDoc,
  writeBatch,
} from 'firebase/firestore';
import { afterAll, beforeAll, beforeEach, describe, expect, it } from 'vitest';
import { HOST } from '../../dev/stack/addresses';
import { testPorts } from '../support/stack';
import { ACCESS_TABLE, CALLERS, employee } from './access-table';

const SIGNED_IN_AT = 1000;
const rules = readFileSync('firestore.rules', 'utf8');
let environment;
let clients;

const asServer = (work) => environment.withSecurityRulesDisabled((all) => work(all.firestore()));
const refOf = (db, row) => doc(db, row.collection, row.id);

beforeAll(async () => {
  setLogLevel('silent');
  environment = await initializeTestEnvironment({
    projectId: 'demo-access-table',
    firestore: { host: HOST, port: testPorts().firestore, rules },
  });
  const contextOf = (caller) =>
    caller === 'signed-out'
      ? environment.unauthenticatedContext()
      : environment.authenticatedContext(caller, { auth_time: SIGNED_IN_AT });
  clients = Object.fromEntries(CALLERS.map((caller) => [caller, contextOf(caller).firestore()]));
});
afterAll(() => environment.cleanup());

beforeEach(() =>
  asServer((db) => {
    const batch = writeBatch(db)
      .set(doc(db, 'users/colleague'), employee())
      .set(doc(db, 'users/supervisor'), employee({ role: 'supervisor' }))
      .set(doc(db, 'users/other-company'), employee({ role: 'supervisor', companyId: 'other' }))
      .set(doc(db, 'admins/administrator'), employee());
    for (const row of ACCESS_TABLE) batch.set(refOf(db, row), row.data);
    return batch.commit();
  }),
);

const succeeds = (attempt) =>
  attempt.then(
    (result) => result !== false,
    (error) => (error.code === 'permission-denied' ? false : Promise.reject(error)),
  );

async function finds(db, row, constraints) {
  const found = getDocsFromServer(query(collection(db, row.collection), ...constraints));
  return succeeds(found.then(({ docs }) => docs.some(({ id }) => id === row.id)));
}

/** Tries every operation as each caller, and returns who got through. */
async function whoMay(row, callers) {
  const allowed = {};
  async function attempt(operation, run) {
    const results = await Promise.all(callers.map((caller) => run(clients[caller], caller)));
    if (results.includes(true)) allowed[operation] = callers.filter((_, at) => results[at]);
  }
  const write = (db) => succeeds(setDoc(refOf(db, row), row.data));

  await attempt('get', (db) => succeeds(getDocFromServer(refOf(db, row))));
  await attempt(
    'list',
    async (db, uid) => (await finds(db, row, [])) || finds(db, row, row.query?.(uid) ?? []),
  );
  await attempt('update', write);
  // Each caller must meet the document, so it is put back after a delete that got through.
  for (const caller of callers) {
    if (!(await succeeds(deleteDoc(refOf(clients[caller], row))))) continue;
    (allowed.delete ??= []).push(caller);
    await asServer(write);
  }
  await asServer((db) => deleteDoc(refOf(db, row)));
  await attempt('create', write);
  return allowed;
}

describe.each(ACCESS_TABLE.map((row) => [`${row.collection} ${row.kind ?? ''}`, row]))(
  '%s',
  (_title, row) => {
    it('admits exactly the callers in the table', async () => {
      expect(await whoMay(row, CALLERS)).toEqual(row.allowed ?? {});
    });

    if (!row.allowed) return;
    it.each([
      ['is deactivated', { active: false }],
      ['works for a suspended company', { suspended: true }],
      ['signed in before a password reset', { validSince: SIGNED_IN_AT + 1 }],
    ])('gives nothing to an owner who %s', async (_state, changes) => {
      await asServer((db) => updateDoc(doc(db, 'users/owner'), changes));
      expect(await whoMay(row, ['owner'])).toEqual({});
    });
  },
);

it.each([{ role: 'supervisor' }, { companyId: 'other' }, { active: false }, { validSince: -1 }])(
  'lets nobody change their own %o',
  async (changes) => {
    for (const caller of ['owner', 'supervisor']) {
      expect(await succeeds(updateDoc(doc(clients[caller], 'users', caller), changes))).toBe(false);
    }
  },
);

it.each(['devices', 'preferences'])(
  'checks every field that an owner writes to %s',
  async (name) => {
    const row = ACCESS_TABLE.find((entry) => entry.collection === name);
    const write = (data) => succeeds(setDoc(refOf(clients.owner, row), data));
    for (const field of [...Object.keys(row.data), 'extra']) {
      expect(await write({ ...row.data, [field]: 7 }), `${field} of another type`).toBe(false);
    }
    expect(await write({ ...row.data, companyId: 'other' })).toBe(false);
    expect(await write({ ...row.data, userId: 'colleague' })).toBe(false);
  },
);

it('has a row for every collection that the rules or the server name', () => {
  const source = readdirSync('functions/src', { recursive: true, encoding: 'utf8' })
    .filter((file) => file.endsWith('.ts'))
    .map((file) => readFileSync(`functions/src/${file}`, 'utf8'))
    .join('\n');
  const named = [
    ...source.matchAll(/\bcollection(?:Of)?(?:<[^(]*>)?\(\s*(?:[\w.]+,\s*)?'(\w+)'/g),
    ...rules.matchAll(/match \/(?!databases)(\w+)/g),
  ].map((match) => match[1]);
  expect(new Set(ACCESS_TABLE.map((row) => row.collection))).toEqual(new Set(named));
});
