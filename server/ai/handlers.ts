import type { AiHandler } from './handler';

export const HANDLERS: AiHandler[] = [];
