import { useEffect, useEffectEvent, useState } from 'react';

import { useServices } from '@/services';

import type { PhotoName } from './queries';

type Photos = Record<PhotoName, string | null>;

/** Holds the photos' file URIs, and deletes each file when it is replaced or the flow ends. */
export function usePhotos() {
  const { systemService } = useServices();
  const [photos, setPhotos] = useState<Photos>({ idPhoto: null, selfie: null });

  function deletePhoto(uri: string | null) {
    if (uri) void systemService.deleteFile(uri);
  }

  const deleteAllPhotos = useEffectEvent(() => Object.values(photos).forEach(deletePhoto));
  useEffect(() => () => deleteAllPhotos(), []);

  function setPhoto(name: PhotoName, uri: string | null) {
    deletePhoto(photos[name]);
    setPhotos((current) => ({ ...current, [name]: uri }));
  }

  return { photos, setPhoto };
}
