import { CameraView, type BarcodeSettings } from 'expo-camera';
import { router, useIsFocused } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { useState } from 'react';
import { ActivityIndicator, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { ApiError } from '@/api';
import { useTranslation } from '@/i18n';
import {
  Button,
  createStyles,
  EmptyView,
  goBack,
  IconButton,
  radius,
  SCREEN_MARGIN,
  spacing,
  Text,
  useAnnouncement,
  useTheme,
} from '@/ui';

import { MANUAL_OPTIONS } from './ManualOptions';
import { useCodeScan } from './useCodeScan';
import { Viewfinder } from './Viewfinder';

const SCANNER_SETTINGS: BarcodeSettings = { barcodeTypes: ['qr'] };

interface ScannerProps {
  hasPermission: boolean;
  onCameraError: () => void;
}

export function Scanner({ hasPermission, onCameraError }: ScannerProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const [isTorchOn, setIsTorchOn] = useState(false);
  const { isReading, error, handleCode, scanAgain } = useCodeScan();

  return (
    <View style={styles.screen}>
      {isFocused && <StatusBar style="light" />}
      {isFocused && hasPermission && (
        <CameraView
          style={StyleSheet.absoluteFill}
          enableTorch={isTorchOn}
          barcodeScannerSettings={SCANNER_SETTINGS}
          onBarcodeScanned={({ data }) => handleCode(data)}
          onMountError={onCameraError}
          testID="pix-camera"
        />
      )}
      <Viewfinder color={error ? 'negative' : 'brand'} />
      <View style={[styles.header, { marginTop: insets.top }]}>
        <IconButton
          icon="close"
          variant="overlay"
          accessibilityLabel={t('common.close')}
          onPress={goBack}
        />
        <View style={styles.pill}>
          <Text variant="headline" color="onTabBar" accessibilityRole="header">
            {t('pix.scan.title')}
          </Text>
        </View>
        <IconButton
          icon={isTorchOn ? 'flashlight' : 'flashlight-outline'}
          variant={isTorchOn ? 'primary' : 'overlay'}
          accessibilityLabel={t(isTorchOn ? 'pix.scan.torchOff' : 'pix.scan.torchOn')}
          onPress={() => setIsTorchOn(!isTorchOn)}
        />
      </View>
      <ScrollView
        alwaysBounceVertical={false}
        contentContainerStyle={[styles.controls, { paddingBottom: insets.bottom + spacing.lg }]}
      >
        {error ? (
          <ScanError error={error} onScanAgain={scanAgain} />
        ) : (
          <Hint isReading={isReading} />
        )}
        <View style={styles.options}>
          {MANUAL_OPTIONS.map(({ name, href, icon }) => (
            <Button
              key={name}
              label={t(`pix.${name}.title`)}
              icon={icon}
              variant="inverse"
              size="compact"
              style={styles.option}
              onPress={() => router.replace(href)}
            />
          ))}
        </View>
      </ScrollView>
    </View>
  );
}

function Hint({ isReading }: { isReading: boolean }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors } = useTheme();
  const message = t(isReading ? 'pix.scan.reading' : 'pix.scan.hint');
  useAnnouncement(message);

  return (
    <View style={styles.pill}>
      {isReading && <ActivityIndicator color={colors.onTabBar} />}
      <Text variant="subhead" weight="medium" color="onTabBar" style={styles.hintText}>
        {message}
      </Text>
    </View>
  );
}

function ScanError({ error, onScanAgain }: { error: ApiError; onScanAgain: () => void }) {
  const { t } = useTranslation();
  const isInvalid = error.code === 'pix_code_invalid';
  useAnnouncement(error.message);

  return (
    <EmptyView
      icon="qr-code-outline"
      tone="negative"
      title={isInvalid ? error.message : t('pix.scan.failedTitle')}
      message={isInvalid ? t('pix.scan.invalidMessage') : error.message}
      action={{ label: t('pix.scan.again'), onPress: onScanAgain }}
    />
  );
}

const useStyles = createStyles(({ colors }) => ({
  screen: { flex: 1, overflow: 'hidden', backgroundColor: colors.tabBar },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingVertical: spacing.xs,
    paddingHorizontal: spacing.md,
  },
  controls: {
    flexGrow: 1,
    justifyContent: 'flex-end',
    gap: spacing.md,
    paddingHorizontal: SCREEN_MARGIN,
  },
  pill: {
    alignSelf: 'center',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.sm,
    paddingHorizontal: spacing.lg,
    borderRadius: radius.card,
    backgroundColor: colors.scrim,
  },
  hintText: { flexShrink: 1 },
  options: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  option: { flexGrow: 1 },
}));
