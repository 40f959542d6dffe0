import type { ReactElement } from 'react';

import { Row } from '../components/surfaces';
import { useLanguage } from '../i18n/i18n';
import { useText } from '../i18n/text-context';
import { linkTo } from '../shell/links';
import { useMembership } from './membership';

export function useMembershipLine(): string {
  const t = useText();
  const language = useLanguage();
  const { state, expiresAt } = useMembership();
  const date = new Date(expiresAt ?? 0).toLocaleDateString(language, { dateStyle: 'medium' });
  return t(`membership.lines.${state}`, { date });
}

export function MembershipRow(): ReactElement {
  const t = useText();
  return (
    <Row
      icon="crown-outline"
      title={t('membership.title')}
      detail={useMembershipLine()}
      onPress={linkTo('/paywall')}
    />
  );
}
