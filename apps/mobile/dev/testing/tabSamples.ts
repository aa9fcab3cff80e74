import { buildPreview } from './samples';

export function buildMember(name, netMinor = 0, overrides = {}) {
  const id = name.toLowerCase();
  return {
    id,
    userId: `user-${id}`,
    name,
    netMinor,
    hasLeft: false,
    canRemove: false,
    ...overrides,
  };
}

/** Sam's view of a USD tab with Alex and Maria, after Alex paid $90.00 for all three. */
export function buildTab(overrides = {}) {
  return {
    id: 'tab-1',
    name: 'Rio',
    currency: 'USD',
    spentMinor: 90_00,
    ownMemberId: 'sam',
    netMinor: -30_00,
    members: [buildMember('Sam', -30_00), buildMember('Alex', 60_00), buildMember('Maria', -30_00)],
    ...overrides,
  };
}

export function buildExpense(overrides = {}) {
  return {
    id: 'entry-1',
    tabId: 'tab-1',
    kind: 'expense',
    description: 'Dinner',
    amountMinor: 90_00,
    currency: 'USD',
    tabAmountMinor: 90_00,
    rate: null,
    splitMode: 'equal',
    payerId: 'alex',
    recipientId: null,
    netMinor: -30_00,
    disputedMinor: 0,
    shares: ['sam', 'alex', 'maria'].map((memberId) => ({
      memberId,
      weight: 1,
      amountMinor: 30_00,
      isDisputed: false,
    })),
    version: 1,
    isDeleted: false,
    canDelete: true,
    createdAt: '2027-01-05T12:00:00Z',
    ...overrides,
  };
}

/** $1.00 split equally in the sample tab. */
export function buildSplitPreview(overrides = {}) {
  return buildPreview({
    amountMinor: 1_00,
    totalMinor: 1_00,
    recipient: null,
    balanceAfterMinor: null,
    tabCurrency: 'USD',
    tabAmountMinor: 1_00,
    tabRate: null,
    unassignedMinor: 0,
    shares: [
      { memberId: 'sam', name: 'Sam', isSelf: true, amountMinor: 34 },
      { memberId: 'alex', name: 'Alex', isSelf: false, amountMinor: 33 },
      { memberId: 'maria', name: 'Maria', isSelf: false, amountMinor: 33 },
    ],
    ...overrides,
  });
}
