import { DAY_MS } from '../time';
import {
  applyOwnedPlans,
  countTrialDaysLeft,
  createTrialEntitlement,
  hasFeatureAccess,
} from './entitlement';

const TRIAL = createTrialEntitlement(0);

describe('hasFeatureAccess', () => {
  it.each([
    { ownedPlans: [], verifiedDay: 1, currentDay: 2.999, expected: true },
    { ownedPlans: [], verifiedDay: 1, currentDay: 3, expected: false },
    { ownedPlans: ['weekly'], verifiedDay: 10, currentDay: 16.999, expected: true },
    { ownedPlans: ['weekly'], verifiedDay: 10, currentDay: 17, expected: false },
    { ownedPlans: [], verifiedDay: 10, currentDay: 10, expected: false },
  ])(
    'returns $expected on day $currentDay for $ownedPlans verified on day $verifiedDay',
    ({ ownedPlans, verifiedDay, currentDay, expected }) => {
      const entitlement = applyOwnedPlans(TRIAL, ownedPlans, verifiedDay * DAY_MS);

      expect(hasFeatureAccess(entitlement, currentDay * DAY_MS)).toBe(expected);
    },
  );
});

describe('applyOwnedPlans', () => {
  it('selects the longest plan', () => {
    expect(applyOwnedPlans(TRIAL, ['weekly', 'lifetime'], 0).plan).toBe('lifetime');
  });
});

describe('countTrialDaysLeft', () => {
  it.each([
    [-0.001, 3],
    [1, 2],
    [2.9, 1],
    [4, 0],
  ])('counts day %d as %d left', (currentDay, expectedCount) => {
    expect(countTrialDaysLeft(TRIAL, currentDay * DAY_MS)).toBe(expectedCount);
  });
});
