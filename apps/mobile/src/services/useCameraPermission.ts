import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { Camera } from 'expo-camera';

export type CameraPermission = 'granted' | 'denied' | 'undetermined';

interface CameraPermissionState {
  /** Undefined until it has been read. */
  permission: CameraPermission | undefined;
  /** Shows the system prompt. Once it is denied, offer `systemService.openSettings` instead. */
  requestPermission: () => void;
}

const QUERY_KEY = ['cameraPermission'];

export function useCameraPermission(): CameraPermissionState {
  const queryClient = useQueryClient();
  // As a query, it is read again on return from the system settings.
  const { data: permission } = useQuery({
    queryKey: QUERY_KEY,
    queryFn: async (): Promise<CameraPermission> =>
      (await Camera.getCameraPermissionsAsync()).status,
    networkMode: 'always',
  });
  const { mutate } = useMutation({
    mutationFn: () => Camera.requestCameraPermissionsAsync(),
    onSuccess: ({ status }) => queryClient.setQueryData(QUERY_KEY, status),
    meta: { invalidate: false },
  });

  return { permission, requestPermission: mutate };
}
