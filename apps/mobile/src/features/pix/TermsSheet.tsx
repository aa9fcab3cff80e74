import { StyleSheet, View } from 'react-native';

import { ErrorBanner } from '@/api';
import { useTranslation } from '@/i18n';
import { Button, IconTile, Sheet, spacing, Text, type SheetProps } from '@/ui';

import { useCompleteSetup } from './queries';

// The server records TERMS_VERSION as accepted, so a change here increases it.
const TERMS = [
  { name: 'conversion', icon: 'swap-horizontal' },
  { name: 'finality', icon: 'flash-outline' },
  { name: 'refunds', icon: 'arrow-undo-outline' },
  { name: 'privacy', icon: 'shield-checkmark-outline' },
] as const;

export function TermsSheet({ visible, onClose }: Pick<SheetProps, 'visible' | 'onClose'>) {
  const { t } = useTranslation();
  const { mutate, isPending, error } = useCompleteSetup();

  return (
    <Sheet
      title={t('pix.terms.title')}
      visible={visible}
      onClose={onClose}
      dismissible={!isPending}
      footer={
        <>
          <ErrorBanner error={error} />
          <Button
            label={t('pix.terms.accept')}
            loading={isPending}
            onPress={() => mutate(undefined, { onSuccess: onClose })}
          />
        </>
      }
    >
      {TERMS.map(({ name, icon }) => (
        <View key={name} accessible style={styles.term}>
          <IconTile icon={icon} tone="teal" />
          <View style={styles.texts}>
            <Text variant="headline">{t(`pix.terms.${name}.title`)}</Text>
            <Text variant="subhead" color="textSecondary">
              {t(`pix.terms.${name}.message`)}
            </Text>
          </View>
        </View>
      ))}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  term: { flexDirection: 'row', gap: spacing.md },
  texts: { flex: 1, gap: 2 },
});
