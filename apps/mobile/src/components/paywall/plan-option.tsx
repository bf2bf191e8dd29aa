import { PLAN_NAMES, type PaidPlan } from '@golden-hour/domain/entitlement';
import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { PlanOffer } from '../../services/billing';
import { Icon } from '../../ui/icon';
import { Column, Row } from '../../ui/layout';
import { Text } from '../../ui/text';
import { useColors } from '../../ui/theme';
import { radius, spacing } from '../../ui/tokens';
import { Touchable } from '../../ui/touchable';

const PLAN_TEXTS: Record<PaidPlan, { period: string; description: string }> = {
  weekly: { period: 'a week', description: 'For one trip' },
  yearly: { period: 'a year', description: 'For every season' },
  lifetime: { period: 'once', description: 'No subscription' },
};

/** "€29.99 a year" */
export function formatPrice({ plan, priceText }: PlanOffer): string {
  return `${priceText} ${PLAN_TEXTS[plan].period}`;
}

type PlanOptionProps = { offer: PlanOffer; isSelected: boolean; onSelect: () => void };

export function PlanOption({ offer, isSelected, onSelect }: PlanOptionProps): ReactElement {
  const colors = useColors();
  const { plan, trialDays } = offer;
  const borderColor = isSelected ? colors.accent : colors.surface;
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      onPress={onSelect}
      style={[styles.option, { backgroundColor: colors.surface, borderColor }]}
    >
      <Row gap="md">
        <Icon
          glyph={isSelected ? CircleCheck : Circle}
          color={isSelected ? 'accentText' : 'secondaryText'}
        />
        <Column gap="none" isFlexible>
          <Row isSpread isWrapping>
            <Text variant="heading">{PLAN_NAMES[plan]}</Text>
            <Text variant="label">{formatPrice(offer)}</Text>
          </Row>
          <Text variant="caption" color="secondaryText">
            {trialDays === null ? PLAN_TEXTS[plan].description : `First ${trialDays} days free`}
          </Text>
        </Column>
      </Row>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  option: { padding: spacing.md, borderWidth: 2, borderRadius: radius.card },
});
