import type { PropsWithChildren, ReactNode } from 'react';
import { lastLocationSetting } from '../../store/schema';
import { useSetting } from '../../store/store-hooks';
import { OnboardingScreen } from './onboarding-screen';

/** No other screen renders without a location, so none has to handle its absence. */
export function OnboardingGate({ children }: PropsWithChildren): ReactNode {
  const [lastLocation, setLastLocation] = useSetting(lastLocationSetting);
  return lastLocation ? children : <OnboardingScreen onSelectLocation={setLastLocation} />;
}
