import { TextDecoder, TextEncoder } from 'node:util';

// React Router needs these, and jsdom does not provide them.
Object.assign(globalThis, { TextDecoder, TextEncoder });

// jsdom implements neither the top layer nor layout.
Object.assign(HTMLDialogElement.prototype, {
  showModal() {
    this.open = true;
  },
  close() {
    this.open = false;
  },
});
Object.assign(HTMLElement.prototype, { showPopover() {}, scrollIntoView() {} });

globalThis.ResizeObserver = class {
  observe() {}
  disconnect() {}
};
