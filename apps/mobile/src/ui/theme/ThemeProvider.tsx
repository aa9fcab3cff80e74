import AsyncStorage from '@react-native-async-storage/async-storage';
import { createContext, use, useEffect, useMemo, useState, type ReactNode } from 'react';
import { Appearance, useColorScheme } from 'react-native';

import { themes, type ColorScheme, type Theme } from './themes';

export type AppearancePreference = ColorScheme | 'system';

type AppearanceSetting = {
  preference: AppearancePreference;
  setPreference: (preference: AppearancePreference) => void;
};

const STORAGE_KEY = 'dito.appearance';

const ThemeContext = createContext<Theme>(themes.light);
const AppearanceContext = createContext<AppearanceSetting | null>(null);

/** Applies the preference to native views: the keyboard, date pickers and system dialogs. */
function setNativeColorScheme(preference: AppearancePreference): void {
  Appearance.setColorScheme(preference === 'system' ? 'unspecified' : preference);
}

export function ThemeProvider({ children }: { children: ReactNode }) {
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const [preference, setPreference] = useState<AppearancePreference>('system');

  useEffect(() => {
    void AsyncStorage.getItem(STORAGE_KEY).then((storedValue) => {
      if (storedValue === 'light' || storedValue === 'dark') {
        setPreference(storedValue);
        setNativeColorScheme(storedValue);
      }
    });
  }, []);

  const setting = useMemo<AppearanceSetting>(
    () => ({
      preference,
      setPreference: (nextPreference) => {
        setPreference(nextPreference);
        setNativeColorScheme(nextPreference);
        void AsyncStorage.setItem(STORAGE_KEY, nextPreference);
      },
    }),
    [preference],
  );

  return (
    <AppearanceContext value={setting}>
      <ThemeContext value={themes[preference === 'system' ? systemScheme : preference]}>
        {children}
      </ThemeContext>
    </AppearanceContext>
  );
}

export function useTheme(): Theme {
  return use(ThemeContext);
}

export function useAppearance(): AppearanceSetting {
  const setting = use(AppearanceContext);
  if (setting === null) throw new Error('useAppearance requires a ThemeProvider ancestor');
  return setting;
}
