import { useTranslation } from '@/i18n';
import { useMoneyLock } from '@/session';
import { Group, IconTile, ListRow } from '@/ui';

export const MANUAL_OPTIONS = [
  { name: 'paste', href: '/pix/paste', icon: 'clipboard-outline' },
  { name: 'key', href: '/pix/key', icon: 'key-outline' },
] as const;

/** The ways to pay that need no camera. */
export function ManualOptions({ onSelect }: { onSelect: (href: string) => void }) {
  const { t } = useTranslation();
  const isLocked = useMoneyLock() !== null;

  return (
    <Group>
      {MANUAL_OPTIONS.map(({ name, href, icon }) => (
        <ListRow
          key={name}
          title={t(`pix.${name}.title`)}
          subtitle={t(`pix.${name}.subtitle`)}
          leading={<IconTile icon={icon} tone="teal" />}
          disabled={isLocked}
          onPress={() => onSelect(href)}
        />
      ))}
    </Group>
  );
}
