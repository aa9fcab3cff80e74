import { buildMember, buildTab } from '@dev/testing';

import { getShortLabel } from './memberNames';

it('shortens a name to the first name', () => {
  const tab = buildTab({ members: [buildMember('Alex Silva'), buildMember('Maria Lopes')] });

  expect(getShortLabel(tab, 'alex silva')).toBe('Alex');
});

it('keeps the full name when two members share a first name', () => {
  const tab = buildTab({ members: [buildMember('Alex Silva'), buildMember('Alex Chen')] });

  expect(getShortLabel(tab, 'alex silva')).toBe('Alex Silva');
});
