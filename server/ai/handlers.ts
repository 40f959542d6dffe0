import { askHandler } from './ask/ask-handler';
import { chatHandler } from './chat/chat-handler';
import { explainHandler } from './explain/explain-handler';
import type { AiHandler } from './handler';
import { interpretHandler } from './interpret/interpret-handler';
import { sentenceHandler } from './sentence/sentence-handler';
import { shortTextHandler } from './short-text/short-text-handler';
import { translateHandler } from './translate/translate-handler';
import { writeHandler } from './write/write-handler';

export const HANDLERS: AiHandler[] = [
  askHandler,
  chatHandler,
  explainHandler,
  interpretHandler,
  sentenceHandler,
  shortTextHandler,
  translateHandler,
  writeHandler,
];
