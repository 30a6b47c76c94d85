import { getDocumentAsync } from 'expo-document-picker';

import type { TrackStorage } from '../../src/services/trackStorage/TrackStorage';

/** Tracks are object URLs, so a page reload loses the files and keeps their records. */
export function createBrowserTrackStorage(): TrackStorage {
  const urlsByFileName = new Map<string, string>();

  function getFileUri(fileName: string): string {
    return urlsByFileName.get(fileName) ?? '';
  }

  function deleteFile(fileName: string): Promise<void> {
    URL.revokeObjectURL(getFileUri(fileName));
    urlsByFileName.delete(fileName);
    return Promise.resolve();
  }

  return {
    getFileUri,
    deleteFile,

    async pickFile() {
      const { assets } = await getDocumentAsync({ base64: false });
      const asset = assets?.[0];
      return asset ? { uri: asset.uri, name: asset.name, sizeBytes: asset.size ?? null } : null;
    },

    releasePickedFile({ uri }) {
      URL.revokeObjectURL(uri);
      return Promise.resolve();
    },

    async copyFile(source, fileName) {
      const blob = await (await fetch(source.uri)).blob();
      urlsByFileName.set(fileName, URL.createObjectURL(blob));
      return blob.size;
    },

    async readHeader(fileName, byteCount) {
      const blob = await (await fetch(getFileUri(fileName))).blob();
      return new Uint8Array(await blob.slice(0, byteCount).arrayBuffer());
    },

    renameFile(fileName, newFileName) {
      urlsByFileName.set(newFileName, getFileUri(fileName));
      urlsByFileName.delete(fileName);
      return Promise.resolve();
    },

    probeDuration: (fileName) =>
      new Promise((resolve, reject) => {
        const audio = new Audio(getFileUri(fileName));
        audio.onloadedmetadata = () => resolve(audio.duration);
        audio.onerror = () => reject(new Error(`File "${fileName}" is missing or not decodable`));
      }),

    listFileNames: () => Promise.resolve([...urlsByFileName.keys()]),

    async deleteAllFiles() {
      await Promise.all([...urlsByFileName.keys()].map(deleteFile));
    },
  };
}
