import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { Camera } from 'expo-camera';
import { Platform } from 'react-native';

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
  const { data: response } = useQuery({
    queryKey: QUERY_KEY,
    queryFn: () => Camera.getCameraPermissionsAsync(),
    networkMode: 'always',
  });
  const { mutate, isSuccess: hasAnswered } = useMutation({
    mutationFn: () => Camera.requestCameraPermissionsAsync(),
    onSuccess: (answer) => queryClient.setQueryData(QUERY_KEY, answer),
    meta: { invalidate: false },
  });
  // Android reports an expired "Only this time" grant as denied, although it would prompt again.
  const canPromptAgain =
    Platform.OS === 'android' && response?.status === 'denied' && response.canAskAgain;

  return {
    permission: canPromptAgain && !hasAnswered ? 'undetermined' : response?.status,
    requestPermission: mutate,
  };
}
