import type { VisitorMessage } from '@schemas/web-chat';
import { ApiError } from './api';
import type { Unsent } from './saved';

export interface ChatState {
  isOpen: boolean;
  /** Whether `messages` holds the end of the history, and not just news. */
  isLoaded: boolean;
  messages: VisitorMessage[];
  hasEarlier: boolean;
  unsent: Unsent[];
  acceptsFiles: boolean;
  /** Lasts until a request succeeds. */
  trouble: 'offline' | 'unavailable' | null;
  /** Lasts until the visitor's next step. */
  notice: 'tooLong' | 'tooManyFiles' | 'tooLarge' | 'filesLost' | 'actionFailed' | null;
}

export interface Store {
  get(): ChatState;
  set(changes: Partial<ChatState>): void;
  subscribe(listener: (state: ChatState) => void): () => void;
}

export function createStore(): Store {
  const listeners = new Set<(state: ChatState) => void>();
  let state: ChatState = {
    isOpen: false,
    isLoaded: false,
    messages: [],
    hasEarlier: false,
    unsent: [],
    acceptsFiles: false,
    trouble: null,
    notice: null,
  };
  return {
    get: () => state,
    set(changes) {
      state = { ...state, ...changes };
      listeners.forEach((listener) => listener(state));
    },
    subscribe(listener) {
      listeners.add(listener);
      listener(state);
      return () => listeners.delete(listener);
    },
  };
}

export function merged(known: VisitorMessage[], news: VisitorMessage[]): VisitorMessage[] {
  const byId = new Map([...known, ...news].map((message) => [message.id, message]));
  return [...byId.values()].sort((a, b) => a.sentAt - b.sentAt);
}

export function troubleOf(error: unknown): ChatState['trouble'] {
  return error instanceof ApiError && error.status === 403 ? 'unavailable' : 'offline';
}
