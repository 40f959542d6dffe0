/** Writes the index from Chinese, pinyin, English and collocations to senses. */
import { pinyin } from 'pinyin-pro';

import { splitGloss } from '@/core/dictionary/glosses';
import { isMarginal, labelKind } from '@/core/dictionary/labels';
import type { Label } from '@/core/dictionary/labels';
import { rarity } from '@/core/dictionary/lemma-rows';
import type { Lemma, Sense } from '@/core/dictionary/model';
import { chineseKey, englishKey, pinyinKey } from '@/core/dictionary/tokens';
import type { EquivalentLanguage } from '@/core/dictionary/tokens';
import { usageOf } from '@/core/dictionary/usage';
import { hasChinese, keyOf } from '@/core/spanish/text';

import { foldHanziWithTable } from '../chinese';
import { CORE_SOURCE, WORD_PACKS } from '../content/entries';
import type { PackDatabase } from './pack-writer';

/** What counts against a word being the everyday translation, on the scale of `rarity`. */
const COSTS = {
  laterSense: 1.5,
  laterEquivalent: 1.6,
  narrowed: 0.4,
  /** 我 is yo, though me is commoner. */
  objectPronoun: 1.5,
  /** The sense exists only in a phrase, which may have an entry of its own: por ~. */
  inPhrase: 1.2,
  wideRegion: 0.2,
  narrowRegion: 1.5,
  register: 1.2,
  marginal: 3,
  collocation: 3.5,
  wordPack: 1,
  imported: 4,
  withoutParticle: 0.3,
  /** 高兴 is still contento, but 中国 is China before it is chino. */
  nounOfAdjective: 2.5,
  /** 当……时 shares its key with 当时, which means something else. */
  split: 4,
};
const MINOR_SENSE_RANK = 100;
/** Longer English is a definition and not an equivalent. */
const LONGEST_ENGLISH = 4;
const LONGEST_CHINESE = 12;

const WIDE_REGIONS: Label[] = ['Esp.', 'Am.', 'Méx.'];

function sourceCost(source: string): number {
  if (source === CORE_SOURCE) return 0;
  return WORD_PACKS.some((pack) => pack === source) ? COSTS.wordPack : COSTS.imported;
}

/** Y and del are among the commonest words, but not as 然后 and 从. */
function senseRank({ rank, pos }: Lemma, place: number): number {
  const isMinor = pos === 'contraction' || (place > 0 && pos !== 'verb');
  return isMinor ? Math.max(rank, MINOR_SENSE_RANK) : rank;
}

function senseCost({ labels = [], pattern = '', zh = '', source }: Sense, place: number): number {
  const kinds = labels.map(labelKind);
  const isWide = labels.some((label) => WIDE_REGIONS.includes(label));
  return (
    COSTS.laterSense * Math.log(place + 1) +
    (kinds.includes('region') ? COSTS[isWide ? 'wideRegion' : 'narrowRegion'] : 0) +
    (kinds.includes('register') ? COSTS.register : 0) +
    (isMarginal(labels) ? COSTS.marginal : 0) +
    (/（[^）]*宾语/.test(zh) ? COSTS.objectPronoun : 0) +
    (/^(?:a|al|con|de|en|por|sin) [^~]*~/.test(pattern) ? COSTS.inPhrase : 0) +
    sourceCost(source)
  );
}

interface Key {
  language: EquivalentLanguage;
  key: string;
  text: string;
  pinyin?: string;
  cost: number;
}

/** The definition of an adjective that only points to a noun. */
const RELATIONAL =
  /^(?:De \p{Lu}|Del (?!color)|De l[aeo]s? |Natural de|Relacionado|Relativo|Perteneciente)/u;

/** The word that is typed for a longer gloss: 快 for 快的, 以南 for 在……以南. 目的 and 别的 stay whole. */
const BARE_WORDS = [/^(?![目标有别]的$|..+目的$)(.+)的$/, /^(..+)地$/, /^在…+([以之].)$/];

function chineseKeys(text: string, cost: number, definition: string): Key[] {
  if (!hasChinese(text) || text.length > LONGEST_CHINESE) return [];
  const bare = BARE_WORDS.flatMap((pattern) => pattern.exec(text)?.[1] ?? []);
  const bareCost = RELATIONAL.test(definition) ? COSTS.nounOfAdjective : COSTS.withoutParticle;
  return [text, ...bare].flatMap((word): Key[] => {
    const reading = pinyin(word, { nonZh: 'consecutive' });
    const shared = {
      text: word,
      pinyin: reading,
      cost: cost + (word === text ? 0 : bareCost) + (/[^…]…+[^…]/.test(text) ? COSTS.split : 0),
    };
    return [
      { language: 'zh', key: chineseKey(foldHanziWithTable(word)), ...shared },
      { language: 'pinyin', key: pinyinKey(reading), ...shared },
    ];
  });
}

function englishKeys(text: string, cost: number): Key[] {
  const key = englishKey(text);
  const word = text.replace(/^(?:to|an?|the) (?=.)/, '');
  return key.split(' ').length > LONGEST_ENGLISH ? [] : [{ language: 'en', key, text: word, cost }];
}

function glossKeys({ zh = '', en = '', es = '' }: Pick<Sense, 'zh' | 'en' | 'es'>): Key[] {
  const keysOf = (gloss: string, makeKeys: typeof chineseKeys): Key[] =>
    splitGloss(gloss).flatMap(({ text, narrowed }, place) =>
      makeKeys(
        text,
        COSTS.laterEquivalent * Math.log(place + 1) + (narrowed ? COSTS.narrowed : 0),
        es,
      ),
    );
  return [...keysOf(zh, chineseKeys), ...keysOf(en, englishKeys)];
}

export function equivalentWriter(
  db: PackDatabase,
): (id: number, lemma: Lemma, senses: Sense[]) => void {
  const insert = db.prepare('INSERT OR IGNORE INTO equivalent VALUES (?, ?, ?, ?, ?, ?, ?, ?, ?)');
  const insertUsage = db.prepare('INSERT OR IGNORE INTO usage VALUES (?, ?, ?)');
  return (id, lemma, senses) => {
    senses.forEach((sense, place) => {
      const usage = usageOf(sense);
      if (usage !== null) insertUsage.run(id, place, JSON.stringify(usage));
      const write = (keys: Key[], extra: number, gloss?: string, collocation?: string): void => {
        for (const { language, key, text, pinyin: reading, cost } of keys) {
          if (key === '') continue;
          const total = Math.round(
            10 * (rarity(senseRank(lemma, place)) + senseCost(sense, place) + cost + extra),
          );
          insert.run(
            language,
            key,
            total,
            id,
            place,
            text,
            reading ?? null,
            gloss ?? null,
            collocation ?? null,
          );
        }
      };
      write(glossKeys(sense), 0, sense.zh);
      for (const collocation of sense.collocations ?? []) {
        const { es, zh } = collocation;
        const spanish: Key = { language: 'es', key: keyOf(es), text: es, cost: 0 };
        write([spanish, ...glossKeys(collocation)], COSTS.collocation, zh, es);
      }
    });
  };
}
