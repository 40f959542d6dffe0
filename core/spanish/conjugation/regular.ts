/** What a verb's forms would be if it were regular, which is what irregularity is measured by. */
import { isFiniteSlot, parseFiniteSlot, PERSONS } from '../slots';
import type { SimpleTense, Slot } from '../slots';
import { removeAcute } from '../syllables';

export type VerbClass = 'ar' | 'er' | 'ir';

/** Endings for persons 1 to 6 and vos. Variants are separated by a slash, and - is a gap. */
type EndingRows = Record<SimpleTense | 'imperative.affirmative' | 'gerund' | 'participle', string>;

function futureRows(
  infinitive: VerbClass,
): Pick<EndingRows, 'indicative.future' | 'indicative.conditional'> {
  const after = (endings: string): string => endings.replace(/\S+/g, `${infinitive}$&`);
  return {
    'indicative.future': after('é ás á emos éis án'),
    'indicative.conditional': after('ía ías ía íamos íais ían'),
  };
}

const ER_AND_IR = {
  'indicative.imperfect': 'ía ías ía íamos íais ían',
  'indicative.preterite': 'í iste ió imos isteis ieron',
  'subjunctive.present': 'a as a amos áis an as/ás',
  'subjunctive.imperfect':
    'iera/iese ieras/ieses iera/iese iéramos/iésemos ierais/ieseis ieran/iesen',
  'subjunctive.future': 'iere ieres iere iéremos iereis ieren',
  gerund: 'iendo',
  participle: 'ido',
};

const ENDINGS: Record<VerbClass, EndingRows> = {
  ar: {
    'indicative.present': 'o as a amos áis an ás',
    'indicative.imperfect': 'aba abas aba ábamos abais aban',
    'indicative.preterite': 'é aste ó amos asteis aron',
    ...futureRows('ar'),
    'subjunctive.present': 'e es e emos éis en es/és',
    'subjunctive.imperfect': 'ara/ase aras/ases ara/ase áramos/ásemos arais/aseis aran/asen',
    'subjunctive.future': 'are ares are áremos areis aren',
    'imperative.affirmative': '- a e emos ad en á',
    gerund: 'ando',
    participle: 'ado',
  },
  er: {
    ...ER_AND_IR,
    ...futureRows('er'),
    'indicative.present': 'o es e emos éis en és',
    'imperative.affirmative': '- e a amos ed an é',
  },
  ir: {
    ...ER_AND_IR,
    ...futureRows('ir'),
    'indicative.present': 'o es e imos ís en ís',
    'imperative.affirmative': '- e a amos id an í',
  },
};

export function splitInfinitive(infinitive: string): { stem: string; verbClass: VerbClass } {
  return {
    stem: infinitive.slice(0, -2),
    verbClass: removeAcute(infinitive.slice(-2)) as VerbClass,
  };
}

/** The regular endings of a simple form: two where -ra and -se compete, none for other slots. */
export function regularEndings(verbClass: VerbClass, slot: Slot): string[] {
  const { tense, person } = isFiniteSlot(slot)
    ? parseFiniteSlot(slot)
    : { tense: slot, person: 1 as const };
  const rows: Partial<Record<string, string>> = ENDINGS[verbClass];
  return rows[tense]?.split(' ')[PERSONS.indexOf(person)]?.split('/') ?? [];
}

/** Haber as an auxiliary, for persons 1 to 6. */
export const AUXILIARY_FORMS: Record<SimpleTense, string[][]> = {
  'indicative.present': cells('he has ha hemos habéis han'),
  'indicative.imperfect': cells('había habías había habíamos habíais habían'),
  'indicative.preterite': cells('hube hubiste hubo hubimos hubisteis hubieron'),
  'indicative.future': cells('habré habrás habrá habremos habréis habrán'),
  'indicative.conditional': cells('habría habrías habría habríamos habríais habrían'),
  'subjunctive.present': cells('haya hayas haya hayamos hayáis hayan'),
  'subjunctive.imperfect': cells(ER_AND_IR['subjunctive.imperfect'].replace(/[^\s/]+/g, 'hub$&')),
  'subjunctive.future': cells(ER_AND_IR['subjunctive.future'].replace(/\S+/g, 'hub$&')),
};

function cells(row: string): string[][] {
  return row.split(' ').map((cell) => cell.split('/'));
}
