import type { GeoLocation } from '@golden-hour/domain/geo';
import { useEffect, useEffectEvent, useState } from 'react';
import type { PositionFailure, PositionResult } from '../services/geolocation';
import { useServices } from '../services/services';

type PositionRequest = {
  isPending: boolean;
  failure: PositionFailure | null;
  startRequest: () => void;
};

/** Asks for the device's position on demand. A fix that arrives after unmounting is ignored. */
export function usePositionRequest(
  onFound: (location: GeoLocation) => void,
  initialFailure: PositionFailure | null = null,
): PositionRequest {
  const { geolocation } = useServices();
  const [{ isPending, failure }, setState] = useState({
    isPending: false,
    failure: initialFailure,
  });

  const handleResult = useEffectEvent((result: PositionResult) => {
    setState({ isPending: false, failure: result.status === 'found' ? null : result.status });
    if (result.status === 'found') onFound(result.location);
  });

  useEffect(() => {
    if (!isPending) return;
    let isCancelled = false;
    void geolocation.requestPosition().then((result) => {
      if (!isCancelled) handleResult(result);
    });
    return () => {
      isCancelled = true;
    };
  }, [geolocation, isPending]);

  return { isPending, failure, startRequest: () => setState({ isPending: true, failure: null }) };
}
