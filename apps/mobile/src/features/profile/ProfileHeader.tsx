import { StyleSheet, View } from 'react-native';

import { useTranslation } from '@/i18n';
import { useCurrentUser, useMoneyLock } from '@/session';
import { Avatar, Badge, Banner, spacing, Text } from '@/ui';

export function ProfileHeader() {
  const { t } = useTranslation();
  const { name, handle, email, kycStatus } = useCurrentUser();
  const lock = useMoneyLock();

  return (
    <>
      <View accessible style={styles.header}>
        <Avatar name={name || handle} size={80} />
        <View style={styles.texts}>
          <Text variant="title2" align="center">
            {name || `@${handle}`}
          </Text>
          {name !== '' && (
            <Text variant="subhead" color="textSecondary" align="center">
              @{handle}
            </Text>
          )}
          <Text variant="subhead" color="textSecondary" align="center">
            {email}
          </Text>
        </View>
        {kycStatus === 'verified' && (
          <View>
            <Badge label={t('profile.verified')} tone="positive" icon="shield-checkmark" />
          </View>
        )}
      </View>
      {lock?.reason === 'unverified' && (
        <Banner tone="warning" title={lock.title} message={lock.message} action={lock.action} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  header: { alignItems: 'center', gap: spacing.md },
  texts: { alignSelf: 'stretch', gap: 2 },
});
