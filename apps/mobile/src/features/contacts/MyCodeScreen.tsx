import { createURL } from 'expo-linking';
import { View } from 'react-native';

import { useTranslation } from '@/i18n';
import { useServices } from '@/services';
import { MoneyGate, useCurrentUser } from '@/session';
import { Button, createStyles, DitoMark, radius, Screen, spacing, Text } from '@/ui';

import { QrCode } from './QrCode';

const QR_CODE_SIZE = 232;

export function MyCodeScreen() {
  const { t } = useTranslation();
  const { kycStatus } = useCurrentUser();

  // The code needs no connection, but only a verified user can be paid.
  if (kycStatus !== 'verified') return <MoneyGate title={t('contacts.myCode.title')} />;
  return <MyCode />;
}

function MyCode() {
  const { t } = useTranslation();
  const styles = useStyles();
  const { shareService } = useServices();
  const { name, handle } = useCurrentUser();
  const link = createURL(`pay/${handle}`);

  return (
    <Screen
      title={t('contacts.myCode.title')}
      footer={
        <Button
          icon="share-outline"
          label={t('contacts.myCode.share')}
          onPress={() => void shareService.shareText(t('contacts.myCode.text', { link }))}
        />
      }
    >
      <View style={styles.card}>
        <DitoMark variant="onBrand" size={40} />
        <View
          accessible
          accessibilityRole="image"
          accessibilityLabel={t('contacts.myCode.label', { handle })}
        >
          <QrCode value={link} size={QR_CODE_SIZE} />
        </View>
        <View>
          <Text variant="title2" color="onBrand" align="center">
            {name}
          </Text>
          <Text color="onBrandSecondary" align="center">
            @{handle}
          </Text>
        </View>
      </View>
      <Text variant="subhead" color="textSecondary" align="center">
        {t('contacts.myCode.message')}
      </Text>
    </Screen>
  );
}

const useStyles = createStyles(({ colors }) => ({
  card: {
    alignItems: 'center',
    gap: spacing.xl,
    paddingVertical: spacing.xxxl,
    paddingHorizontal: spacing.xl,
    borderRadius: radius.header,
    backgroundColor: colors.brand,
  },
}));
