/** The kinds of mistake, each with its name and the reference article that teaches it. */
import type { Language } from '../../protocol/languages';

interface KindInfo {
  name: Record<Language, string>;
  article: string;
}

function kind(article: string, zh: string, en: string, es: string): KindInfo {
  return { article, name: { zh, en, es } };
}

export const KINDS = {
  spelling: kind('spelling-capitals', '拼写', 'Spelling', 'Ortografía'),
  accent: kind('written-accents', '重音符号', 'Written accents', 'Tildes'),
  capitals: kind('spelling-capitals', '大小写', 'Capitals', 'Mayúsculas'),
  punctuation: kind('punctuation', '标点', 'Punctuation', 'Puntuación'),
  gender: kind('gender', '阴阳性一致', 'Gender agreement', 'Concordancia de género'),
  number: kind('plural', '单复数一致', 'Number agreement', 'Concordancia de número'),
  subjectVerb: kind('verb-basics', '主谓一致', 'Subject and verb', 'Sujeto y verbo'),
  irregularForm: kind('irregular-present', '不规则变位', 'Irregular forms', 'Formas irregulares'),
  verbForm: kind(
    'infinitive',
    '原形动词、副动词与分词',
    'Infinitive, gerund and participle',
    'Infinitivo, gerundio y participio',
  ),
  tense: kind('preterite-imperfect', '时态', 'Tense', 'Tiempo verbal'),
  subjunctive: kind('present-subjunctive', '虚拟式', 'Subjunctive', 'Subjuntivo'),
  serEstar: kind('ser-estar', 'ser、estar 与 hay', 'Ser, estar and hay', 'Ser, estar y hay'),
  gustar: kind('gustar', 'gustar 类动词', 'Verbs like gustar', 'Verbos como gustar'),
  personalA: kind('personal-a', '指人宾语前的 a', 'Personal a', 'A personal'),
  preposition: kind('verb-prepositions', '前置词', 'Prepositions', 'Preposiciones'),
  contraction: kind('definite-article', '缩合 al 与 del', 'Al and del', 'Al y del'),
  conjunction: kind('conjunctions', '连词', 'Conjunctions', 'Conjunciones'),
  article: kind('definite-article', '冠词', 'Articles', 'Artículos'),
  shortForm: kind('short-forms', '短尾形式', 'Short forms', 'Apócope'),
  muyMucho: kind('muy-mucho', 'muy 与 mucho', 'Muy and mucho', 'Muy y mucho'),
  comparison: kind('comparison', '比较', 'Comparison', 'Comparación'),
  pronoun: kind('pronoun-placement', '代词', 'Pronouns', 'Pronombres'),
  subjectPronoun: kind(
    'subject-pronouns',
    '主语人称代词',
    'Subject pronouns',
    'Pronombres de sujeto',
  ),
  negation: kind('negation', '否定', 'Negation', 'Negación'),
  wordOrder: kind('word-order', '语序', 'Word order', 'Orden de palabras'),
  calque: kind('tener-expressions', '生硬直译', 'Word-for-word translation', 'Calcos'),
} as const satisfies Record<string, KindInfo>;

export type Kind = keyof typeof KINDS;
export const KIND_IDS = Object.keys(KINDS) as [Kind, ...Kind[]];
