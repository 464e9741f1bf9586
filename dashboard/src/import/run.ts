import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Refusal } from '@schemas/actions/action';
import { IMPORT_BATCH } from '@schemas/employee';
import type { Credentials } from '@schemas/login';
import { reasonOf } from '@/api-client/refusal-error';
import type { Session } from '../lib/session';
import type { NewRow, Plan } from './plan';

export type CreatedRow = NewRow & Credentials;

export interface ImportState {
  phase: 'preview' | 'running' | 'stopped' | 'done';
  /** How many of the plan's rows the server has answered. */
  answered: number;
  created: CreatedRow[];
  /** By row: the plan's faults, and then the server's refusals too. */
  faults: Map<number, Refusal>;
  /** The reason why it stopped. */
  failure: string | null;
}

export interface ImportRun {
  plan: Plan;
  store: StoreApi<ImportState>;
  /** Starts, or goes on from the batch that failed. What was created before stays in the store. */
  proceed: () => Promise<void>;
}

export function createImportRun(administer: Session['administer'], plan: Plan): ImportRun {
  const importId = crypto.randomUUID();
  const store = createStore<ImportState>(() => ({
    phase: 'preview',
    answered: 0,
    created: [],
    faults: plan.faults,
    failure: null,
  }));

  async function sendBatch(): Promise<void> {
    const before = store.getState();
    const rows = plan.toCreate.slice(before.answered, before.answered + IMPORT_BATCH);
    const outcomes = await administer('employee.import', { importId, rows });
    const created = [...before.created];
    const faults = new Map(before.faults);
    for (const [index, outcome] of outcomes.entries()) {
      const row = rows[index]!;
      if ('reason' in outcome) faults.set(row.row, outcome);
      else created.push({ ...row, ...outcome });
    }
    store.setState({ answered: before.answered + rows.length, created, faults });
  }

  async function proceed(): Promise<void> {
    if (store.getState().phase === 'running') return;
    store.setState({ phase: 'running', failure: null });
    try {
      while (store.getState().answered < plan.toCreate.length) await sendBatch();
      store.setState({ phase: 'done' });
    } catch (error) {
      store.setState({ phase: 'stopped', failure: reasonOf(error) });
    }
  }

  return { plan, store, proceed };
}
