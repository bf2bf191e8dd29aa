import type { ReactElement } from 'react';
import useSWRMutation from 'swr/mutation';
import { useServices } from '../../services/services';
import { useOpenedStore } from '../../store/store-hooks';
import { verifyEntitlement } from '../../tasks/entitlement';
import { Button } from '../../ui/button';
import { Notice } from '../../ui/notice';

const RESULT_MESSAGES = {
  active: 'Your plan is restored.',
  inactive: 'This store account has no current purchase to restore.',
  unreachable: 'The store could not be reached, or the sign-in was cancelled. Try again.',
};

export function RestoreButton(): ReactElement {
  const services = useServices();
  const openedStore = useOpenedStore();
  const {
    data: result,
    isMutating,
    trigger,
  } = useSWRMutation('restore', () =>
    services.billing.restorePurchases().then(
      () => verifyEntitlement(openedStore, services),
      () => 'unreachable' as const,
    ),
  );
  return (
    <>
      <Button
        label="Restore purchases"
        variant="secondary"
        isBusy={isMutating}
        onPress={() => trigger()}
      />
      {result && <Notice isError={result === 'unreachable'} message={RESULT_MESSAGES[result]} />}
    </>
  );
}
