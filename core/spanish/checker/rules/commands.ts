/** Negative commands, which borrow the subjunctive. */
import { finiteSlot, isFiniteSlot, parseFiniteSlot } from '../../slots';
import type { Rule } from '../rule';

export const NEGATIVE_COMMAND: Rule = {
  id: 'negative-command',
  kind: 'subjunctive',
  article: 'negative-imperative',
  reason: {
    zh: '否定命令要用虚拟式，代词放在动词前面：no 后面的 {from} 应改为 {to}。',
    en: 'A negative command takes the subjunctive, with its pronouns first: {to}, not {from}.',
    es: 'El mandato negativo va en subjuntivo, con el pronombre delante: {to}, no {from}.',
  },
  on: 'VERB&@enclitic&@core',
  fix({ prev, reading }) {
    const [slot] = reading.slots.filter(isFiniteSlot);
    if (slot === undefined || prev.is('!no&@opening')) return undefined;
    const form = reading.formAt(finiteSlot('subjunctive.present', parseFiniteSlot(slot).person));
    return { text: form === undefined ? undefined : [...reading.clitics, form].join(' ') };
  },
};
