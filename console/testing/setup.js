import { TextDecoder, TextEncoder } from 'node:util';

// React Router needs these, and jsdom does not provide them.
Object.assign(globalThis, { TextDecoder, TextEncoder });
