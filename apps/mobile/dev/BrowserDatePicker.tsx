import { useState } from 'react';

import { formatIsoDate, parseDate, useTranslation } from '@/i18n';
import { Button, radius, Sheet, spacing, typography, useTheme, type DatePickerProps } from '@/ui';

/** Stands in for the native date picker, which has no browser implementation. */
export function BrowserDatePicker({
  visible,
  title,
  value,
  minimumDate,
  maximumDate,
  onSelect,
  onClose,
}: DatePickerProps) {
  const { t } = useTranslation();
  const { colors, scheme } = useTheme();
  const [draft, setDraft] = useState<{ isoDate: string; isValid: boolean } | null>(null);
  const isoDate = draft?.isoDate ?? formatIsoDate(value);

  return (
    <Sheet
      visible={visible}
      title={title}
      onClose={onClose}
      onClosed={() => setDraft(null)}
      footer={
        <Button
          label={t('common.done')}
          disabled={draft?.isValid === false}
          onPress={() => {
            onSelect(parseDate(isoDate));
            onClose();
          }}
        />
      }
    >
      <input
        type="date"
        required
        data-testid="date-picker"
        value={isoDate}
        min={minimumDate && formatIsoDate(minimumDate)}
        max={maximumDate && formatIsoDate(maximumDate)}
        onChange={({ target }) =>
          setDraft({ isoDate: target.value, isValid: target.validity.valid })
        }
        style={{
          padding: spacing.lg,
          border: 0,
          borderRadius: radius.button,
          fontFamily: 'system-ui',
          fontSize: typography.body.fontSize,
          color: colors.textPrimary,
          background: colors.card,
          colorScheme: scheme,
        }}
      />
    </Sheet>
  );
}
