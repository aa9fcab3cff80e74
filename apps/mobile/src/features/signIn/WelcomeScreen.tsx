import { router, useIsFocused } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { CURRENCY_CODES, useTranslation } from '@/i18n';
import {
  Amount,
  Avatar,
  Button,
  createStyles,
  CurrencyFlag,
  DitoMark,
  Icon,
  radius,
  SCREEN_MARGIN,
  shadows,
  spacing,
  Text,
} from '@/ui';

// Below this height the illustration would push the headline under the button.
const MIN_HEIGHT_FOR_ILLUSTRATION = 640;

function ConversationIllustration() {
  const { t } = useTranslation();
  const styles = useStyles();

  return (
    <View aria-hidden style={styles.illustration}>
      <View style={styles.bubble}>
        <Icon name="mic" size={18} color="brand" />
        <Text color="onTabBar" weight="medium" allowFontScaling={false}>
          {t('signIn.welcome.exampleRequest')}
        </Text>
      </View>
      <View style={styles.receipt}>
        <Avatar name={t('signIn.welcome.exampleName')} size={44} />
        <View style={styles.receiptTexts}>
          <Text variant="footnote" color="textSecondary" allowFontScaling={false}>
            {t('signIn.welcome.exampleReply')}
          </Text>
          <Amount variant="title2" amountMinor={5000} currency="USD" />
        </View>
        <Icon name="checkmark-circle" size={28} color="positive" />
      </View>
    </View>
  );
}

export function WelcomeScreen() {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { height } = useWindowDimensions();
  const isFocused = useIsFocused();

  return (
    <View style={[styles.screen, { paddingTop: insets.top, paddingBottom: insets.bottom }]}>
      {isFocused && <StatusBar style="dark" />}
      <ScrollView contentContainerStyle={styles.content}>
        <View style={styles.wordmark}>
          <DitoMark size={30} variant="onBrand" />
          <Text variant="title1" color="onBrand">
            {t('common.appName')}
          </Text>
        </View>
        {height >= MIN_HEIGHT_FOR_ILLUSTRATION && <ConversationIllustration />}
        <View style={styles.texts}>
          <View style={styles.flags}>
            {CURRENCY_CODES.map((currency) => (
              <View key={currency} style={styles.flag}>
                <CurrencyFlag currency={currency} size={28} />
              </View>
            ))}
          </View>
          <Text variant="display" color="onBrand" accessibilityRole="header">
            {t('signIn.welcome.headline')}
          </Text>
          <Text color="onBrandSecondary">{t('signIn.welcome.message')}</Text>
        </View>
      </ScrollView>
      <Button
        label={t('signIn.welcome.start')}
        variant="inverse"
        onPress={() => router.push('/sign-in')}
        style={styles.button}
      />
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.brand },
  content: {
    flexGrow: 1,
    justifyContent: 'space-between',
    gap: spacing.xxl,
    paddingVertical: spacing.lg,
    paddingHorizontal: SCREEN_MARGIN,
  },
  wordmark: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  illustration: { gap: spacing.md },
  bubble: {
    alignSelf: 'flex-end',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.lg,
    paddingHorizontal: spacing.xl,
    borderRadius: radius.sheet,
    borderBottomRightRadius: spacing.xs,
    backgroundColor: colors.tabBar,
  },
  receipt: {
    width: '80%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.lg,
    borderRadius: radius.sheet,
    borderBottomLeftRadius: spacing.xs,
    backgroundColor: colors.card,
    boxShadow: shadows.floating,
  },
  receiptTexts: { flex: 1 },
  texts: { gap: spacing.md },
  flags: { flexDirection: 'row' },
  flag: {
    marginRight: -6,
    borderRadius: radius.pill,
    borderWidth: 2,
    borderColor: colors.brand,
  },
  button: { marginVertical: spacing.md, marginHorizontal: SCREEN_MARGIN },
}));
