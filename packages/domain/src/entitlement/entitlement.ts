import { z } from 'zod';
import { DAY_MS } from '../time';

const TRIAL_MS = 3 * DAY_MS;
/** How long the last answer of the app store holds while the store is unreachable. */
const VERIFICATION_LIFETIME_MS = 7 * DAY_MS;

/** From the longest to the shortest. */
export const PAID_PLANS = ['lifetime', 'yearly', 'weekly'] as const;
export type PaidPlan = (typeof PAID_PLANS)[number];

export const PLAN_NAMES: Record<PaidPlan, string> = {
  lifetime: 'Lifetime',
  yearly: 'Yearly',
  weekly: 'Weekly',
};

export const entitlementSchema = z.object({
  installAt: z.iso.datetime(),
  trialEndsAt: z.iso.datetime(),
  plan: z.enum(['none', ...PAID_PLANS]),
  /** Whether the app store reported a valid purchase at `lastVerifiedAt`. */
  active: z.boolean(),
  lastVerifiedAt: z.iso.datetime(),
});
export type Entitlement = z.infer<typeof entitlementSchema>;

export function createTrialEntitlement(installMs: number): Entitlement {
  const installAt = new Date(installMs).toISOString();
  const trialEndsAt = new Date(installMs + TRIAL_MS).toISOString();
  return { installAt, trialEndsAt, plan: 'none', active: false, lastVerifiedAt: installAt };
}

/** Records that the app store reported exactly `ownedPlans` at `nowMs`. */
export function applyOwnedPlans(
  entitlement: Entitlement,
  ownedPlans: readonly Entitlement['plan'][],
  nowMs: number,
): Entitlement {
  const plan = PAID_PLANS.find((paidPlan) => ownedPlans.includes(paidPlan)) ?? 'none';
  return {
    ...entitlement,
    plan,
    active: plan !== 'none',
    lastVerifiedAt: new Date(nowMs).toISOString(),
  };
}

/** Returns when access ends, unless a purchase or a verification comes first. */
export function getAccessEndMs({ trialEndsAt, active, lastVerifiedAt }: Entitlement): number {
  const paidEndMs = active ? Date.parse(lastVerifiedAt) + VERIFICATION_LIFETIME_MS : -Infinity;
  return Math.max(Date.parse(trialEndsAt), paidEndMs);
}

export function hasFeatureAccess(entitlement: Entitlement, nowMs: number): boolean {
  return nowMs < getAccessEndMs(entitlement);
}

/** A started day counts as a whole one. */
export function countTrialDaysLeft({ trialEndsAt }: Entitlement, nowMs: number): number {
  const remainingMs = Math.min(TRIAL_MS, Date.parse(trialEndsAt) - nowMs);
  return Math.max(0, Math.ceil(remainingMs / DAY_MS));
}
