import { getDocumentAsync } from 'expo-document-picker';
import type { FilePart } from './photo-store';

/** Gives null when nothing was picked. */
export type PickFile = () => Promise<{ name: string; size?: number; part: FilePart } | null>;

export const pickFile: PickFile = async () => {
  const [picked] = (await getDocumentAsync({ base64: false })).assets ?? [];
  if (!picked) return null;
  const { name, size, uri, file, mimeType = 'application/octet-stream' } = picked;
  return { name, size, part: file ?? { uri, name, type: mimeType } };
};
