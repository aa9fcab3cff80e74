import { http } from '@/api/client';

export type LiveEvent =
  | { type: 'ready' | 'changed' }
  | { type: 'notification'; title: string; body: string; link: string };

interface LiveListeners {
  onEvent: (event: LiveEvent) => void;
  onReconnecting: () => void;
  onTokenRejected: () => void;
}

const TOKEN_REJECTED_CLOSE_CODE = 4401;
const MIN_RECONNECT_DELAY_MS = 1_000;
const MAX_RECONNECT_DELAY_MS = 30_000;

/** Keeps a WebSocket open until the returned function is called or the token is rejected. */
export function connectLiveUpdates(token: string, listeners: LiveListeners): () => void {
  let socket: WebSocket;
  let reconnectTimer: ReturnType<typeof setTimeout> | undefined;
  let reconnectDelayMs = MIN_RECONNECT_DELAY_MS;

  function connect() {
    socket = new WebSocket(`${http.defaults.baseURL}/live`.replace(/^http/, 'ws'));
    // Sent as a message, because a URL ends up in access logs.
    socket.onopen = () => socket.send(JSON.stringify({ token }));
    socket.onmessage = ({ data }) => {
      reconnectDelayMs = MIN_RECONNECT_DELAY_MS;
      listeners.onEvent(JSON.parse(data));
    };
    socket.onclose = ({ code }) => {
      if (code === TOKEN_REJECTED_CLOSE_CODE) return listeners.onTokenRejected();
      // Jitter spreads the reconnections that follow a server restart.
      reconnectTimer = setTimeout(reconnect, reconnectDelayMs * (0.5 + Math.random() / 2));
      reconnectDelayMs = Math.min(reconnectDelayMs * 2, MAX_RECONNECT_DELAY_MS);
    };
  }

  function reconnect() {
    listeners.onReconnecting();
    connect();
  }

  connect();
  return () => {
    clearTimeout(reconnectTimer);
    socket.onmessage = null;
    socket.onclose = null;
    socket.close();
  };
}
