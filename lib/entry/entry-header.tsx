import { useState } from 'react';
import type { ReactElement } from 'react';

import type { Page } from '@/core/dictionary/entry-page';
import { pronounce } from '@/core/spanish/pronunciation';

import { Chip } from '../components/buttons';
import { Badge } from '../components/surfaces';
import { useText } from '../i18n/text-context';
import { Shortcuts } from '../keyboard/use-shortcuts';
import { MarkedWord, NoteCards, useEntryHighlights } from '../notes/entry-notes';
import { ExamFrequency } from '../papers/exam-frequency';
import { Text, View } from '../platform/primitives';
import { IpaLine } from '../pronunciation/word-sound';
import { linkTo, openConjugation, prepare } from '../shell/links';
import { speak, startPlaying } from '../speech/player';
import { SpeakButton } from '../speech/speak-button';
import { useFittingSize } from '../theme/large-text';
import { FeminineEnding } from '../words/feminine-ending';
import { citationForm } from '../words/notation';
import { FormLine } from '../words/word-row';
import { PronunciationSheet } from './pronunciation-sheet';

const BAND_SIZES = [1000, 2000, 4000, 6000];

export function EntryHeader({
  entry: { headword, sections },
  typed,
  examCounts,
}: Page): ReactElement {
  const t = useText();
  const [isSheetOpen, setSheetOpen] = useState(false);
  const highlights = useEntryHighlights(headword);
  const lemmas = sections.map(({ lemma }) => lemma);
  const [lead] = lemmas;
  const word = lead === undefined ? headword : citationForm(lead);
  const size = useFittingSize(word, 'text-3xl', 76);
  const pronunciation = lead?.pos === 'abbreviation' ? null : pronounce(word);
  const bandSize = BAND_SIZES[Math.min(...lemmas.map(({ band }) => band ?? Infinity)) - 1];
  const isVerb = lemmas.some(({ pos }) => pos === 'verb') && !headword.includes(' ');
  const via = typed?.via ?? null;
  const verbForm = typed?.lemma.pos === 'verb' ? via : null;
  const conjugate = (): void => openConjugation(headword, verbForm);
  return (
    <View className="px-4 pb-1">
      <Shortcuts
        speak={() => startPlaying(speak(word))}
        conjugate={isVerb ? conjugate : undefined}
      />
      <View className="flex-row items-center">
        <Text role="heading" className={`flex-1 font-bold text-ink ${size}`}>
          <MarkedWord highlights={highlights}>{word}</MarkedWord>
          {lead !== undefined && <FeminineEnding lemma={lead} wordSize={size} />}
        </Text>
        <SpeakButton large text={word} />
      </View>
      <View className="flex-row flex-wrap items-center gap-x-3">
        {pronunciation !== null && <IpaLine pronunciation={pronunciation} />}
        {bandSize !== undefined && !headword.includes(' ') && (
          <Badge>{t('entry.band', { size: bandSize })}</Badge>
        )}
        <ExamFrequency counts={examCounts} />
      </View>
      {typed !== undefined && via !== null && (
        <View className="mt-2 rounded-card bg-tint px-3 py-2">
          <FormLine lemma={typed.lemma} via={via} />
        </View>
      )}
      <View className="mt-1 flex-row flex-wrap gap-x-2">
        {isVerb && (
          <Chip
            icon="table-large"
            label={t('conjugation.title')}
            onPressIn={() => openConjugation(headword, verbForm, prepare)}
            onPress={conjugate}
          />
        )}
        <Chip
          icon="account-voice"
          label={t('speech.title')}
          onPress={() => {
            setSheetOpen(true);
          }}
        />
        <Chip
          icon="pencil-outline"
          label={t('ai.names.sentence')}
          onPress={linkTo('/practice', { word: headword })}
        />
      </View>
      <NoteCards highlights={highlights} />
      {isSheetOpen && (
        <PronunciationSheet
          word={word}
          onClose={() => {
            setSheetOpen(false);
          }}
        />
      )}
    </View>
  );
}
