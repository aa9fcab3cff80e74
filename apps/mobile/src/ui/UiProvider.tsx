import type { ReactNode } from 'react';

import { ThemeProvider } from './theme';
import { ToastProvider } from './Toast';

/** Requires a SafeAreaProvider ancestor. */
export function UiProvider({ children }: { children: ReactNode }) {
  return (
    <ThemeProvider>
      <ToastProvider>{children}</ToastProvider>
    </ThemeProvider>
  );
}
