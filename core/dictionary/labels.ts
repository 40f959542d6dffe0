/** The labels that a sense can carry. Every source's own labels are mapped onto these. */

export const LABELS = {
  verb: ['tr.', 'intr.', 'prnl.', 'cop.', 'aux.', 'impers.'],
  noun: ['pl.', 'm.', 'f.'],
  region: ['Esp.', 'Am.', 'Méx.', 'Arg.', 'Col.', 'Chil.', 'Per.', 'Ven.', 'Carib.', 'CAm.'],
  register: ['coloq.', 'form.', 'lit.', 'jerg.', 'vulg.', 'desp.', 'fig.', 'ant.', 'rar.'],
  // prettier-ignore
  field: [
    'Med.', 'Der.', 'Econ.', 'Inform.', 'Dep.', 'Gram.', 'Mat.',
    'Mús.', 'Rel.', 'Mil.', 'Quím.', 'Fís.', 'Biol.', 'Pol.',
  ],
} as const;

export type LabelKind = keyof typeof LABELS;
export type Label = (typeof LABELS)[LabelKind][number];

const KIND_BY_LABEL = new Map(
  Object.entries(LABELS).flatMap(([kind, labels]) =>
    labels.map((label): [string, LabelKind] => [label, kind as LabelKind]),
  ),
);

export function isLabel(text: string): text is Label {
  return KIND_BY_LABEL.has(text);
}

export function labelKind(label: Label): LabelKind {
  return KIND_BY_LABEL.get(label) ?? 'field';
}

/** Senses that a learner should meet last. */
export function isMarginal(labels: readonly Label[]): boolean {
  return labels.some((label) => label === 'rar.' || label === 'ant.' || label === 'vulg.');
}
