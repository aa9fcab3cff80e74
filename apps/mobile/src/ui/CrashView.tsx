import * as SplashScreen from 'expo-splash-screen';
import { useEffect } from 'react';
import { View } from 'react-native';

import { useTranslation } from '@/i18n';

import { EmptyView } from './EmptyView';
import { createStyles, SCREEN_MARGIN, ThemeProvider } from './theme';

type CrashViewProps = { retry: () => unknown };

/** The root error boundary's view. It replaces the app's providers, so it has its own theme. */
export function CrashView({ retry }: CrashViewProps) {
  // A crash during launch happens before the root layout has hidden the splash screen.
  useEffect(() => SplashScreen.hide(), []);

  return (
    <ThemeProvider>
      <CrashMessage retry={retry} />
    </ThemeProvider>
  );
}

function CrashMessage({ retry }: CrashViewProps) {
  const { t } = useTranslation();
  const styles = useStyles();

  return (
    <View style={styles.screen}>
      <EmptyView
        icon="alert-circle-outline"
        tone="negative"
        title={t('navigation.crash.title')}
        message={t('navigation.crash.message')}
        action={{ label: t('navigation.crash.action'), onPress: retry }}
      />
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  screen: {
    flex: 1,
    justifyContent: 'center',
    padding: SCREEN_MARGIN,
    backgroundColor: colors.canvas,
  },
}));
