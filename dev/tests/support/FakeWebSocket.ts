/** A socket that delivers only what a test gives it. */
export class FakeWebSocket {
  static latest: FakeWebSocket;

  constructor() {
    FakeWebSocket.latest = this;
  }

  send() {}

  close() {
    this.onclose?.();
  }

  deliverBatch(batch) {
    this.onmessage({ data: JSON.stringify(batch) });
  }
}
