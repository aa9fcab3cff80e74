import { useTranslation } from '@/i18n';
import { Button, goBack, Group, IconTile, Introduction, ListRow, Screen, Section } from '@/ui';

import { IdentityIllustration } from './IdentityIllustration';

const REQUIREMENTS = [
  { name: 'details', icon: 'person-outline', tone: 'brand' },
  { name: 'idPhoto', icon: 'id-card-outline', tone: 'blue' },
  { name: 'selfie', icon: 'happy-outline', tone: 'violet' },
] as const;

export function StartStep({ onStart }: { onStart: () => void }) {
  const { t } = useTranslation();

  return (
    <Screen
      leading="none"
      footer={
        <>
          <Button label={t('onboarding.start.action')} onPress={onStart} />
          <Button label={t('onboarding.start.later')} variant="plain" onPress={goBack} />
        </>
      }
    >
      <IdentityIllustration />
      <Introduction title={t('onboarding.title')} message={t('onboarding.start.message')} />
      <Section footnote={t('onboarding.start.privacy')}>
        <Group>
          {REQUIREMENTS.map(({ name, icon, tone }) => (
            <ListRow
              key={name}
              leading={<IconTile icon={icon} tone={tone} />}
              title={t(`onboarding.${name}.name`)}
              subtitle={t(`onboarding.${name}.summary`)}
            />
          ))}
        </Group>
      </Section>
    </Screen>
  );
}
