import type { Member, Tab } from '@/api';
import { i18n } from '@/i18n';

export function findMember(tab: Tab, memberId: string | null): Member | undefined {
  return tab.members.find((member) => member.id === memberId);
}

/** The member's own name. An entry can load before the tab that lists its new member. */
export function getMemberName(tab: Tab, memberId: string | null): string {
  return findMember(tab, memberId)?.name ?? i18n.t('tabs.someone');
}

/** The member's name, or "You". */
export function getMemberLabel(tab: Tab, memberId: string | null): string {
  return memberId === tab.ownMemberId ? i18n.t('common.you') : getMemberName(tab, memberId);
}

/** For sentences: "You", or the first name unless another member has the same one. */
export function getShortLabel(tab: Tab, memberId: string | null): string {
  const label = getMemberLabel(tab, memberId);
  const firstName = getFirstName(label);
  const isAmbiguous = tab.members.some(
    (member) => member.id !== memberId && getFirstName(member.name) === firstName,
  );
  // A member without an account can be named by a phrase, such as "Former member".
  return isAmbiguous || !findMember(tab, memberId)?.userId ? label : firstName;
}

function getFirstName(name: string): string {
  return name.replace(/ .*/, '');
}

/** The user first, then the others in joining order. */
export function listCurrentMembers(tab: Tab): Member[] {
  const members = tab.members.filter((member) => !member.hasLeft);
  return [
    ...members.filter((member) => member.id === tab.ownMemberId),
    ...members.filter((member) => member.id !== tab.ownMemberId),
  ];
}
