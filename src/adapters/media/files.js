import { Directory, File, Paths } from 'expo-file-system';

const getFile = (path) => new File(Paths.document, path);

function deleteIfPresent(fileOrDirectory) {
  if (fileOrDirectory.exists) fileOrDirectory.delete();
}

async function moveToPath(sourceFile, path) {
  const destinationFile = getFile(path);
  destinationFile.parentDirectory.create({ intermediates: true, idempotent: true });
  await sourceFile.move(destinationFile, { overwrite: true });
}

/**
 * Every `path` is relative to the documents directory and is resolved on each call,
 * because that directory's absolute URI changes when iOS updates the app.
 */
export const files = {
  hasFile: async (path) => getFile(path).exists,

  /** Resolves to a URI that an image component can load, or to null if the file is missing. */
  async getFileUri(path) {
    const file = getFile(path);
    return file.exists ? file.uri : null;
  },

  /** Resolves to the value that `FormData.append` takes for the file. */
  async createFormPart(path, mimeType) {
    const file = getFile(path);
    return { uri: file.uri, name: file.name, type: mimeType };
  },

  moveFile: (sourceUri, path) => moveToPath(new File(sourceUri), path),

  /** Writes through a temporary file, so that a failed write leaves no truncated file at `path`. */
  async writeFile(path, bytes) {
    const temporaryFile = new File(Paths.cache, `${getFile(path).name}.partial`);
    try {
      temporaryFile.write(bytes);
      await moveToPath(temporaryFile, path);
    } catch (error) {
      deleteIfPresent(temporaryFile);
      throw error;
    }
  },

  deleteFile: async (path) => deleteIfPresent(getFile(path)),

  deleteDirectory: async (path) => deleteIfPresent(new Directory(Paths.document, path)),
};
