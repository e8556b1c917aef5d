function createDataUrl(path, bytes) {
  const binaryText = Array.from(bytes, (byte) => String.fromCharCode(byte)).join('');
  return `data:image/${path.endsWith('.png') ? 'png' : 'jpeg'};base64,${btoa(binaryText)}`;
}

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

  return {
    writeFile,
    hasFile: async (path) => (await storage.get(path)) !== undefined,

    async getFileUri(path) {
      const bytes = await storage.get(path);
      return bytes ? createDataUrl(path, bytes) : null;
    },

    async createFormPart(path, mimeType) {
      const bytes = await storage.get(path);
      if (!bytes) throw new Error(`ENOENT: cannot read ${path}`);
      return new Blob([bytes], { type: mimeType });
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
