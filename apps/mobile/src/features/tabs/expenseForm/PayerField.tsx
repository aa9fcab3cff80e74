import { useState } from 'react';
import { useController, type Control } from 'react-hook-form';

import type { Tab } from '@/api';
import { useTranslation } from '@/i18n';
import { Avatar, Group, ListRow, OptionSheet } from '@/ui';

import { findMember, getMemberLabel, getMemberName, listCurrentMembers } from '../memberNames';
import type { ExpenseValues } from './expenseValues';

export function PayerField({ tab, control }: { tab: Tab; control: Control<ExpenseValues> }) {
  const { t } = useTranslation();
  const { field, formState } = useController({ control, name: 'payerId' });
  const [isChoosing, setIsChoosing] = useState(false);
  const isFixed = findMember(tab, formState.defaultValues?.payerId ?? null)?.hasLeft;

  return (
    <>
      <Group>
        <ListRow
          label={t('tabs.entry.paidBy')}
          title={getMemberLabel(tab, field.value)}
          subtitle={isFixed ? t('tabs.form.payerLeft') : undefined}
          leading={<Avatar name={getMemberName(tab, field.value)} />}
          onPress={isFixed ? undefined : () => setIsChoosing(true)}
        />
      </Group>
      <OptionSheet
        title={t('tabs.entry.paidBy')}
        visible={isChoosing}
        value={field.value}
        options={listCurrentMembers(tab).map(({ id, name }) => ({
          value: id,
          title: getMemberLabel(tab, id),
          leading: <Avatar name={name} />,
        }))}
        onSelect={field.onChange}
        onClose={() => setIsChoosing(false)}
      />
    </>
  );
}
