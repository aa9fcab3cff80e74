import { focusManager } from '@tanstack/react-query';
import { PersistQueryClientProvider } from '@tanstack/react-query-persist-client';
import { useEffect, useState, type PropsWithChildren } from 'react';
import { AppState } from 'react-native';

import { monitorConnectivity } from './connectivity';
import { createPersistOptions } from './persistence';
import { createQueryClient } from './queryClient';

function monitorAppState(): () => void {
  // `inactive` counts as focused: iOS reports it during Face ID and permission prompts.
  const subscription = AppState.addEventListener('change', (state) =>
    focusManager.setFocused(state !== 'background'),
  );
  return () => subscription.remove();
}

export function ApiProvider({ children }: PropsWithChildren) {
  const [queryClient] = useState(createQueryClient);
  const [persistOptions] = useState(createPersistOptions);

  useEffect(() => monitorConnectivity(), []);
  useEffect(() => monitorAppState(), []);

  return (
    <PersistQueryClientProvider
      client={queryClient}
      persistOptions={persistOptions}
      onSuccess={() => void queryClient.invalidateQueries()}
    >
      {children}
    </PersistQueryClientProvider>
  );
}
