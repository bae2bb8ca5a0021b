import { EventEmitter } from "node:events";

/** Replaces socket.io-client's socket. It stays disconnected until a test accepts it. */
export class FakeSocket {
  connected = false;
  readonly io = new EventEmitter();
  readonly emit = jest.fn();
  readonly emitWithAck = jest.fn();
  private readonly incomingEvents = new EventEmitter();

  on(event: string, listener: (payload: unknown) => void) {
    this.incomingEvents.on(event, listener);
  }

  off() {
    this.incomingEvents.removeAllListeners();
  }

  connect() {
    return this;
  }

  disconnect() {
    this.connected = false;
    return this;
  }

  timeout() {
    return this;
  }

  acceptConnection() {
    this.connected = true;
    this.incomingEvents.emit("connect");
  }

  receiveEvent(event: string, payload: unknown) {
    this.incomingEvents.emit(event, payload);
  }
}
