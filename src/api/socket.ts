import {io} from 'socket.io-client';
import {getTokenManager} from './client';

const REFUSAL_RETRY_DELAY_MS = 10_000;

interface SocketListeners {
  onConnect(): void;
  onChange(topic: string): void;
}

/** Keeps an authenticated socket open. Returns the function that closes it. */
export function openSocket(
  apiUrl: string,
  {onConnect, onChange}: SocketListeners,
): () => void {
  // Socket.IO reads a path in the address as a namespace, so the path is passed separately.
  const {origin} = new URL(apiUrl);
  const socket = io(origin, {
    path: `${apiUrl.slice(origin.length)}/socket.io`,
    transports: ['websocket'],
    forceNew: true,
    auth: async sendAuth =>
      sendAuth({token: (await getTokenManager().getTokens())?.accessToken}),
  });
  let isClosed = false;
  let retryDelay = 0;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;

  async function reconnectWithNewToken(): Promise<void> {
    // A rejected refresh signs the user out. Any other failure leads to another refusal and retry.
    await getTokenManager()
      .refreshTokens()
      .catch(() => {});
    if (!isClosed) {
      socket.connect();
    }
  }

  // Socket.IO retries a network failure itself. It is inactive once the server has refused it.
  function handleConnectionLoss(): void {
    if (!socket.active && !isClosed) {
      retryTimer = setTimeout(reconnectWithNewToken, retryDelay);
      retryDelay = REFUSAL_RETRY_DELAY_MS;
    }
  }

  socket.on('connect', () => {
    retryDelay = 0;
    onConnect();
  });
  socket.on('changed', onChange);
  socket.on('connect_error', handleConnectionLoss);
  socket.on('disconnect', handleConnectionLoss);

  return () => {
    isClosed = true;
    clearTimeout(retryTimer);
    socket.disconnect();
  };
}
