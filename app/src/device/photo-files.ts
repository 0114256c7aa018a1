import { Directory, File, Paths } from 'expo-file-system';

/** `unsent` holds the only copy of a photo. `kept` holds copies of what the server has. */
export type PhotoFolder = 'unsent' | 'kept';

export interface PhotoFiles {
  write(folder: PhotoFolder, id: string, bytes: ArrayBuffer): Promise<void>;
  read(folder: PhotoFolder, id: string): Promise<ArrayBuffer | null>;
  /** What an `Image` can show. */
  address(folder: PhotoFolder, id: string): Promise<string | null>;
  remove(folder: PhotoFolder, id: string): Promise<void>;
  list(folder: PhotoFolder): Promise<{ id: string; savedAt: number }[]>;
}

const EXTENSION = '.jpg';

function directoryOf(folder: PhotoFolder): Directory {
  // The system may clear the cache folder at any time.
  const directory = new Directory(folder === 'unsent' ? Paths.document : Paths.cache, 'photos');
  directory.create({ idempotent: true });
  return directory;
}

function fileOf(folder: PhotoFolder, id: string): File {
  return new File(directoryOf(folder), id + EXTENSION);
}

function existing(folder: PhotoFolder, id: string): File | undefined {
  const file = fileOf(folder, id);
  return file.exists ? file : undefined;
}

export const photoFiles: PhotoFiles = {
  async write(folder, id, bytes) {
    const file = fileOf(folder, id);
    file.create({ overwrite: true });
    file.write(new Uint8Array(bytes));
  },
  read: async (folder, id) => existing(folder, id)?.arrayBuffer() ?? null,
  address: async (folder, id) => existing(folder, id)?.uri ?? null,
  remove: async (folder, id) => existing(folder, id)?.delete(),
  list: async (folder) =>
    directoryOf(folder)
      .list()
      .map((file) => ({ id: file.name.replace(EXTENSION, ''), savedAt: (file as File).lastModified ?? 0 })),
};
