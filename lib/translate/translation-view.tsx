import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { TranslateInput, TranslateOutput } from '@/core/protocol/ai/translate';

import { TextCard } from '../assistant/text-card';
import { Heading } from '../components/surfaces';

export function TranslationView({
  input,
  output,
}: {
  input: TranslateInput;
  output: TranslateOutput;
}): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <Heading>{t('translate.result')}</Heading>
      <TextCard text={output.translation} language={input.to} />
    </>
  );
}
