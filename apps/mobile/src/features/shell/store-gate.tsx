import { useEffect, useState, type PropsWithChildren, type ReactElement } from 'react';
import { useServices } from '../../services/services';
import { openStore, type OpenStoreResult } from '../../store/open-store';
import { StoreContext } from '../../store/store-hooks';
import { StoreFailureScreen } from './store-failure-screen';

/** Renders `children` once the store has loaded. The splash screen covers the wait. */
export function StoreGate({ children }: PropsWithChildren): ReactElement | null {
  const { splashScreen, storage } = useServices();
  const [result, setResult] = useState<OpenStoreResult | null>(null);

  useEffect(() => {
    if (result) splashScreen.hide();
    else void openStore(storage).then(setResult);
  }, [result, splashScreen, storage]);

  function archiveAndRetry(): void {
    storage.archiveRows().then(
      () => setResult(null),
      (error: unknown) => setResult({ status: 'unreadable', cause: String(error) }),
    );
  }

  if (!result) return null;
  if (result.status === 'ready') return <StoreContext value={result}>{children}</StoreContext>;
  return (
    <StoreFailureScreen
      failure={result}
      onRetry={() => setResult(null)}
      onArchive={archiveAndRetry}
    />
  );
}
