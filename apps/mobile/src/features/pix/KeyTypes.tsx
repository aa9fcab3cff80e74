import type { PixKey } from '@/api';
import { useTranslation } from '@/i18n';
import { Group, IconTile, ListRow, Section, useAnnouncement, type IconName } from '@/ui';

type KeyType = PixKey['keyType'];

const KEY_TYPES: KeyType[] = ['cpf', 'cnpj', 'phone', 'email', 'random'];
const KEY_ICONS: Record<KeyType, IconName> = {
  cpf: 'person-outline',
  cnpj: 'storefront-outline',
  phone: 'phone-portrait-outline',
  email: 'mail-outline',
  random: 'shuffle',
};

interface KeyTypesProps {
  candidates: PixKey[];
  chosenType: KeyType | undefined;
  onChoose: (keyType: KeyType) => void;
}

/** Shows the type of the typed key, asks if it can be two, and lists all five until it is one. */
export function KeyTypes(props: KeyTypesProps) {
  const [candidate, alternative] = props.candidates;

  if (alternative) return <TypeQuestion {...props} />;
  return candidate ? <RecognisedType {...candidate} /> : <TypeExamples />;
}

function TypeQuestion({ candidates, chosenType, onChoose }: KeyTypesProps) {
  const { t } = useTranslation();
  useAnnouncement(t('pix.key.question'));

  return (
    <Section title={t('pix.key.question')}>
      <Group accessibilityRole="radiogroup">
        {candidates.map(({ keyType, formattedKey }) => (
          <ListRow
            key={keyType}
            title={t(`pix.key.types.${keyType}`)}
            subtitle={formattedKey}
            leading={<IconTile icon={KEY_ICONS[keyType]} tone="teal" />}
            selected={keyType === chosenType}
            onPress={() => onChoose(keyType)}
          />
        ))}
      </Group>
    </Section>
  );
}

function RecognisedType({ keyType, formattedKey }: PixKey) {
  const { t } = useTranslation();
  const typeName = t(`pix.key.types.${keyType}`);
  const description = t('pix.key.recognised', { type: typeName });
  useAnnouncement(description);

  return (
    <Group>
      <ListRow
        accessibilityLabel={description}
        label={t('pix.key.type')}
        title={typeName}
        subtitle={formattedKey}
        leading={<IconTile icon={KEY_ICONS[keyType]} tone="teal" />}
      />
    </Group>
  );
}

function TypeExamples() {
  const { t } = useTranslation();

  return (
    <Section title={t('pix.key.typesTitle')}>
      <Group>
        {KEY_TYPES.map((keyType) => (
          <ListRow
            key={keyType}
            title={t(`pix.key.types.${keyType}`)}
            subtitle={t(`pix.key.examples.${keyType}`)}
            leading={<IconTile icon={KEY_ICONS[keyType]} />}
          />
        ))}
      </Group>
    </Section>
  );
}
