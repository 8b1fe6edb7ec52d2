import { useSignInState } from '@/store/signInState';
import { fetchMissedEvents, publishEventBatch } from './eventFeed';
import { RequestError } from './RequestError';

const POLL_INTERVAL_MS = 5_000;
// The server sends a heartbeat every 20 seconds. Android reports no dead connection by itself.
const SILENCE_TIMEOUT_MS = 30_000;
const MIN_RECONNECT_DELAY_MS = 1_000;
const MAX_RECONNECT_DELAY_MS = 30_000;

/** Keeps a socket open, and polls whenever the socket is not delivering. */
export class EventConnection {
  private socket?: WebSocket;
  private isStreaming = false;
  private isPolling = false;
  private reconnectDelayMs = MIN_RECONNECT_DELAY_MS;
  private socketTimer?: ReturnType<typeof setTimeout>;
  private pollTimer?: ReturnType<typeof setInterval>;

  constructor(private readonly apiUrl: string) {}

  open(): void {
    this.openSocket();
    this.pollTimer = setInterval(() => void this.pollEvents(), POLL_INTERVAL_MS);
  }

  close(): void {
    clearInterval(this.pollTimer);
    this.closeSocket();
  }

  private openSocket(): void {
    const socket = new WebSocket(`${this.apiUrl.replace(/^http/, 'ws')}/api/v1/events/stream`);
    socket.onopen = () => {
      const { accessToken, eventCursor } = useSignInState.getState();
      socket.send(JSON.stringify({ access_token: accessToken, after_sequence: eventCursor }));
    };
    socket.onmessage = (message) => {
      this.isStreaming = true;
      this.reconnectDelayMs = MIN_RECONNECT_DELAY_MS;
      this.restartSilenceTimer();
      publishEventBatch(JSON.parse(message.data));
    };
    socket.onclose = () => this.replaceSocket();
    this.socket = socket;
    this.restartSilenceTimer();
  }

  private closeSocket(): void {
    clearTimeout(this.socketTimer);
    this.isStreaming = false;
    if (!this.socket) return;
    this.socket.onopen = null;
    this.socket.onmessage = null;
    this.socket.onclose = null;
    this.socket.close();
  }

  private restartSilenceTimer(): void {
    clearTimeout(this.socketTimer);
    this.socketTimer = setTimeout(() => this.replaceSocket(), SILENCE_TIMEOUT_MS);
  }

  private replaceSocket(): void {
    const wasStreaming = this.isStreaming;
    this.closeSocket();
    // The jitter spreads the reconnections that follow a server restart.
    const delayMs = this.reconnectDelayMs * (1 + Math.random());
    this.socketTimer = setTimeout(() => this.openSocket(), delayMs);
    this.reconnectDelayMs = Math.min(this.reconnectDelayMs * 2, MAX_RECONNECT_DELAY_MS);
    // If the server closed the socket for a revoked token, this poll's 401 signs the user out.
    if (wasStreaming) void this.pollEvents();
  }

  private async pollEvents(): Promise<void> {
    if (this.isStreaming || this.isPolling) return;
    this.isPolling = true;
    try {
      await fetchMissedEvents();
    } catch (error) {
      // The next poll continues from the same cursor.
      if (!(error instanceof RequestError)) throw error;
    } finally {
      this.isPolling = false;
    }
  }
}
