// Paths are relative to the documents directory, whose absolute path changes with an iOS update.

export function getPhotoPath(workerId, photoId) {
  return `${workerId}/${photoId}.jpg`;
}

export function getSignaturePath(workerId, signatureId) {
  return `${workerId}/${signatureId}.png`;
}

export function getUploadPath(workerId, { entity, recordId }) {
  return entity === 'photo' ? getPhotoPath(workerId, recordId) : getSignaturePath(workerId, recordId);
}

/** Lists the files of a job that `buildJobView` returned; none if `job` is null. */
export function listMediaPaths(job) {
  return job ? [...job.photos, ...job.signatures].map((record) => record.localPath) : [];
}
