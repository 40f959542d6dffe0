/** Who made each open source, as the app shows it. */
import type { Credit } from '@/core/dictionary/pack';

import { MATCHED } from '../importers/matched-chinese';
import { WIKCIONARIO } from '../importers/wikcionario';
import { CHINESE_WIKTIONARY } from '../importers/wiktextract';
import { TATOEBA, WIKTIONARY } from '../importers/wiktionary-2026';
import { DERIVATIONS, THESAURUS } from '../importers/word-lists';

const credit = (
  id: string,
  name: string,
  licence: string,
  url: string,
  more?: Partial<Credit>,
): Credit => ({
  id,
  name,
  licence,
  url,
  origin: 'people',
  ...more,
});

const WIKI_LICENCE = 'CC BY-SA 4.0, GFDL';

export const CREDITS = {
  wikcionario: credit(WIKCIONARIO, 'Wikcionario', WIKI_LICENCE, 'https://es.wiktionary.org'),
  wiktionary: credit(
    WIKTIONARY,
    'Wiktionary',
    'CC BY-SA 3.0 and 4.0, GFDL',
    'https://en.wiktionary.org',
  ),
  chineseWiktionary: credit(
    CHINESE_WIKTIONARY,
    '维基词典',
    WIKI_LICENCE,
    'https://zh.wiktionary.org',
  ),
  matched: credit(
    MATCHED,
    'Wiktionary, Multilingual Central Repository, Chinese Open Wordnet',
    'CC BY-SA 3.0, CC BY 3.0, Chinese Open Wordnet licence',
    'https://github.com/omwn/omw-data',
    { origin: 'matched' },
  ),
  wordClasses: credit(
    'word-classes',
    'spanish-dict-tools',
    'LGPL',
    'https://github.com/jaumeortola/spanish-dict-tools',
  ),
  frequency: credit(
    'frequency',
    'spanish_data',
    'CC BY-SA 3.0',
    'https://github.com/doozan/spanish_data',
  ),
  thesaurus: credit(THESAURUS, 'RLA-ES', 'LGPL 2.1', 'https://github.com/sbosio/rla-es'),
  derivations: credit(DERIVATIONS, 'UniMorph', 'CC BY-SA 3.0', 'https://github.com/unimorph/spa'),
  tatoeba: credit(TATOEBA, 'Tatoeba', 'CC BY 2.0 FR', 'https://tatoeba.org', { kind: 'bank' }),
  flores: credit(
    'flores',
    'FLORES-200',
    'CC BY-SA 4.0',
    'https://github.com/facebookresearch/flores',
    { kind: 'bank' },
  ),
  news: credit(
    'ntrex',
    'NTREX-128',
    'CC BY-SA 4.0',
    'https://github.com/MicrosoftTranslator/NTREX',
    { kind: 'news' },
  ),
  recordings: credit(
    'lingua-libre',
    'Lingua Libre, Wikimedia Commons',
    'CC0, CC BY or CC BY-SA, by recording',
    'https://lingualibre.org',
  ),
};
