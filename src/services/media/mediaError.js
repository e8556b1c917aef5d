import { getSaveErrorMessage } from '@/services/sync/actionError';

const USER_MESSAGES = {
  unreadable_image: 'A photo couldn’t be read. Choose another one, or take it again.',
  write_failed: 'The image couldn’t be saved. Your phone may be full: free up some space and try again.',
  picker_failed: 'That couldn’t be opened on this phone. Try the other option.',
};

export class MediaError extends Error {
  /** @param {keyof typeof USER_MESSAGES} code */
  constructor(code, cause) {
    super(`${code}: ${cause?.message}`, { cause });
    this.name = 'MediaError';
    this.code = code;
  }
}

/** Returns a rejection handler that throws its argument as a MediaError with `code`. */
export const rethrowAs = (code) => (cause) => {
  throw new MediaError(code, cause);
};

/** Words any error of saving a photo or a signature for the worker. */
export function getMediaErrorMessage(error) {
  return error instanceof MediaError ? USER_MESSAGES[error.code] : getSaveErrorMessage(error);
}
