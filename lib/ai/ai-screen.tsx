import { useEffect, useState } from 'react';
import type { ReactElement, ReactNode } from 'react';

import { hasAccess } from '@/core/protocol/membership';

import { useConnection } from '../api/connection';
import { Banner } from '../components/banner';
import { Dock, Screen } from '../components/screen';
import { useText } from '../i18n/text-context';
import { checkMembership, useMembership } from '../membership/membership';
import { PaywallScreen } from '../membership/paywall-screen';

interface AiScreenProps {
  title: string;
  /** Shown on the Paywall too, so that saved outputs stay within reach. */
  actions?: ReactNode;
  worksOffline?: boolean;
  children: ReactNode;
}

/** The frame of every AI feature. Whoever is no member sees the Paywall in its place. */
export function AiScreen({
  title,
  actions,
  worksOffline = false,
  children,
}: AiScreenProps): ReactElement {
  const t = useText();
  const { isOnline } = useConnection();
  const isMember = hasAccess(useMembership());
  // A membership that ends while the screen is open must not take away what has been typed.
  const [wasMember, setWasMember] = useState(isMember);
  if (isMember && !wasMember) setWasMember(true);
  useEffect(checkMembership, []);
  if (!wasMember) return <PaywallScreen actions={actions} />;
  return (
    <Screen title={title} actions={actions}>
      {!isOnline && !worksOffline && (
        <Dock>
          <Banner icon="wifi-off" text={t('ai.needsConnection')} />
        </Dock>
      )}
      {children}
    </Screen>
  );
}
