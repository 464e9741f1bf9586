import { createContext, useContext, type Context } from 'react';
import { useStore } from 'zustand';
import type { DirectoryState } from '@/services/directory/directory';
import type { Phone } from '@/services/phone';
import type { Session } from '@/services/session/session';
import type { Workspace } from '@/services/workspace';
import type { User } from '@schemas/user';

export const PhoneContext = createContext<(Phone & { session: Session }) | null>(null);
export const WorkspaceContext = createContext<Workspace | null>(null);

function useProvided<Value>(context: Context<Value | null>): Value {
  const value = useContext(context);
  if (!value) throw new Error('This component is outside the part of the app that it needs');
  return value;
}

export function usePhone(): Phone & { session: Session } {
  return useProvided(PhoneContext);
}

/** The signed-in employee's services. Read their stores with zustand's `useStore`. */
export function useWorkspace(): Workspace {
  return useProvided(WorkspaceContext);
}

export function useMe(): User {
  return useStore(useWorkspace().account.me);
}

export function useDirectory(): DirectoryState {
  return useStore(useWorkspace().directory);
}

export function useOnline(): boolean {
  return useStore(usePhone().network, (network) => network.online);
}
