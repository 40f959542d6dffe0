import type { Pack } from '@/core/dictionary/pack';
import type { AiKind, AiReply } from '@/core/protocol/ai/kind';
import type { Language } from '@/core/protocol/languages';

import type { Settings } from '../settings';
import type { Model } from './model';

export interface Engines {
  packs: Pack[];
  model: Model | null;
  settings: Settings;
}

export interface AiContext extends Engines {
  language: Language;
  /** Aborts when the client leaves, or just before it would give up. */
  signal: AbortSignal;
  /** For an engine's failure that the handler works around. */
  logFailure: (message: string) => void;
}

/** How one kind is answered. */
export interface AiHandler<Input = unknown, Output = unknown> {
  kind: AiKind<Input, Output>;
  /** Null when the engine that it needs is not configured. */
  answer(input: Input, context: AiContext): Promise<AiReply<Output> | null>;
}
