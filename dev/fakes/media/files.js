const getMimeType = (path) => (path.endsWith('.png') ? 'image/png' : 'image/jpeg');

/**
 * The `files` adapter over a `storage` with Map's get, set, delete and keys, each of which may return a promise.
 * It needs no browser, so Node tests use it too.
 */
export function createFakeFiles(storage = new Map()) {
  let isDiskFull = false;

  async function writeFile(path, bytes) {
    if (isDiskFull) throw new Error(`ENOSPC: cannot write ${path}`);
    await storage.set(path, bytes);
  }

  async function readBlob(path, mimeType) {
    const bytes = await storage.get(path);
    return bytes ? new Blob([bytes], { type: mimeType }) : null;
  }

  return {
    writeFile,
    hasFile: async (path) => (await storage.get(path)) !== undefined,

    async getFileUri(path) {
      const blob = await readBlob(path, getMimeType(path));
      return blob && URL.createObjectURL(blob);
    },

    async createFormPart(path, mimeType) {
      const blob = await readBlob(path, mimeType);
      if (!blob) throw new Error(`ENOENT: cannot read ${path}`);
      return blob;
    },

    async moveFile(sourceUri, path) {
      const response = await fetch(sourceUri);
      await writeFile(path, new Uint8Array(await response.arrayBuffer()));
    },

    async deleteFile(path) {
      await storage.delete(path);
    },

    async deleteDirectory(directoryPath) {
      const paths = [...(await storage.keys())].filter((path) => path.startsWith(`${directoryPath}/`));
      await Promise.all(paths.map((path) => storage.delete(path)));
    },

    // Test controls.
    listPaths: async () => [...(await storage.keys())],
    setDiskFull(value) {
      isDiskFull = value;
    },
  };
}
