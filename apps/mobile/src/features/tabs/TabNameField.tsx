import type { Control } from 'react-hook-form';

import { useTranslation } from '@/i18n';
import { FormTextField } from '@/ui';

const MAX_NAME_LENGTH = 80;

interface TabNameFieldProps {
  control: Control<{ name: string }>;
  autoFocus?: boolean;
  onSubmitEditing: () => void;
}

export function TabNameField(props: TabNameFieldProps) {
  const { t } = useTranslation();

  return (
    <FormTextField
      {...props}
      name="name"
      rules={{ validate: (name) => name.trim() !== '' || t('tabs.create.nameRequired') }}
      label={t('tabs.create.name')}
      placeholder={t('tabs.create.namePlaceholder')}
      maxLength={MAX_NAME_LENGTH}
      enterKeyHint="done"
    />
  );
}
