import { useState } from 'react';

import { getErrorMessage, QueryState, type DeviceSession } from '@/api';
import { formatDate, formatRelativeDay, useTranslation } from '@/i18n';
import { ConfirmSheet, Group, IconTile, ListRow, Screen, Section, TextButton } from '@/ui';

import { useDevices, useRevokeDevice } from './queries';

function OtherDeviceRow({ device }: { device: DeviceSession }) {
  const { t } = useTranslation();
  const revocation = useRevokeDevice();
  const [isConfirming, setIsConfirming] = useState(false);

  return (
    <>
      <ListRow
        leading={<IconTile icon="phone-portrait-outline" />}
        title={device.deviceName}
        subtitle={t('profile.devices.lastActive', { day: formatRelativeDay(device.lastUsedAt) })}
        trailing={
          <TextButton
            label={t('session.signOut')}
            accessibilityHint={device.deviceName}
            color="negative"
            onPress={() => setIsConfirming(true)}
          />
        }
      />
      <ConfirmSheet
        visible={isConfirming}
        title={t('profile.devices.revokeTitle')}
        message={t('profile.devices.revokeMessage', {
          device: device.deviceName,
          date: formatDate(device.createdAt),
        })}
        confirmLabel={t('profile.devices.revoke')}
        destructive
        loading={revocation.isPending}
        error={revocation.isError ? getErrorMessage(revocation.error) : undefined}
        onConfirm={() => revocation.mutate(device.id, { onSuccess: () => setIsConfirming(false) })}
        onClose={() => setIsConfirming(false)}
        onClosed={revocation.reset}
      />
    </>
  );
}

function DeviceList({ devices }: { devices: DeviceSession[] }) {
  const { t } = useTranslation();
  const currentDevice = devices.find(({ isCurrent }) => isCurrent);
  const otherDevices = devices.filter(({ isCurrent }) => !isCurrent);

  return (
    <>
      {currentDevice && (
        <Section size="small" title={t('profile.devices.current')}>
          <Group>
            <ListRow
              leading={<IconTile icon="phone-portrait-outline" tone="brand" />}
              title={currentDevice.deviceName}
              subtitle={t('profile.devices.since', { date: formatDate(currentDevice.createdAt) })}
            />
          </Group>
        </Section>
      )}
      <Section
        size="small"
        title={t('profile.devices.others')}
        footnote={t('profile.devices.footnote')}
      >
        <Group>
          {otherDevices.length === 0 && <ListRow title={t('profile.devices.none')} />}
          {otherDevices.map((device) => (
            <OtherDeviceRow key={device.id} device={device} />
          ))}
        </Group>
      </Section>
    </>
  );
}

export function DevicesScreen() {
  const { t } = useTranslation();
  const query = useDevices();

  return (
    <Screen title={t('profile.links.devices')} onRefresh={query.refetch}>
      <QueryState query={query}>{(devices) => <DeviceList devices={devices} />}</QueryState>
    </Screen>
  );
}
