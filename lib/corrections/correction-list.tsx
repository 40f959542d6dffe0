import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Correction } from '@/core/protocol/ai/corrections';

import { Icon } from '../components/icon';
import { Badge } from '../components/surfaces';
import { Touchable } from '../components/touchable';
import { Text, View } from '../platform/primitives';
import { openArticle } from '../shell/links';
import { ChangeText } from './inline-corrections';
import { useKindName } from './kind-name';

const ROW = '-mt-px gap-1 border-t border-rule px-4 py-3';

function CorrectionRow({
  text,
  correction,
}: {
  text: string;
  correction: Correction;
}): ReactElement {
  const { t } = useTranslation();
  const kindName = useKindName();
  const { severity, kind, reason, article, source } = correction;
  const content = (
    <>
      <View className="flex-row items-center gap-2">
        <View className="flex-1 flex-row flex-wrap items-center gap-x-2">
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
        <ChangeText text={text} correction={correction} />
      </Text>
      <Text className="text-sm text-muted">
        {reason === '' ? t('corrections.noReason') : reason}
      </Text>
    </>
  );
  return article === null ? (
    <View className={ROW}>{content}</View>
  ) : (
    <Touchable role="link" className={ROW} onPress={() => openArticle(article)}>
      {content}
    </Touchable>
  );
}

interface CorrectionListProps {
  text: string;
  corrections: readonly Correction[];
}

/** Each correction with its reason, leading to the article that teaches it. It goes inside a `Card`. */
export function CorrectionList({ text, corrections }: CorrectionListProps): ReactElement {
  return (
    <>
      {corrections.map((correction) => (
        <CorrectionRow key={correction.start} text={text} correction={correction} />
      ))}
    </>
  );
}
