import { findNextLightWindow } from '@golden-hour/domain/astronomy';
import { canStartCountdown } from '@golden-hour/domain/widgets';
import Timer from 'lucide-react-native/icons/timer';
import TimerOff from 'lucide-react-native/icons/timer-off';
import { useMemo, useState, type ReactElement } from 'react';
import { Platform } from 'react-native';
import { useNowMs } from '../hooks/use-clock';
import { useSelectedLocation } from '../hooks/use-selected-location';
import { useServices } from '../services/services';
import { countdownEndMsSetting } from '../store/schema';
import { useSetting, useStore } from '../store/store-hooks';
import { startCountdown, stopCountdown } from '../tasks/live-countdown';
import { Button } from '../ui/button';
import { Notice } from '../ui/notice';

type RequestStatus = 'pending' | 'started' | 'stopped' | 'denied' | 'failed';

/** Starts and stops the live countdown. It appears as the next light window comes near. */
export function CountdownControl(): ReactElement | null {
  const services = useServices();
  const store = useStore();
  const location = useSelectedLocation();
  const nowMs = useNowMs();
  const [countdownEndMs] = useSetting(countdownEndMsSetting);
  const [status, setStatus] = useState<RequestStatus | null>(null);
  const canStart = useMemo(
    () => canStartCountdown(findNextLightWindow(location, nowMs), nowMs),
    [location, nowMs],
  );

  const isRunning = countdownEndMs !== null && countdownEndMs > nowMs;

  function toggleCountdown(): void {
    setStatus('pending');
    const request = isRunning ? stopCountdown(store, services) : startCountdown(store, services);
    request.then(setStatus, () => setStatus('failed'));
  }

  if (!isRunning && !canStart) return null;
  return (
    <>
      <Button
        label={isRunning ? 'Stop live countdown' : 'Start live countdown'}
        variant="secondary"
        glyph={isRunning ? TimerOff : Timer}
        isBusy={status === 'pending'}
        onPress={toggleCountdown}
      />
      {status === 'denied' && (
        <Notice
          glyph={TimerOff}
          title="The countdown is not allowed"
          message={`Allow ${Platform.OS === 'ios' ? 'Live Activities' : 'notifications'} for Golden Hour to see it on your lock screen.`}
          action={{ label: 'Open Settings', onPress: services.externalLinks.openAppSettings }}
        />
      )}
      {status === 'failed' && (
        <Notice isError message="The countdown did not respond. Try again." />
      )}
    </>
  );
}
