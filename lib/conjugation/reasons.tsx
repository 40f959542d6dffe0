import type { ReactElement } from 'react';

import { groupBy } from '@/core/collections';
import { IRREGULARITY_ARTICLES } from '@/core/reference/links';
import type { Reason } from '@/core/spanish/conjugation/changes';

import { useText } from '../i18n/text-context';
import { Text } from '../platform/primitives';
import { TextLink } from '../platform/tab-stops';
import { openArticle } from '../shell/links';

export const CHANGE_COLORS: Record<Reason['kind'], string> = {
  irregular: 'text-wrong',
  spelling: 'text-hint',
};

/** Why forms change: a line for true irregularities, and one for spelling. Each reason opens its article. */
export function ReasonLines({ reasons }: { reasons: Reason[] }): ReactElement {
  const t = useText();
  return (
    <>
      {Array.from(
        groupBy(reasons, ({ kind }) => kind),
        ([kind, group]) => (
          <Text key={kind} className={`text-sm ${CHANGE_COLORS[kind]}`}>
            <Text className="font-semibold">{t(`conjugation.${kind}`)}</Text>
            {group.map((each, place) => (
              <Text key={each.reason}>
                {place > 0 && t('common.listSeparator')}
                <TextLink
                  className="underline"
                  onPress={() => {
                    openArticle(
                      each.kind === 'spelling'
                        ? 'spelling-changes'
                        : IRREGULARITY_ARTICLES[each.reason],
                    );
                  }}
                >
                  {t(`reasons.${each.reason}`)}
                </TextLink>
              </Text>
            ))}
          </Text>
        ),
      )}
    </>
  );
}
