import { createContext, use, useState, type ComponentType } from 'react';
import { View } from 'react-native';

import { formatDate, formatIsoDate, parseDate, useTranslation } from '@/i18n';

import { Icon } from './Icon';
import { NativeDatePicker, type DatePickerProps } from './NativeDatePicker';
import { SelectField, type SelectFieldProps } from './SelectField';

/** An entry point can provide another picker where the native one is unavailable. */
export const DatePickerContext = createContext<{ Picker: ComponentType<DatePickerProps> }>({
  Picker: NativeDatePicker,
});

/** Every date is an ISO date such as "2027-01-31". */
type DateFieldProps = Pick<SelectFieldProps, 'label' | 'error' | 'hint' | 'style' | 'onClear'> &
  Pick<DatePickerProps, 'startsFromYear'> & {
    value: string | null;
    onChange: (isoDate: string) => void;
    placeholder?: string;
    minimumDate?: string;
    maximumDate?: string;
    /** Where the picker opens while `value` is null. Defaults to the nearest limit or today. */
    initialDate?: string;
  };

export function DateField({
  value,
  onChange,
  placeholder,
  minimumDate,
  maximumDate,
  initialDate = minimumDate ?? maximumDate,
  startsFromYear,
  style,
  ...fieldProps
}: DateFieldProps) {
  const { t } = useTranslation();
  const { Picker } = use(DatePickerContext);
  const [isPickerVisible, setIsPickerVisible] = useState(false);

  return (
    <View style={style}>
      <SelectField
        {...fieldProps}
        value={value ? formatDate(value) : null}
        placeholder={placeholder ?? t('common.chooseDate')}
        leading={<Icon name="calendar-outline" size={20} color="textSecondary" />}
        onPress={() => setIsPickerVisible(true)}
      />
      <Picker
        visible={isPickerVisible}
        title={fieldProps.label}
        value={parseDate(value || initialDate || new Date())}
        minimumDate={minimumDate ? parseDate(minimumDate) : undefined}
        maximumDate={maximumDate ? parseDate(maximumDate) : undefined}
        startsFromYear={startsFromYear}
        onSelect={(date) => onChange(formatIsoDate(date))}
        onClose={() => setIsPickerVisible(false)}
      />
    </View>
  );
}
