/** Mends the text of outside sources, and tells glosses that are no meanings. */

const MARKUP: [RegExp, string][] = [
  [/\s*:\*.*$|\s*Por ejemplo:(?=\S).*$/s, ''],
  [
    /\^\(\[[^\]]*\]\)|\[cita requerida\]|\^\(cita requerida[^)]*\)?|\{\{[^}]*\}*|<[^>]*>|'{2,}|\{[a-z -]*\}/g,
    '',
  ],
  [/\[\[(?:[^\]|]*\|)?([^\]]*)\]\]/g, '$1'],
  [/\^\(([^)]*)\)/g, '$1'],
  // Sense numbers on a Spanish word point into a page that is not shown.
  [/(?<=\p{Ll}{3})[₀-₉¹²³⁰⁴-⁹][₀-₉,–-]*(?<![,–-])/gu, ''],
  [/(?<=\p{Ll}{4})\d(?=[ ,.;])/gu, ''],
  [/(?: [oy])? [₀-₉]+(?![₀-₉\p{L}])/gu, ''],
  [/\[([^\]]*)\]/g, '($1)'],
  [/[[\]{}|]|\(\s*\)/g, ''],
  [/\s+/g, ' '],
  [/ (?=[.,;:)])/g, ''],
  [/(?<!\.)\.[.,]$/, '.'],
  [/^[\s.,;:*#]+|[\s,;:]+$/g, ''],
];

/** Text that a source cut off ends at its last whole sentence, or else keeps an ellipsis. */
function mendCut(text: string): string {
  if (!/(?:…|\.\.\.)$/.test(text) || text.length < 100) return text;
  const body = text.replace(/(?:…|\.\.\.)$/, '');
  return (
    /^.{30,}\p{Ll}{3}\)?\.(?= \p{Lu})/su.exec(body)?.[0] ?? `${body.replace(/[\s,;:]*\S*$/, '')}…`
  );
}

export function cleanGloss(text: string): string {
  const cleaned = MARKUP.reduce(
    (gloss, [from, to]) => gloss.replace(from, to),
    text.normalize('NFC'),
  );
  return /\p{L}/u.test(cleaned) ? mendCut(cleaned) : '';
}

const NOT_MEANINGS = [
  // Names of people.
  /^(?:apellido|nombre (?:de pila|propio|personal|de (?:mujer|varón))|hipocorístico)(?:[.,]|$| (?:de|español|masculino|femenino|patronímico|toponímico))/i,
  /\b(?:given name|surname)\b(?<!^(?:given name|surname))/i,
  // Inflected forms.
  /^(?:participio|gerundio|infinitivo|plural|femenino|superlativo)(?: \p{L}+){0,2} del? \p{L}+(?: o de \p{L}+)?(?: ?[.(]|$)/iu,
  /^(?:forma (?:del? (?:plural|femenino|masculino|singular)|plural|pronominal|femenina|flexiva|verbal)|(?:primera|segunda|tercera) persona del (?:singular|plural) \()/i,
  /\(uso pronominal de|^\p{L}+, con (?:el|los) (?:pronombres? )?enclíticos?/u,
  /^\(?(?:the |informal |formal )*(?:(?:feminine|masculine|female|plural|singular|reflexive|past|present|superlative|compound|equivalent|participle|gerund|inflection|form) )+of /i,
  /^(?:the |informal |formal )*(?:first|second|third)-person .*\b(?:form|indicative|subjunctive|imperative)\b.* of /i,
  // Spellings that nobody should learn.
  /^(?:grafía (?:obsoleta|anticuada)|(?:obsolete|archaic|eye dialect|dated|nonstandard) (?:spelling|form) of|misspelling of)/i,
];

export function isMeaning(gloss: string): boolean {
  return gloss !== '' && !NOT_MEANINGS.some((pattern) => pattern.test(gloss));
}
