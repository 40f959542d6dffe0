import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Row } from '../components/surfaces';
import { useText } from '../i18n/text-context';
import { linkTo } from '../shell/links';
import { useMembership } from './membership';

export function useMembershipLine(): string {
  const { t, i18n } = useTranslation();
  const { state, expiresAt } = useMembership();
  const date = new Date(expiresAt ?? 0).toLocaleDateString(i18n.language, { dateStyle: 'medium' });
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
