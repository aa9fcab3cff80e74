import { useTranslation } from '@/i18n';
import { Group, IconTile, ListRow } from '@/ui';

const BENEFITS = [
  { key: 'daily', icon: 'sunny-outline', tone: 'brand' },
  { key: 'access', icon: 'lock-open-outline', tone: 'teal' },
  { key: 'variable', icon: 'pulse', tone: 'violet' },
] as const;

export function Benefits() {
  const { t } = useTranslation();

  return (
    <Group>
      {BENEFITS.map(({ key, ...tile }) => (
        <ListRow
          key={key}
          title={t(`savings.benefits.${key}.title`)}
          subtitle={t(`savings.benefits.${key}.message`)}
          leading={<IconTile {...tile} />}
        />
      ))}
    </Group>
  );
}
