/** A socket that delivers only what a test gives it. */
export class FakeWebSocket {
  static latest: FakeWebSocket;

  constructor() {
    FakeWebSocket.latest = this;
  }

  send(message) {
    this.sentMessage = message;
  }

  /** Completes the handshake, and returns the client's first message. */
  acceptSubscription() {
    this.onopen();
    return JSON.parse(this.sentMessage);
  }

  close() {
    this.onclose?.();
  }

  deliverBatch(batch) {
    this.onmessage({ data: JSON.stringify(batch) });
  }
}
