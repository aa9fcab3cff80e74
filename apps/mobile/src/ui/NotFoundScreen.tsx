import { router } from 'expo-router';

import { useTranslation } from '@/i18n';

import { EmptyView } from './EmptyView';
import { Screen } from './Screen';

export function NotFoundScreen() {
  const { t } = useTranslation();

  return (
    <Screen leading="close">
      <EmptyView
        icon="compass-outline"
        title={t('navigation.notFound.title')}
        message={t('navigation.notFound.message')}
        action={{ label: t('navigation.notFound.action'), onPress: () => router.replace('/') }}
      />
    </Screen>
  );
}
