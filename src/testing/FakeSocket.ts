import { randomUUID } from "node:crypto";
import { EventEmitter } from "node:events";

export type HandshakeResult =
  "accepted" | "unauthorized" | "server_busy" | "unreachable";

interface SocketPeer {
  getHandshakeResult(): HandshakeResult;
  acknowledgeEvent(name: string, payload: unknown): Promise<unknown>;
}

/** The part of a socket.io-client socket that `api/socket.ts` uses. */
export class FakeSocket extends EventEmitter {
  id: string | undefined;
  connected = false;
  /** Whether socket.io-client would reconnect by itself. */
  active = false;
  private readonly peer: SocketPeer;

  constructor(peer: SocketPeer) {
    super();
    this.peer = peer;
  }

  connect() {
    this.active = true;
    void Promise.resolve().then(() => this.completeHandshake());
    return this;
  }

  disconnect() {
    this.active = false;
    this.closeConnection("io client disconnect");
    return this;
  }

  timeout() {
    return this;
  }

  emitWithAck(name: string, payload: unknown) {
    return this.peer.acknowledgeEvent(name, payload);
  }

  onAny(listener: (name: string, payload: unknown) => void) {
    return this.on("server_event", listener);
  }

  receiveEvent(name: string, payload: unknown) {
    if (this.connected) {
      this.emit("server_event", name, payload);
    }
  }

  completeHandshake() {
    if (!this.active || this.connected) {
      return;
    }
    const result = this.peer.getHandshakeResult();
    if (result === "accepted") {
      this.id = randomUUID();
      this.connected = true;
      this.emit("connect");
    } else {
      this.active = result === "unreachable";
      this.emit("connect_error", new Error(result));
    }
  }

  closeConnection(reason: string) {
    if (this.connected) {
      this.id = undefined;
      this.connected = false;
      this.emit("disconnect", reason);
    }
  }
}
