import { memo } from 'react';
import type { ReactElement } from 'react';

import type { AiReply } from '@/core/protocol/ai/kind';
import type { WriteInput, WriteOutput } from '@/core/protocol/ai/write';

import { CorrectionsCard } from '../assistant/corrections-card';
import { Points } from '../assistant/points';
import { RulesOnlyNotice } from '../assistant/rules-only-notice';
import { TextCard } from '../assistant/text-card';
import { Heading } from '../components/surfaces';
import { IsFirstDraft, useGradualCount } from '../hooks/use-gradual';
import { useText } from '../i18n/text-context';

export const WritingView = memo(function WritingView({
  input,
  engine,
  output,
}: AiReply<WriteOutput> & { input: WriteInput }): ReactElement {
  const t = useText();
  const { text, corrections, unchecked, notes } = output;
  const isFirstDraft = useGradualCount(output, 0) === 0;
  const isCorrection = input.mode === 'correct';
  const isUnchanged = isCorrection && text === input.text;
  const marked = corrections.length > 0 && (
    <>
      <Heading>{t('write.corrections')}</Heading>
      <CorrectionsCard text={input.text} corrections={corrections} />
    </>
  );
  return (
    <IsFirstDraft value={isFirstDraft}>
      {engine === 'rules' && <RulesOnlyNotice unchecked={unchecked} />}
      {isCorrection && marked}
      {!(isUnchanged && unchecked.length > 0) && (
        <>
          <Heading>{t(isUnchanged ? 'output.noErrors' : `write.results.${input.mode}`)}</Heading>
          <TextCard text={text} language="es" />
        </>
      )}
      <Points title={t('write.notes')} points={notes} />
      {!isCorrection && marked}
    </IsFirstDraft>
  );
});
