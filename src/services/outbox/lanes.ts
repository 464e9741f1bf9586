/** One attempt. It never rejects, and answers how many milliseconds its lane should then rest. */
export type Attempt = (signal: AbortSignal) => Promise<number>;

/** Named lanes, each of which runs one attempt at a time. */
interface Lanes {
  /** Does nothing if the lane is running or resting. */
  run(name: string, attempt: Attempt): void;
  /** Calls off a lane's attempt or rest. */
  clear(name: string): void;
  clearAll(): void;
  /** Cuts every rest short, and resolves when no attempt is running. */
  flush(): Promise<void>;
}

interface Lane {
  controller: AbortController;
  running: Promise<unknown>;
  rest?: ReturnType<typeof setTimeout>;
}

export function createLanes(onFree: () => void): Lanes {
  const lanes = new Map<string, Lane>();

  function clear(name: string): void {
    const lane = lanes.get(name);
    lanes.delete(name);
    clearTimeout(lane?.rest);
    lane?.controller.abort();
  }

  function free(name: string): void {
    lanes.delete(name);
    onFree();
  }

  return {
    clear,
    clearAll: () => [...lanes.keys()].forEach(clear),

    run(name, attempt) {
      if (lanes.has(name)) return;
      const controller = new AbortController();
      const { signal } = controller;
      const running = new Promise<number>((resolve) => {
        signal.addEventListener('abort', () => resolve(0));
        void attempt(signal).then(resolve);
      }).then((restMs) => {
        if (signal.aborted) return;
        if (restMs === 0) free(name);
        else lane.rest = setTimeout(() => free(name), restMs);
      });
      const lane: Lane = { controller, running };
      lanes.set(name, lane);
    },

    async flush() {
      // Android stops timers in the background, so a rest may be long overdue.
      for (const [name, lane] of lanes) if (lane.rest) clear(name);
      onFree();
      for (;;) {
        const busy = [...lanes.values()].filter((lane) => !lane.rest);
        if (busy.length === 0) return;
        await Promise.all(busy.map((lane) => lane.running));
      }
    },
  };
}
