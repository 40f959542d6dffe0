/** The hardware keyboard's shortcuts. Tab and Enter reach everything else. */

export interface Keystroke {
  /** The key's place on the keyboard, as the web names it. */
  code: string;
  withCommand: boolean;
  /** Whether the focused field or button has a use for this key. */
  isClaimed: boolean;
}

export interface KeyListener {
  /** Says whether the key did anything. */
  onDown: (key: Keystroke) => boolean;
  onUp: () => void;
}

export interface Shortcut {
  group: 'anywhere' | 'search' | 'entry' | 'conjugation' | 'review' | 'reader';
  /** The handler is told which of these was pressed. */
  codes: readonly string[];
  shown: string;
  withCommand?: true;
  worksInFields?: true;
}

const digits = (count: number): string[] =>
  Array.from({ length: count }, (_, i) => `Digit${i + 1}`);

const TABLE = {
  newSearch: { group: 'anywhere', codes: ['KeyK'], shown: 'K', withCommand: true },
  openTab: { group: 'anywhere', codes: digits(5), shown: '1–5', withCommand: true },
  back: { group: 'anywhere', codes: ['BracketLeft'], shown: '[', withCommand: true },
  chooseResult: {
    group: 'search',
    codes: ['ArrowUp', 'ArrowDown'],
    shown: '↑ ↓',
    worksInFields: true,
  },
  openResult: { group: 'search', codes: ['Enter'], shown: 'Enter' },
  speak: { group: 'entry', codes: ['KeyP'], shown: 'P', withCommand: true },
  conjugate: { group: 'entry', codes: ['KeyJ'], shown: 'J', withCommand: true },
  nextDictionary: { group: 'entry', codes: ['KeyE'], shown: 'E', withCommand: true },
  copyForm: { group: 'conjugation', codes: ['KeyC'], shown: 'C', withCommand: true },
  turnCard: { group: 'review', codes: ['Space'], shown: 'Space' },
  gradeCard: { group: 'review', codes: digits(3), shown: '1 2 3' },
  chooseWord: { group: 'reader', codes: ['ArrowLeft', 'ArrowRight'], shown: '← →' },
  lookUpWord: { group: 'reader', codes: ['Enter'], shown: 'Enter' },
  translatePassage: { group: 'reader', codes: ['KeyT', 'KeyP'], shown: 'T P' },
  writeNote: { group: 'reader', codes: ['KeyN'], shown: 'N' },
} satisfies Record<string, Shortcut>;

type ShortcutName = keyof typeof TABLE;

/** `place` says which of the shortcut's keys was pressed. */
export type Handlers = Partial<Record<ShortcutName, (place: number) => void>>;

export const SHORTCUTS = Object.entries<Shortcut>(TABLE).map(([name, shortcut]) => ({
  name: name as ShortcutName,
  ...shortcut,
}));

/** Runs the first handler that has a use for the key, and says whether there was one. */
export function handleKey(key: Keystroke, candidates: Handlers[]): boolean {
  for (const { name, codes, withCommand = false, worksInFields = withCommand } of SHORTCUTS) {
    const fits = withCommand === key.withCommand && (worksInFields || !key.isClaimed);
    const handler = candidates.find((each) => each[name] !== undefined)?.[name];
    if (!fits || !codes.includes(key.code) || handler === undefined) continue;
    handler(codes.indexOf(key.code));
    return true;
  }
  return false;
}
