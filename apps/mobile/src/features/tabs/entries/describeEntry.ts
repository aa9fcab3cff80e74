import type { EntrySnapshot, Tab, TabEvent } from '@/api';
import { formatMoney, i18n } from '@/i18n';

import { getShortLabel } from '../memberNames';

const VISIBLE_SHARE_CHANGE_COUNT = 4;

/** An expense's description, or "Alex paid you". */
export function getEntryTitle(tab: Tab, entry: EntrySnapshot): string {
  if (entry.kind === 'expense') return entry.description;
  return i18n.t('tabs.entry.repaid', {
    payer: getShortLabel(tab, entry.payerId),
    recipient: getObjectLabel(tab, entry.recipientId),
  });
}

export function getEventTitle(
  tab: Tab,
  { kind, actorId, memberId, text, after }: TabEvent,
): string {
  if (after?.kind === 'payment') return getEntryTitle(tab, after);
  return i18n.t(`tabs.event.${kind}`, {
    actor: getShortLabel(tab, actorId),
    member: getObjectLabel(tab, memberId),
    entry:
      after?.kind === 'expense' ? quoteText(after.description) : i18n.t('tabs.event.repayment'),
    text,
  });
}

/** The lines below an event's title: what an edit changed, an amount, or a dispute's reason. */
export function getEventDetails(tab: Tab, event: TabEvent): string[] {
  const { kind, text, before, after } = event;
  if (!after) return [];
  if (before)
    return [...describeFieldChanges(tab, before, after), ...describeShareChanges(tab, event)];
  if (kind === 'share_disputed' || kind === 'dispute_withdrawn')
    return text ? [quoteText(text)] : [];
  const amount = formatMoney(after.amountMinor, after.currency);
  return [after.kind === 'cash' ? `${getEntryTitle(tab, after)} ${amount}` : amount];
}

function describeFields(tab: Tab, entry: EntrySnapshot): [label: string, value: string][] {
  return [
    [i18n.t('tabs.form.description'), quoteText(entry.description)],
    [i18n.t('amount.label'), formatMoney(entry.amountMinor, entry.currency)],
    [i18n.t('tabs.entry.paidBy'), getShortLabel(tab, entry.payerId)],
    [i18n.t('tabs.form.split'), i18n.t(`tabs.form.modes.${entry.splitMode}`)],
  ];
}

function describeFieldChanges(tab: Tab, before: EntrySnapshot, after: EntrySnapshot): string[] {
  const oldValues = new Map(describeFields(tab, before));
  return describeFields(tab, after)
    .filter(([label, value]) => value !== oldValues.get(label))
    .map(([label, value]) =>
      i18n.t('tabs.event.change', { label, before: oldValues.get(label) ?? '', after: value }),
    );
}

function describeShareChanges(tab: Tab, { shareChanges }: TabEvent): string[] {
  const lines = shareChanges.slice(0, VISIBLE_SHARE_CHANGE_COUNT).map((change) =>
    i18n.t('tabs.event.change', {
      label: getShortLabel(tab, change.memberId),
      before: formatMoney(change.beforeMinor, tab.currency),
      after: formatMoney(change.afterMinor, tab.currency),
    }),
  );
  const count = shareChanges.length - lines.length;
  return count > 0 ? [...lines, i18n.t('tabs.event.moreChanges', { count })] : lines;
}

/** A member in the middle of a sentence, where "you" is in lower case. */
function getObjectLabel(tab: Tab, memberId: string | null): string {
  return memberId === tab.ownMemberId ? i18n.t('tabs.event.you') : getShortLabel(tab, memberId);
}

function quoteText(text: string): string {
  return i18n.t('tabs.event.quoted', { text });
}
