import { TextDecoder, TextEncoder } from 'node:util';

// React Router needs these, and jsdom does not provide them.
Object.assign(globalThis, { TextDecoder, TextEncoder });
globalThis.Request = class {
  constructor(url, { signal, method = 'GET' }) {
    Object.assign(this, { url: String(url), signal, method });
  }
};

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
Object.defineProperties(HTMLElement.prototype, { clientWidth: { value: 1000 }, clientHeight: { value: 600 } });
window.scrollTo = () => {};

globalThis.ResizeObserver = class {
  observe() {}
  disconnect() {}
};
