/** Replaces the global WebSocket, and returns the sockets in the order they are opened. */
export function installFakeWebSocket() {
  const sockets = [];
  globalThis.WebSocket = class {
    isClosed = false;

    constructor(url) {
      this.url = url;
      sockets.push(this);
    }

    close() {
      this.isClosed = true;
    }

    receiveEvent(event) {
      this.onmessage?.({ data: JSON.stringify(event) });
    }

    receiveClose(code = 1006) {
      this.onclose?.({ code });
    }
  };
  return sockets;
}
