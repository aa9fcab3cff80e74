import { useMutation } from '@tanstack/react-query';
import { modelName } from 'expo-device';

import { sendCode, verifyCode } from '@/api';
import { useSession } from '@/session';

export function useSendCode() {
  return useMutation({ mutationFn: (email: string) => sendCode({ body: { email } }) });
}

export function useVerifyCode(email: string) {
  const { signIn } = useSession();
  return useMutation({
    mutationFn: async (code: string) => {
      const { data } = await verifyCode({
        body: { email, code, deviceName: modelName ?? undefined },
      });
      await signIn(data.token, data.user);
    },
    meta: { invalidate: false },
  });
}
