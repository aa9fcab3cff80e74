import { useState } from 'react';
import { View } from 'react-native';

import { useTranslation } from '@/i18n';
import { Chip, IconTile, OptionSheet, type IconName, type Option } from '@/ui';

type OptionFilterProps<Value> = {
  label: string;
  /** The title of the option that removes the filter. */
  anyLabel: string;
  anyIcon: IconName;
  options: Option<Value>[];
  value: Value | undefined;
  onChange: (value: Value | undefined) => void;
};

export function OptionFilter<Value extends string>({
  label,
  anyLabel,
  anyIcon,
  options,
  value,
  onChange,
}: OptionFilterProps<Value>) {
  const { t } = useTranslation();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const selectedTitle = options.find((option) => option.value === value)?.title;

  return (
    <View>
      <Chip
        label={selectedTitle ?? label}
        accessibilityLabel={t('activity.filters.active', {
          filter: label,
          value: selectedTitle ?? anyLabel,
        })}
        hasMenu
        selected={value !== undefined}
        onPress={() => setIsSheetVisible(true)}
      />
      <OptionSheet<Value | null>
        visible={isSheetVisible}
        title={label}
        options={[
          { value: null, title: anyLabel, leading: <IconTile icon={anyIcon} /> },
          ...options,
        ]}
        value={value ?? null}
        onSelect={(nextValue) => onChange(nextValue ?? undefined)}
        onClose={() => setIsSheetVisible(false)}
      />
    </View>
  );
}
