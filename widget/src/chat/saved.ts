/** A message that the server has not confirmed. Its key makes every try the same message. */
export interface Unsent {
  key: string;
  text: string;
  replyToId: string | null;
  quote: string | null;
  fileNames: string[];
  failed?: boolean;
}

const BLANK = {
  token: '',
  name: '',
  email: '',
  draft: '',
  unsent: [] as Unsent[],
  /** The time of the latest message that the visitor has had before them. */
  readUpTo: 0,
};
type Values = typeof BLANK;

export interface Saved {
  get<Key extends keyof Values>(key: Key): Values[Key];
  set<Key extends keyof Values>(key: Key, value: Values[Key]): void;
}

/** What outlives the page. Where storage is blocked or full, it lasts as long as the page. */
export function savedIn(
  storage: () => Pick<Storage, 'getItem' | 'setItem'>,
  prefix: string,
): Saved {
  const unsaved: Partial<Values> = {};
  return {
    get(key) {
      try {
        // Read each time: another tab may have changed it.
        return (
          unsaved[key] ?? JSON.parse(storage().getItem(`${prefix} ${key}`) ?? 'null') ?? BLANK[key]
        );
      } catch {
        return BLANK[key];
      }
    },
    set(key, value) {
      try {
        storage().setItem(`${prefix} ${key}`, JSON.stringify(value));
        delete unsaved[key];
      } catch {
        unsaved[key] = value;
      }
    },
  };
}
