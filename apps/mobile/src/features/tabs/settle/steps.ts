import type { PlanStep, Tab } from '@/api';
import { i18n } from '@/i18n';

import { getShortLabel } from '../memberNames';

export type StepAction = 'viewRequest' | 'payPart' | 'record';

export function isOwnStep({ ownMemberId }: Tab, { debtorId, creditorId }: PlanStep): boolean {
  return debtorId === ownMemberId || creditorId === ownMemberId;
}

export function describeStep(tab: Tab, { debtorId, creditorId }: PlanStep): string {
  const names = { debtor: getShortLabel(tab, debtorId), creditor: getShortLabel(tab, creditorId) };
  if (debtorId === tab.ownMemberId) return i18n.t('tabs.settle.youPay', names);
  if (creditorId === tab.ownMemberId) return i18n.t('tabs.settle.paysYou', names);
  return i18n.t('tabs.settle.pays', names);
}

export function listStepActions({ requestId, canPay, canRecord }: PlanStep): StepAction[] {
  const actions: StepAction[] = [];
  if (requestId) actions.push('viewRequest');
  if (canPay) actions.push('payPart');
  if (canRecord) actions.push('record');
  return actions;
}
