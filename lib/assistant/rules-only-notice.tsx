import type { ReactElement } from 'react';

import { Banner } from '../components/banner';
import { useText } from '../i18n/text-context';

/** What is left unjudged when the checker has answered alone. */
export function RulesOnlyNotice({ unchecked }: { unchecked: string[] }): ReactElement {
  const t = useText();
  return (
    <>
      <Banner icon="spellcheck" text={t('output.rulesOnly')} />
      {unchecked.length > 0 && (
        <Banner
          icon="help-circle-outline"
          text={t('output.unchecked', { words: unchecked.join(', ') })}
        />
      )}
    </>
  );
}
