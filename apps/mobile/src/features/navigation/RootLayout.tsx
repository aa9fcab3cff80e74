import { useFonts } from 'expo-font';
import { DarkTheme, DefaultTheme, Stack, ThemeProvider } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect } from 'react';

import { ApiProvider } from '@/api';
import { useServices } from '@/services';
import { SessionProvider, useSession } from '@/session';
import { iconFonts, UiProvider, useTheme } from '@/ui';

export function RootLayout() {
  return (
    <UiProvider>
      <ApiProvider>
        <SessionProvider>
          <RootStack />
        </SessionProvider>
      </ApiProvider>
    </UiProvider>
  );
}

function RootStack() {
  const { systemService } = useServices();
  const { scheme, colors } = useTheme();
  const isSignedIn = useSession().token !== null;
  const [areFontsLoaded, fontError] = useFonts(iconFonts);
  const baseTheme = scheme === 'dark' ? DarkTheme : DefaultTheme;

  useEffect(() => {
    if (areFontsLoaded || fontError) SplashScreen.hide();
  }, [areFontsLoaded, fontError]);

  useEffect(() => {
    void systemService.enableScreenPrivacy();
  }, [systemService]);

  return (
    <ThemeProvider
      value={{ ...baseTheme, colors: { ...baseTheme.colors, background: colors.canvas } }}
    >
      <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />
      <Stack screenOptions={{ headerShown: false }}>
        <Stack.Protected guard={isSignedIn}>
          <Stack.Screen name="(app)" options={{ animation: 'fade' }} />
        </Stack.Protected>
        <Stack.Protected guard={!isSignedIn}>
          <Stack.Screen name="(auth)" options={{ animation: 'fade' }} />
        </Stack.Protected>
      </Stack>
    </ThemeProvider>
  );
}
