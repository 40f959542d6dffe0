import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { AiReply } from '@/core/protocol/ai/kind';
import type { WriteInput, WriteOutput } from '@/core/protocol/ai/write';

import { CorrectionsCard } from '../assistant/corrections-card';
import { Points } from '../assistant/points';
import { TextCard } from '../assistant/text-card';
import { Banner } from '../components/banner';
import { Heading } from '../components/surfaces';

export function WritingView({
  input,
  engine,
  output,
}: AiReply<WriteOutput> & { input: WriteInput }): ReactElement {
  const { t } = useTranslation();
  const { text, corrections, notes } = output;
  const isUnchanged = input.mode === 'correct' && text === input.text;
  return (
    <>
      {engine === 'rules' && <Banner icon="spellcheck" text={t('output.rulesOnly')} />}
      {corrections.length > 0 && (
        <>
          <Heading>{t('write.corrections')}</Heading>
          <CorrectionsCard text={input.text} corrections={corrections} />
        </>
      )}
      <Heading>{t(isUnchanged ? 'output.noErrors' : `write.results.${input.mode}`)}</Heading>
      <TextCard text={text} language="es" />
      <Points title={t('write.notes')} points={notes} />
    </>
  );
}
