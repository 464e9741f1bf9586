import { createContext, use } from 'react';
import type { CompanyView } from '@schemas/company';
import type { Backend } from '@/api-client/backend';
import type { Session } from './session';

/** What an entry hands to the dashboard. */
export interface DashboardParts extends Pick<Backend, 'auth' | 'functions'> {
  /** A function's public address is this, a slash and its name. */
  functionsUrl: string;
  /** Where the website chat script is served. */
  widgetUrl: string;
}

type Dashboard = DashboardParts & { session: Session };

export const DashboardContext = createContext<Dashboard | null>(null);

export function useDashboard(): Dashboard {
  return use(DashboardContext)!;
}

export const CompanyContext = createContext<CompanyView | null>(null);

export function useCompany(): CompanyView {
  return use(CompanyContext)!;
}
