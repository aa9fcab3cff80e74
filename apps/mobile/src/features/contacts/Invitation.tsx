import type { Contact } from '@/api';
import { useTranslation } from '@/i18n';
import { useServices } from '@/services';
import { useCurrentUser } from '@/session';
import { EmptyView } from '@/ui';

/** Explains why `contact` cannot be paid, and offers an invitation if they have no account. */
export function Invitation({ contact }: { contact: Contact }) {
  const { t } = useTranslation();
  const { shareService } = useServices();
  const { handle } = useCurrentUser();
  const { name, email, userId } = contact;

  if (userId) {
    return (
      <EmptyView
        icon="person-remove-outline"
        tone="neutral"
        title={name}
        message={t('contacts.unavailable')}
      />
    );
  }
  return (
    <EmptyView
      icon="mail-outline"
      title={t('contacts.invite.title', { name })}
      message={
        email ? t('contacts.invite.message', { email }) : t('contacts.invite.messageWithoutEmail')
      }
      action={{
        label: t('contacts.invite.action'),
        icon: 'share-outline',
        onPress: () => void shareService.shareText(t('contacts.invite.text', { handle })),
      }}
    />
  );
}
