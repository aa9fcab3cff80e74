import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { formatIsoDate, formatRelativeDay, i18n, useTranslation } from '@/i18n';
import { Button, Chip, DateField, Sheet, spacing } from '@/ui';

import { getPeriodRange, PERIODS, type DateRange } from './filters';

const ANY_DATE: DateRange = { startDate: undefined, endDate: undefined };

function describeRange({ startDate, endDate }: DateRange): string | null {
  const start = startDate && formatRelativeDay(startDate);
  const end = endDate && formatRelativeDay(endDate);
  if (start && end) return i18n.t('activity.filters.range', { start, end });
  if (start) return i18n.t('activity.filters.since', { start });
  return end ? i18n.t('activity.filters.until', { end }) : null;
}

type DateFilterProps = { range: DateRange; onChange: (range: DateRange) => void };

export function DateFilter({ range, onChange }: DateFilterProps) {
  const { t } = useTranslation();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const [draft, setDraft] = useState(range);
  const label = t('activity.filters.dates');
  const description = describeRange(range);
  const today = formatIsoDate(new Date());

  function applyRange(nextRange: DateRange) {
    onChange(nextRange);
    setIsSheetVisible(false);
  }

  return (
    <View>
      <Chip
        label={description ?? label}
        accessibilityLabel={t('activity.filters.active', {
          filter: label,
          value: description ?? t('activity.filters.anyDate'),
        })}
        hasMenu
        selected={description !== null}
        onPress={() => {
          setDraft(range);
          setIsSheetVisible(true);
        }}
      />
      <Sheet
        visible={isSheetVisible}
        title={label}
        onClose={() => setIsSheetVisible(false)}
        footer={<Button label={t('activity.filters.apply')} onPress={() => applyRange(draft)} />}
      >
        <View style={styles.periods}>
          <Chip label={t('activity.filters.anyDate')} onPress={() => applyRange(ANY_DATE)} />
          {PERIODS.map((period) => (
            <Chip
              key={period}
              label={t(`activity.filters.periods.${period}`)}
              onPress={() => applyRange(getPeriodRange(period))}
            />
          ))}
        </View>
        <DateField
          label={t('activity.filters.from')}
          value={draft.startDate ?? null}
          maximumDate={draft.endDate ?? today}
          onChange={(startDate) => setDraft({ ...draft, startDate })}
          onClear={() => setDraft({ ...draft, startDate: undefined })}
        />
        <DateField
          label={t('activity.filters.to')}
          value={draft.endDate ?? null}
          minimumDate={draft.startDate}
          maximumDate={today}
          initialDate={today}
          onChange={(endDate) => setDraft({ ...draft, endDate })}
          onClear={() => setDraft({ ...draft, endDate: undefined })}
        />
      </Sheet>
    </View>
  );
}

const styles = StyleSheet.create({
  periods: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
});
