import { getDocumentAsync } from 'expo-document-picker';
import type { FilePart } from './photo-store';
import { moveToTransferDirectory } from './transfer-files';

export interface PickedFile {
  name: string;
  size?: number;
  part: FilePart;
}

/** Gives null when nothing was picked. */
export type PickFile = () => Promise<PickedFile | null>;

export const pickFile: PickFile = async () => {
  const [picked] = (await getDocumentAsync({ base64: false })).assets ?? [];
  if (!picked) return null;
  const { name, size, uri, file, mimeType = 'application/octet-stream' } = picked;
  if (!file) return { name, size, part: { uri: await moveToTransferDirectory(uri), name, type: mimeType } };
  // A phone's picker makes a copy. A browser's points at the disk, and fails once the file is saved again.
  return { name, size, part: new File([await file.arrayBuffer()], name) };
};
