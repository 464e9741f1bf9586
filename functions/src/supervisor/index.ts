import type { supervisorActions } from '@schemas/actions/supervisor';
import { rangeFault, type TimeRange } from '@schemas/call-stats';
import type { User } from '@schemas/user';
import { all, collection, one } from '../core/documents';
import { mapLimited } from '../core/map-limited';
import { refuse } from '../core/refuse';
import type { Handlers } from '../core/serve-actions';
import { handOver } from '../inbox/hand-over';
import { countCalls, listCalls } from './call-figures';

function requireSupervisor(user: User | null): asserts user is User {
  if (user?.role !== 'supervisor') throw refuse('forbidden');
}

function requireRange(range: TimeRange): void {
  const fault = rangeFault(range);
  if (fault) throw refuse(fault, 'to');
}

export const supervisorHandlers: Handlers<typeof supervisorActions, User> = {
  async 'supervisor.stats'({ db }, user, range) {
    requireSupervisor(user);
    requireRange(range);
    const subordinates = await collection(db, 'users')
      .where('companyId', '==', user.companyId)
      .where('supervisorId', '==', user.id)
      .get();
    return mapLimited([user, ...all(subordinates)], (agent) => countCalls(db, agent, range));
  },

  async 'supervisor.calls'({ db }, user, { agentId, ...page }) {
    requireSupervisor(user);
    requireRange(page);
    const agent = one(await collection(db, 'users').doc(agentId).get());
    if (!agent || ![agent.id, agent.supervisorId].includes(user.id)) throw refuse('forbidden');
    return listCalls(db, agent, page);
  },

  'supervisor.takeOver': ({ db }, user, { conversationId }) =>
    handOver(db, user, conversationId, async ({ assigneeId }, readEmployee) => {
      const to = await readEmployee(user.id);
      requireSupervisor(to);
      if (assigneeId === user.id) return null;
      const assignee = assigneeId ? await readEmployee(assigneeId) : null;
      if (assignee?.supervisorId !== user.id) throw refuse('not-in-your-team');
      return { type: 'taken-over', to };
    }),
};
