/** Where the tables of conjugate-esp need a choice or a correction. */
import type { Slot } from '@/core/spanish/slots';

/**
 * The library gives several models for some verbs, in no useful order, and some belong to
 * obsolete homographs (acostar "to come alongside": acosto). These are the living ones,
 * the usual one first.
 */
export const LIVING_MODELS: Record<string, string[]> = {
  acostar: ['contar'],
  aforar: ['hablar'],
  apostar: ['contar', 'hablar'],
  arrendar: ['acertar'],
  asestar: ['hablar'],
  atentar: ['hablar'],
  aterrar: ['hablar', 'acertar'],
  atestar: ['hablar'],
  atorar: ['hablar'],
  auxiliar: ['hablar', 'vaciar'],
  colar: ['contar'],
  derrocar: ['sacar'],
  enrocar: ['sacar'],
  follar: ['hablar'],
  mecer: ['vencer'],
  reinar: ['hablar'],
  responder: ['temer'],
  templar: ['hablar'],
};

/** Cells that replace the library's. */
export const CORRECTED_CELLS: Record<string, Partial<Record<Slot, string[]>>> = {
  haber: { 'indicative.present/3': ['ha', 'hay'] },
  ir: {
    'imperative.affirmative/4': ['vamos', 'vayamos'],
    'imperative.affirmative/vos': ['andá'],
  },
  freír: { participle: ['frito', 'freído'] },
  sofreír: { participle: ['sofrito', 'sofreído'] },
  refreír: { participle: ['refrito', 'refreído'] },
  imprimir: { participle: ['impreso', 'imprimido'] },
  proveer: { participle: ['provisto', 'proveído'] },
  desproveer: { participle: ['desprovisto', 'desproveído'] },
};
