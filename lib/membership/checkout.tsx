import type { ReactElement } from 'react';

import { hasAccess } from '@/core/protocol/membership';

import { useSession } from '../account/session';
import { FailureBanner } from '../api/failure-banner';
import { Button, Chip } from '../components/buttons';
import { Heading } from '../components/surfaces';
import { showToast } from '../components/toast';
import { useTask } from '../hooks/use-task';
import { useText } from '../i18n/text-context';
import { Text, View } from '../platform/primitives';
import { linkTo } from '../shell/links';
import { useMembership } from './membership';
import { SANDBOX_STATES, switchSandbox } from './sandbox-billing';
import type { OpenShop } from './use-shop';

export function Checkout({ billing, offer: { price } }: OpenShop): ReactElement {
  const t = useText();
  const { account } = useSession();
  const membership = useMembership();
  const { isBusy, failure, run } = useTask();
  // A purchase belongs to an account, so each button first leads a signed-out user to one.
  const signedIn = (work: () => Promise<unknown>): (() => void) =>
    account === null ? linkTo('/sign-in') : () => run(work);
  const restore = async (): Promise<void> => {
    showToast(
      t(hasAccess(await billing.restore()) ? 'membership.restored' : 'membership.nothingToRestore'),
    );
  };
  return (
    <View className="gap-2">
      <FailureBanner failure={failure} />
      {!hasAccess(membership) && (
        <Button
          label={price === null ? t('membership.buy') : t('membership.buyAt', { price })}
          disabled={isBusy}
          onPress={signedIn(() => billing.purchase())}
        />
      )}
      <Button quiet label={t('membership.restore')} disabled={isBusy} onPress={signedIn(restore)} />
      <Text className="text-center text-xs text-muted">
        {t(`membership.terms.${billing.store}`)}
      </Text>
      {billing.store === 'sandbox' && account !== null && (
        <View>
          <Heading>{t('membership.sandboxSwitch')}</Heading>
          <View className="flex-row flex-wrap gap-x-2">
            {SANDBOX_STATES.map((state) => (
              <Chip
                key={state}
                label={t(`membership.states.${state}`)}
                checked={state === membership.state}
                onPress={() => run(() => switchSandbox(state))}
              />
            ))}
          </View>
        </View>
      )}
    </View>
  );
}
