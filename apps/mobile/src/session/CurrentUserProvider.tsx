import { useQuery } from '@tanstack/react-query';
import { createContext, use, type PropsWithChildren } from 'react';

import { getMeOptions, QueryState, type User } from '@/api';
import { useTranslation } from '@/i18n';
import { Button, Screen } from '@/ui';

import { useSession } from './SessionProvider';
import { useDeviceSettingsSync } from './useDeviceSettingsSync';

const CurrentUserContext = createContext<User | null>(null);

/** The signed-in user, from the cache or the server. Always present under `app/(app)/`. */
export function useCurrentUser(): User {
  const user = use(CurrentUserContext);
  if (!user) throw new Error('useCurrentUser requires a CurrentUserProvider ancestor');
  return user;
}

export function CurrentUserProvider({ children }: PropsWithChildren) {
  const { t } = useTranslation();
  const { signOut } = useSession();
  const userQuery = useQuery(getMeOptions());
  useDeviceSettingsSync(userQuery.data);

  if (userQuery.data) {
    return <CurrentUserContext value={userQuery.data}>{children}</CurrentUserContext>;
  }
  return (
    <Screen
      leading="none"
      footer={
        !userQuery.isFetching && (
          <Button label={t('session.signOut')} variant="plain" onPress={signOut} />
        )
      }
    >
      <QueryState query={userQuery} />
    </Screen>
  );
}
