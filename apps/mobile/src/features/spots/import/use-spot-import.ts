import { useEffect, useState } from 'react';
import { useServices } from '../../../services/services';
import { useStore } from '../../../store/store-hooks';
import { importSpotFile, type ImportFailure, type ImportSuccess } from './import-spot-file';

type ImportState = { status: 'running'; fraction: number } | ImportSuccess | ImportFailure;

/** Imports the file at `uri`. Unmounting before the end cancels the import. */
export function useSpotImport(uri: string): ImportState {
  const services = useServices();
  const store = useStore();
  const [state, setState] = useState<ImportState>({ status: 'running', fraction: 0 });

  useEffect(() => {
    const controller = new AbortController();
    const { signal } = controller;
    function showProgress(fraction: number): Promise<void> {
      setState({ status: 'running', fraction });
      // Unlike a resolved promise, a timer lets the screen render and take a tap on Cancel.
      return new Promise((resolve) => setTimeout(resolve, 0));
    }
    void importSpotFile(store, services, uri, { signal, onProgress: showProgress }).then(
      (result) => {
        if (!signal.aborted) setState(result);
      },
    );
    return () => controller.abort();
  }, [services, store, uri]);

  return state;
}
