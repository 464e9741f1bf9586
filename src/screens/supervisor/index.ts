import type { Screens } from '@/navigation/routes';
import type { Days } from '@/services/supervisor/periods';
import { AgentCallsScreen } from './agent-calls';

export { SupervisorTab } from './supervisor-tab';

export type SupervisorRoutes = { AgentCalls: { agentId: string; days: Days } };

export const supervisorScreens: Screens<SupervisorRoutes> = {
  AgentCalls: { component: AgentCallsScreen },
};
