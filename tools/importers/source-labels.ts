/** Maps the sources' tags, regions and topics onto the dictionary's labels. */
import { unique } from '@/core/collections';
import { labelKind } from '@/core/dictionary/labels';
import type { Label } from '@/core/dictionary/labels';

const TAGS: Partial<Record<Label, string>> = {
  'tr.': 'transitive vt vtr vit vitr',
  'intr.': 'intransitive vi vit vir vitr',
  'prnl.': 'reflexive pronominal vr vp vrr',
  'impers.': 'impersonal',
  'pl.': 'in-the-plural in-plural chiefly-in-the-plural',
  'Esp.': 'spain andalusia canary-islands',
  'Am.': 'latin-america america south-america bolivia ecuador paraguay',
  'Méx.': 'mexico',
  'Arg.': 'argentina uruguay rioplatense río-de-la-plata lunfardo',
  'Col.': 'colombia',
  'Chil.': 'chile',
  'Per.': 'peru',
  'Ven.': 'venezuela',
  'Carib.': 'caribbean cuba dominican-republic puerto-rico',
  'CAm.': 'central-america el-salvador guatemala honduras nicaragua costa-rica panama',
  'coloq.': 'colloquial informal familiar childish',
  'form.': 'formal',
  'lit.': 'literary poetic',
  'jerg.': 'slang',
  'vulg.': 'vulgar',
  'desp.': 'derogatory pejorative offensive',
  'fig.': 'figuratively figurative',
  'ant.': 'obsolete archaic dated outdated',
  'rar.': 'rare uncommon',
  'Med.': 'medicine anatomy pathology surgery pharmacology',
  'Der.': 'law legal',
  'Econ.': 'economics finance',
  'Inform.': 'computing internet',
  'Dep.': 'sports soccer baseball',
  'Gram.': 'grammar linguistics',
  'Mat.': 'geometry mathematics',
  'Mús.': 'music',
  'Rel.': 'religion christianity',
  'Mil.': 'military',
  'Quím.': 'chemistry organic-compound',
  'Fís.': 'physics',
  'Biol.': 'biology botany zoology enzyme protein cytology',
  'Pol.': 'politics',
};
/** More countries than this are shown as Latin America. */
const MOST_REGIONS = 3;

export function labelsOf(tags: readonly string[]): Label[] {
  const names = tags.map((tag) => tag.trim().toLowerCase().replaceAll(' ', '-'));
  const labels = Object.entries(TAGS)
    .filter(([, known]) => known.split(' ').some((name) => names.includes(name)))
    .map(([label]) => label as Label);
  const isAmerican = (label: Label): boolean => labelKind(label) === 'region' && label !== 'Esp.';
  const isWidespread = labels.includes('Am.') || labels.filter(isAmerican).length > MOST_REGIONS;
  // Wiktionary files a topic under its parents too (computing under mathematics): keep the first.
  const field = labels.find((label) => labelKind(label) === 'field');
  return unique(
    labels
      .filter((label) => labelKind(label) !== 'field' || label === field)
      .map((label) => (isWidespread && isAmerican(label) ? 'Am.' : label)),
  );
}
