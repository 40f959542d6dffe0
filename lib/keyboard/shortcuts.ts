/** What each key of a hardware keyboard does. */
import { unique } from '@/core/collections';

/** What has the focus: no control of the system's, a browser's button, or a field of one line or more. */
export type Holder = 'page' | 'button' | 'line' | 'text';

export interface Keystroke {
  /** Modifiers, then the key's code as the web names it: `Command+KeyK`, `Shift+Tab`. */
  name: string;
  holder: Holder;
}

export interface Shortcut {
  group: 'anywhere' | 'search' | 'entry' | 'conjugation' | 'review' | 'reader';
  /** The handler is told which of these was pressed. Keys that go back have even places. */
  keys: readonly string[];
  shown: string;
  /** The fields that give the keys up. */
  fields?: readonly Holder[];
}

const fields = ['line', 'text'] as const;

const digits = (count: number, prefix = ''): string[] =>
  Array.from({ length: count }, (_, i) => `${prefix}Digit${i + 1}`);

const TABLE = {
  newSearch: { group: 'anywhere', keys: ['Command+KeyK'], shown: '⌘ K', fields },
  openTab: { group: 'anywhere', keys: digits(5, 'Command+'), shown: '⌘ 1–5', fields },
  back: { group: 'anywhere', keys: ['Command+BracketLeft'], shown: '⌘ [', fields },
  chooseControl: { group: 'anywhere', keys: ['Shift+Tab', 'Tab'], shown: 'Tab', fields },
  chooseWord: { group: 'anywhere', keys: ['ArrowLeft', 'ArrowRight'], shown: '← →' },
  press: { group: 'anywhere', keys: ['Enter', 'Space'], shown: 'Enter' },
  scroll: {
    group: 'anywhere',
    keys: ['ArrowUp', 'ArrowDown', 'Shift+Space', 'Space', 'PageUp', 'PageDown'],
    shown: '↑ ↓ Space',
  },
  dismiss: { group: 'anywhere', keys: ['Escape'], shown: 'Esc', fields },
  chooseResult: { group: 'search', keys: ['ArrowUp', 'ArrowDown'], shown: '↑ ↓', fields: ['line'] },
  openResult: { group: 'search', keys: ['Enter'], shown: 'Enter' },
  speak: { group: 'entry', keys: ['Command+KeyP'], shown: '⌘ P', fields },
  conjugate: { group: 'entry', keys: ['Command+KeyJ'], shown: '⌘ J', fields },
  nextDictionary: { group: 'entry', keys: ['Command+KeyE'], shown: '⌘ E', fields },
  copyForm: { group: 'conjugation', keys: ['Command+KeyC'], shown: '⌘ C' },
  turnCard: { group: 'review', keys: ['Space'], shown: 'Space' },
  gradeCard: { group: 'review', keys: digits(3), shown: '1 2 3' },
  addWord: { group: 'reader', keys: ['Shift+ArrowLeft', 'Shift+ArrowRight'], shown: 'Shift ← →' },
  lookUpWord: { group: 'reader', keys: ['Enter'], shown: 'Enter' },
  translatePassage: { group: 'reader', keys: ['KeyT', 'KeyP'], shown: 'T P' },
  writeNote: { group: 'reader', keys: ['KeyN'], shown: 'N' },
} satisfies Record<string, Shortcut>;

export type ShortcutName = keyof typeof TABLE;

/** `place` says which of the shortcut's keys was pressed. */
export type Handlers = Partial<Record<ShortcutName, (place: number) => void>>;

export const SHORTCUTS = Object.entries<Shortcut>(TABLE).map(([name, shortcut]) => ({
  name: name as ShortcutName,
  ...shortcut,
}));

export const goesForward = (place: number): boolean => place % 2 === 1;

const ARROW_SCROLL = 80;
const PAGE_SCROLL = 0.8;

/** How far one of the `scroll` keys moves a view of this height. */
export function scrollDistance(place: number, height: number): number {
  return (goesForward(place) ? 1 : -1) * (place < 2 ? ARROW_SCROLL : PAGE_SCROLL * height);
}

function isHeard({ keys, fields = [] }: Shortcut, { name, holder }: Keystroke): boolean {
  if (!keys.includes(name)) return false;
  if (holder === 'button') return !TABLE.press.keys.includes(name);
  return holder === 'page' || fields.includes(holder);
}

/** The keys that the app takes from whatever has the focus. */
export function keysWantedFrom(holder: Holder): string[] {
  const heard = SHORTCUTS.flatMap((each) =>
    each.keys.filter((name) => isHeard(each, { name, holder })),
  );
  return unique(heard);
}

/** Runs the first handler that has a use for the key, and says whether there was one. */
export function handleKey(key: Keystroke, ...candidates: Handlers[]): boolean {
  for (const shortcut of SHORTCUTS) {
    const { name, keys } = shortcut;
    const handler = candidates.find((each) => each[name] !== undefined)?.[name];
    if (handler === undefined || !isHeard(shortcut, key)) continue;
    handler(keys.indexOf(key.name));
    return true;
  }
  return false;
}
