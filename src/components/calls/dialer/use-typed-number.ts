import { useState } from 'react';

interface Selection {
  start: number;
  end: number;
}

export interface TypedNumber {
  text: string;
  selection: Selection;
  setText: (text: string) => void;
  select: (selection: Selection) => void;
  /** Types at the caret, over whatever is selected. */
  insert: (keys: string) => void;
  erase: () => void;
}

/** The dialer's text, edited by the keypad wherever the caret stands. */
export function useTypedNumber(): TypedNumber {
  // Counted from the end, the caret stays put when the system types or pastes before it.
  const [{ text, after, selected }, set] = useState({ text: '', after: 0, selected: 0 });
  const end = Math.max(text.length - after, 0);

  function replace(keys: string, atLeast: number): void {
    set((now) => {
      const to = Math.max(now.text.length - now.after, 0);
      const from = Math.max(to - Math.max(now.selected, atLeast), 0);
      return { ...now, text: now.text.slice(0, from) + keys + now.text.slice(to), selected: 0 };
    });
  }

  return {
    text,
    selection: { start: Math.max(end - selected, 0), end },
    setText: (typed) =>
      set((now) => ({ text: typed, after: Math.min(now.after, typed.length), selected: 0 })),
    select: (to) =>
      set((now) => ({
        ...now,
        after: Math.max(now.text.length - to.end, 0),
        selected: to.end - to.start,
      })),
    insert: (keys) => replace(keys, 0),
    erase: () => replace('', 1),
  };
}
