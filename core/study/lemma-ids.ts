/** The spelling inside a lemma's id, which still opens an entry when the id itself is gone. */
export function headwordOf(lemmaId: string): string {
  return lemmaId.replace(/\|.*/, '');
}
