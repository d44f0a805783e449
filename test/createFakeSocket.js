import { EventEmitter } from 'node:events';

/** A Socket.IO client without a connection. `receiveEvent` plays the server's part. */
const createFakeSocket = () => {
  const emitter = new EventEmitter();
  return {
    connected: true,
    io: new EventEmitter(),
    on: (name, listener) => emitter.on(name, listener),
    off: (name, listener) => emitter.off(name, listener),
    emit: jest.fn(),
    connect: jest.fn(),
    disconnect: jest.fn(),
    receiveEvent: (name, payload) => emitter.emit(name, payload),
  };
};

export default createFakeSocket;
