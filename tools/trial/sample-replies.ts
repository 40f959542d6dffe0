import type { AiKindName } from '@/core/protocol/ai/kind';

/** The stand-in's fixed output for each kind. */
export const SAMPLE_REPLIES: Partial<Record<AiKindName, unknown>> = {};
