import type { ShootPlan } from '@golden-hour/domain/shoot-plan';
import Share from 'lucide-react-native/icons/share';
import { useState, type ReactElement } from 'react';
import { hasCustomName } from '../../store/planning-location';
import { Button, IconButton } from '../../ui/button';
import { SharePlanSheet } from './share-plan-sheet';

const LABEL = 'Share or add to calendar';

type SharePlanButtonProps = {
  createPlan: () => ShootPlan;
  /** Shows only the icon, for the end of a row. */
  isCompact?: boolean;
};

/** "My location" means nothing to the reader of a plan. */
function removeGeneratedName(plan: ShootPlan): ShootPlan {
  return hasCustomName(plan.location)
    ? plan
    : { ...plan, location: { ...plan.location, name: null } };
}

export function SharePlanButton({ createPlan, isCompact }: SharePlanButtonProps): ReactElement {
  const [plan, setPlan] = useState<ShootPlan | null>(null);
  const openSheet = (): void => setPlan(removeGeneratedName(createPlan()));
  return (
    <>
      {isCompact ? (
        <IconButton label={LABEL} glyph={Share} color="secondaryText" onPress={openSheet} />
      ) : (
        <Button label={LABEL} glyph={Share} variant="secondary" onPress={openSheet} />
      )}
      {plan && <SharePlanSheet plan={plan} onClose={() => setPlan(null)} />}
    </>
  );
}
