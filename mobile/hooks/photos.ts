import type { PhotoSize } from '@lanyard/core/api/photos';
import { skipToken, useQuery } from '@tanstack/react-query';
import type { ImageSource } from 'expo-image';
import { addressOf } from '@/services/api';
import { device } from '@/services/device';
import type { FormPhoto } from '@/stores/drafts';

/** The device's own copy of a photo where there is one, and otherwise the server's. */
export function usePhotoSource({ key, id }: FormPhoto, size: PhotoSize): ImageSource | null {
  const { data: uri, isLoading } = useQuery({
    queryKey: ['photo', key],
    queryFn: key ? () => device().photos.uriOf(key) : skipToken,
    staleTime: Infinity,
    gcTime: 0,
  });
  if (uri) return { uri };
  return id && !isLoading ? addressOf('getPhoto', { params: { id }, query: { size } }) : null;
}
