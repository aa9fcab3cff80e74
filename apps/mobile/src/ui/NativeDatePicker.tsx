import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent, useState } from 'react';
import { Platform, StyleSheet } from 'react-native';

import { useTranslation } from '@/i18n';

import { Button } from './Button';
import { Sheet } from './Sheet';
import { useTheme } from './theme';

export type DatePickerProps = {
  visible: boolean;
  title: string;
  value: Date;
  minimumDate?: Date;
  maximumDate?: Date;
  /** Starts from the year, for a date far from today such as a date of birth. */
  startsFromYear?: boolean;
  onSelect: (date: Date) => void;
  onClose: () => void;
};

function AndroidDatePicker({ visible, onSelect, onClose, ...props }: DatePickerProps) {
  const openDialog = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      mode: 'date',
      value: props.value,
      minimumDate: props.minimumDate,
      maximumDate: props.maximumDate,
      startOnYearSelection: props.startsFromYear,
      onValueChange: (_event, date) => {
        onSelect(date);
        onClose();
      },
      onDismiss: onClose,
    }),
  );

  useEffect(() => {
    if (visible) openDialog();
  }, [visible]);

  return null;
}

function IosDatePicker({ visible, title, value, onSelect, onClose, ...props }: DatePickerProps) {
  const { t } = useTranslation();
  const { colors, scheme } = useTheme();
  const [draftDate, setDraftDate] = useState<Date | null>(null);

  return (
    <Sheet
      visible={visible}
      title={title}
      draggable={!props.startsFromYear}
      onClose={onClose}
      onClosed={() => setDraftDate(null)}
      footer={
        <Button
          label={t('common.done')}
          onPress={() => {
            onSelect(draftDate ?? value);
            onClose();
          }}
        />
      }
    >
      <DateTimePicker
        mode="date"
        display={props.startsFromYear ? 'spinner' : 'inline'}
        value={draftDate ?? value}
        minimumDate={props.minimumDate}
        maximumDate={props.maximumDate}
        onValueChange={(_event, date) => setDraftDate(date)}
        themeVariant={scheme}
        accentColor={colors.brandText}
        style={styles.picker}
        testID="date-picker"
      />
    </Sheet>
  );
}

export const NativeDatePicker = Platform.OS === 'android' ? AndroidDatePicker : IosDatePicker;

const styles = StyleSheet.create({
  picker: { alignSelf: 'center' },
});
