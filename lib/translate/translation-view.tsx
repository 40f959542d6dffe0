import { memo } from 'react';
import type { ReactElement } from 'react';

import type { TranslateInput, TranslateOutput } from '@/core/protocol/ai/translate';

import { TextCard } from '../assistant/text-card';
import { Heading } from '../components/surfaces';
import { useText } from '../i18n/text-context';

export const TranslationView = memo(function TranslationView({
  input,
  output,
}: {
  input: TranslateInput;
  output: TranslateOutput;
}): ReactElement {
  const t = useText();
  return (
    <>
      <Heading>{t('translate.result')}</Heading>
      <TextCard text={output.translation} language={input.to} />
    </>
  );
});
