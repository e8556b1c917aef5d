import path from 'node:path';

export const ROOT_DIRECTORY = path.resolve(__dirname, '../..');
export const SERVER_DIRECTORY = path.join(ROOT_DIRECTORY, 'server');
export const BUILD_CACHE_DIRECTORY = path.join(ROOT_DIRECTORY, '.cache');
export const PREVIEW_BUILD_DIRECTORY = path.join(ROOT_DIRECTORY, 'dev/dist');
export const CONSOLE_BUILD_DIRECTORY = path.join(ROOT_DIRECTORY, 'console/dist');
