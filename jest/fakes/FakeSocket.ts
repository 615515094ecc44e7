import {EventEmitter} from 'node:events';

/** Replaces socket.io-client's Socket. Tests call `emit` to deliver the server's events. */
export class FakeSocket extends EventEmitter {
  static latest: FakeSocket;

  active = true;

  constructor(
    readonly url,
    readonly options,
  ) {
    super();
    FakeSocket.latest = this;
  }

  connect() {
    this.active = true;
  }

  disconnect() {
    this.active = false;
    this.emit('disconnect', 'io client disconnect');
  }

  refuseConnection() {
    this.active = false;
    this.emit('connect_error', new Error('invalid_token'));
  }

  getAuth() {
    return new Promise(this.options.auth);
  }
}
