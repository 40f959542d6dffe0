import { use } from 'react';
import type { ReactElement } from 'react';

import type { Correction } from '@/core/protocol/ai/corrections';

import { Icon } from '../components/icon';
import { Badge } from '../components/surfaces';
import { IsFirstDraft } from '../hooks/use-gradual';
import { useText } from '../i18n/text-context';
import { Text, View } from '../platform/primitives';
import { ArticleLink } from './article-link';
import { ChangeText } from './inline-corrections';
import { useKindName } from './kind-name';

const FIRST_ROWS = 8;

function CorrectionRow({
  text,
  correction,
}: {
  text: string;
  correction: Correction;
}): ReactElement {
  const t = useText();
  const kindName = useKindName();
  const { severity, kind, reason, article, source } = correction;
  // A mark alone is hard to see, and to find in the text.
  const isMark = /^\p{P}/u.test(text.slice(correction.start));
  const wordBefore =
    isMark &&
    text
      .slice(0, correction.start)
      .split(/[\s\p{P}]/u)
      .at(-1);
  return (
    <ArticleLink article={article} className="gap-1">
      <View className="flex-row flex-wrap items-center gap-x-2">
        <View className="max-w-full grow flex-row flex-wrap items-center gap-x-2">
          <Badge>{kindName(kind)}</Badge>
          {severity === 'style' && (
            <Text className="text-xs text-hint">{t('corrections.style')}</Text>
          )}
          {source === 'model' && (
            <Text className="text-xs text-muted">{t('corrections.byModel')}</Text>
          )}
        </View>
        {article !== null && (
          <View className="-mr-1 flex-row items-center">
            <Text className="text-xs text-link">{t('corrections.article')}</Text>
            <Icon name="chevron-right" size={16} color="link" />
          </View>
        )}
      </View>
      <Text className="text-base text-ink">
        {wordBefore}
        <ChangeText text={text} correction={correction} />
      </Text>
      <Text className="text-sm text-muted">
        {reason === '' ? t('corrections.noReason') : reason}
      </Text>
    </ArticleLink>
  );
}

interface CorrectionListProps {
  text: string;
  corrections: readonly Correction[];
}

/** Each correction with its reason, leading to the article that teaches it. It goes inside a `Card`. */
export function CorrectionList({ text, corrections }: CorrectionListProps): ReactElement {
  const shown = use(IsFirstDraft) ? corrections.slice(0, FIRST_ROWS) : corrections;
  return (
    <>
      {shown.map((correction) => (
        <CorrectionRow key={correction.start} text={text} correction={correction} />
      ))}
    </>
  );
}
