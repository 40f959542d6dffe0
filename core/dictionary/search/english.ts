/** Enough English morphology to find a word by one of its forms. */

/** Each word, then its irregular forms. Those that are mostly words of their own (left, lost) are not listed. */
const IRREGULAR = `
be am is are was were been, have has had, do did done, go went gone, say said, make made, get got gotten,
know knew, take took taken, see saw seen, come came, find found, give gave, tell told, feel felt,
become became, bring brought, begin began begun, keep kept, hold held, write wrote, stand stood,
hear heard, mean meant, meet met, run ran, pay paid, sit sat, speak spoke, lead led, grow grew grown,
fall fell, send sent, build built, understand understood, draw drew drawn, spend spent, drive drove driven,
buy bought, wear wore, choose chose, seek sought, throw threw thrown, catch caught, win won,
forget forgot, sell sold, fight fought, teach taught, eat ate eaten, sing sang sung, drink drank,
sleep slept, fly flew flown, swim swam swum, steal stole, hide hid, shake shook, ride rode, wake woke,
lend lent, feed fed, blow blew, hang hung, ring rang, freeze froze, forgive forgave, dig dug,
child children, man men, woman women, foot feet, tooth teeth, mouse mice, goose geese, knife knives,
wife wives, wolf wolves, thief thieves, half halves, shelf shelves`;

const WORD_BY_FORM = new Map(
  IRREGULAR.split(',').flatMap((group) => {
    const [word = '', ...forms] = group.trim().split(' ');
    return forms.map((form): [string, string] => [form, word]);
  }),
);

export function irregularBase(key: string): string | undefined {
  return WORD_BY_FORM.get(key);
}

/** An English word without its plural or verb ending, for when it is not found as typed. */
export function englishStems(key: string): string[] {
  const stem = key.replace(/(?<=...)(?:ie[sd]|e?s|ed|ing)$/, '');
  const stems = [key.replace(/s$/, ''), stem, `${stem}e`, `${stem}y`, stem.replace(/(.)\1$/, '$1')];
  return stem === key ? [] : [...new Set(stems)].filter((each) => each !== key);
}
