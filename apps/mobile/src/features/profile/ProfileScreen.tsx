import Constants from 'expo-constants';
import { router, type Href } from 'expo-router';

import { useDeletion } from '@/features/deletion';
import { useTranslation } from '@/i18n';
import {
  Group,
  IconButton,
  IconTile,
  ListRow,
  Screen,
  Section,
  Text,
  type IconName,
  type Tone,
} from '@/ui';

import { AppearanceRow, DisplayCurrencyRow, TimeZoneRow } from './preferenceRows';
import { ProfileHeader } from './ProfileHeader';
import { SignOutButton } from './SignOutButton';

const LINKS = {
  edit: { href: '/profile/edit', icon: 'person-outline', tone: 'brand' },
  myCode: { href: '/my-code', icon: 'qr-code-outline', tone: 'brand' },
  contacts: { href: '/contacts', icon: 'people-outline', tone: 'brand' },
  cards: { href: '/cards', icon: 'card-outline', tone: 'blue' },
  withdraw: { href: '/withdraw', icon: 'arrow-up-outline', tone: 'blue' },
  recurring: { href: '/recurring', icon: 'repeat-outline', tone: 'blue' },
  savings: { href: '/savings', icon: 'leaf-outline', tone: 'blue' },
  limits: { href: '/profile/limits', icon: 'speedometer-outline', tone: 'blue' },
  notifications: { href: '/profile/notifications', icon: 'notifications-outline', tone: 'violet' },
  devices: { href: '/profile/devices', icon: 'phone-portrait-outline', tone: 'teal' },
  deletion: { href: '/profile/delete', icon: 'trash-outline', tone: 'negative' },
} satisfies Record<string, { href: Href; icon: IconName; tone: Tone }>;

function LinkRow({ name, subtitle }: { name: keyof typeof LINKS; subtitle?: string }) {
  const { t } = useTranslation();
  const { href, icon, tone } = LINKS[name];

  return (
    <ListRow
      leading={<IconTile icon={icon} tone={tone} />}
      title={t(`profile.links.${name}`)}
      subtitle={subtitle}
      onPress={() => router.push(href)}
    />
  );
}

export function ProfileScreen() {
  const { t } = useTranslation();
  const isDeletionRequested = Boolean(useDeletion().data?.requestedAt);

  return (
    <Screen
      title={t('profile.title')}
      action={
        <IconButton
          icon="file-tray-outline"
          accessibilityLabel={t('profile.inbox.title')}
          onPress={() => router.push('/profile/inbox')}
        />
      }
    >
      <ProfileHeader />
      <Group>
        <LinkRow name="edit" />
        <LinkRow name="myCode" />
        <LinkRow name="contacts" />
      </Group>
      <Section size="small" title={t('profile.sections.money')}>
        <Group>
          <LinkRow name="cards" />
          <LinkRow name="withdraw" />
          <LinkRow name="recurring" />
          <LinkRow name="savings" />
          <LinkRow name="limits" />
        </Group>
      </Section>
      <Section size="small" title={t('profile.sections.preferences')}>
        <Group>
          <DisplayCurrencyRow />
          <AppearanceRow />
          <LinkRow name="notifications" />
          <TimeZoneRow />
        </Group>
      </Section>
      <Section size="small" title={t('profile.sections.privacy')}>
        <Group>
          <LinkRow name="devices" />
          <LinkRow
            name="deletion"
            subtitle={isDeletionRequested ? t('deletion.requested') : undefined}
          />
        </Group>
      </Section>
      <SignOutButton />
      <Text variant="footnote" color="textMuted" align="center">
        {t('profile.version', { version: Constants.expoConfig?.version ?? '' })}
      </Text>
    </Screen>
  );
}
