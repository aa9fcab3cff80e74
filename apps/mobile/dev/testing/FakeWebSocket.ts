/** Stands in for the global WebSocket. A test plays the server through `FakeWebSocket.latest`. */
export class FakeWebSocket {
  static latest;

  sentMessages = [];
  isClosed = false;

  constructor(public url) {
    FakeWebSocket.latest = this;
  }

  send(message) {
    this.sentMessages.push(JSON.parse(message));
  }

  receive(event) {
    this.onmessage?.({ data: JSON.stringify(event) });
  }

  close(code = 1000) {
    this.isClosed = true;
    this.onclose?.({ code });
  }
}
