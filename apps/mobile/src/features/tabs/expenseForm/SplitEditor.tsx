import type { Tab } from '@/api';
import { formatMoney, useTranslation } from '@/i18n';
import { Group, Section, SegmentedControl } from '@/ui';

import { getMemberLabel, listCurrentMembers } from '../memberNames';
import { EMPTY_SHARE, type ShareValues, type SplitValues } from './expenseValues';
import { EqualShareRow, ExactShareRow, WeightedShareRow } from './ShareRows';
import type { LivePreview } from './useLivePreview';

const SPLIT_MODES = ['equal', 'exact', 'shares'] as const;
const ROWS_BY_MODE = { equal: EqualShareRow, exact: ExactShareRow, shares: WeightedShareRow };

interface SplitEditorProps {
  tab: Tab;
  values: Omit<SplitValues, 'amountText'>;
  live: LivePreview;
  onChange: (values: Partial<Pick<SplitValues, 'splitMode' | 'shareValues'>>) => void;
}

export function SplitEditor({ tab, values, live, onChange }: SplitEditorProps) {
  const { t } = useTranslation();
  const { currency, splitMode, shareValues } = values;
  const ShareRow = ROWS_BY_MODE[splitMode];
  const members = [
    ...listCurrentMembers(tab),
    ...tab.members.filter(({ id, hasLeft }) => hasLeft && id in shareValues),
  ];
  const getShare = (memberId: string) => shareValues[memberId] ?? EMPTY_SHARE;
  const isEveryoneIncluded = members.every(({ id }) => getShare(id).weight > 0);

  function changeShares(memberIds: string[], changes: Partial<ShareValues>) {
    const changed = memberIds.map((id) => [id, { ...getShare(id), ...changes }] as const);
    onChange({ shareValues: { ...shareValues, ...Object.fromEntries(changed) } });
  }

  function formatShare(memberId: string) {
    const share = live.preview?.shares.find((candidate) => candidate.memberId === memberId);
    // An exact share in the tab's own currency would only repeat what was typed.
    const isRedundant = splitMode === 'exact' && currency === tab.currency;
    return share && !isRedundant ? formatMoney(share.amountMinor, tab.currency) : undefined;
  }

  const toggleEveryone = {
    label: t(`tabs.form.${isEveryoneIncluded ? 'selectNone' : 'selectAll'}`),
    onPress: () =>
      changeShares(
        members.map(({ id }) => id),
        { weight: isEveryoneIncluded ? 0 : 1 },
      ),
  };

  return (
    <Section
      title={t('tabs.form.split')}
      action={splitMode === 'equal' ? toggleEveryone : undefined}
    >
      <SegmentedControl
        accessibilityLabel={t('tabs.form.split')}
        options={SPLIT_MODES.map((value) => ({ value, label: t(`tabs.form.modes.${value}`) }))}
        value={splitMode}
        onChange={(mode) => onChange({ splitMode: mode })}
      />
      <Group testID="split-preview">
        {members.map(({ id, name }) => (
          <ShareRow
            key={id}
            name={name}
            label={getMemberLabel(tab, id)}
            currency={currency}
            share={getShare(id)}
            previewText={formatShare(id)}
            isOutdated={live.isOutdated}
            onChange={(changes) => changeShares([id], changes)}
          />
        ))}
      </Group>
    </Section>
  );
}
