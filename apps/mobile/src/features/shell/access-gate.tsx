import type { ReactElement, ReactNode } from 'react';
import { Paywall, PAYWALL_TITLE } from '../../components/paywall/paywall';
import { useHasFeatureAccess } from '../../hooks/use-feature-access';
import { Screen } from '../../ui/screen';
import { TitleBar } from '../../ui/title-bar';

/** The routes, by their path under `app/`, that stay open after the trial. All others are gated. */
const OPEN_ROUTES = [
  // These layouts gate each of their own screens.
  '(tabs)',
  '(tabs)/tools',
  // These show saved data or settings, or lead to them.
  '(tabs)/tools/index',
  '(tabs)/spots',
  'spot',
  'reminders',
  'saved-data',
  'settings',
  '+not-found',
];

type AccessGateProps = { routePath: string; hasNativeHeader: boolean; children: ReactNode };

/**
 * Every navigator wraps its screens in this gate. The Paywall takes the place of a gated screen on
 * the same route, so a purchase reveals the screen that the user asked for.
 */
export function AccessGate({
  routePath,
  hasNativeHeader,
  children,
}: AccessGateProps): ReactElement {
  const hasAccess = useHasFeatureAccess();
  if (hasAccess || OPEN_ROUTES.includes(routePath)) return <>{children}</>;
  const titleProps = hasNativeHeader
    ? { title: PAYWALL_TITLE }
    : { header: <TitleBar title={PAYWALL_TITLE} /> };
  return (
    <Screen {...titleProps}>
      <Paywall />
    </Screen>
  );
}
