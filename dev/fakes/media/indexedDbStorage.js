const STORE_NAME = 'files';

function openDatabase() {
  return new Promise((resolve, reject) => {
    const request = indexedDB.open('field-dispatch-files');
    request.onupgradeneeded = () => request.result.createObjectStore(STORE_NAME);
    request.onsuccess = () => resolve(request.result);
    request.onerror = () => reject(request.error);
  });
}

/** A key-value store that survives a page reload. */
export function createIndexedDbStorage() {
  const databasePromise = openDatabase();

  async function runTransaction(mode, createRequest) {
    const transaction = (await databasePromise).transaction(STORE_NAME, mode);
    const request = createRequest(transaction.objectStore(STORE_NAME));
    return new Promise((resolve, reject) => {
      transaction.oncomplete = () => resolve(request.result);
      transaction.onabort = () => reject(transaction.error);
    });
  }

  return {
    get: (key) => runTransaction('readonly', (store) => store.get(key)),
    set: (key, value) => runTransaction('readwrite', (store) => store.put(value, key)),
    delete: (key) => runTransaction('readwrite', (store) => store.delete(key)),
    keys: () => runTransaction('readonly', (store) => store.getAllKeys()),
  };
}
