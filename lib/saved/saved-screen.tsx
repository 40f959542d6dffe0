import { Redirect } from 'expo-router';
import type { ReactElement } from 'react';

import { SavedFrame } from '../ai/saved-frame';
import { Points } from '../assistant/points';
import { useLanguage } from '../i18n/i18n';
import { useText } from '../i18n/text-context';
import { SAVED_KINDS, useKindParam } from './saved-kinds';

export function SavedScreen(): ReactElement {
  const t = useText();
  const language = useLanguage();
  const kind = useKindParam();
  if (kind === undefined) return <Redirect href="/ai" />;
  const { titleOf, View, needsInput } = SAVED_KINDS[kind];
  return (
    <SavedFrame<never, never> kind={kind} list={{ pathname: '/saved/[kind]', params: { kind } }}>
      {(saved) => (
        <>
          <View {...saved} />
          {needsInput && (
            <Points title={t('saved.input')} points={[titleOf(saved.input, language)]} />
          )}
        </>
      )}
    </SavedFrame>
  );
}
