import { once } from 'node:events';
import { WebSocket } from 'ws';

/** Calls the real server over HTTP, and returns `{ status, body }` whatever the status. */
export function apiClient(url: string, headers = async () => ({})) {
  async function send(method: string, path: string, body?, extraHeaders = {}) {
    const isJson = body !== undefined && !(body instanceof FormData);
    const response = await fetch(url + path, {
      method,
      body: isJson ? JSON.stringify(body) : body,
      headers: {
        ...(isJson && { 'content-type': 'application/json' }),
        ...(await headers()),
        ...extraHeaders,
      },
    });
    const text = await response.text();
    const parsed = response.headers.get('content-type')?.includes('json')
      ? JSON.parse(text)
      : text;
    return { status: response.status, body: parsed, headers: response.headers };
  }
  return {
    send,
    get: (path: string) => send('GET', path),
    post: (path: string, body?) => send('POST', path, body),
    put: (path: string, body?) => send('PUT', path, body),
    patch: (path: string, body?) => send('PATCH', path, body),
    delete: (path: string) => send('DELETE', path),
  };
}

/** The body of a call that has to succeed. */
export async function ok(call) {
  const { status, body } = await call;
  if (status >= 300) throw new Error(`${status} ${JSON.stringify(body)}`);
  return body;
}

/** Resolves once the server has admitted or refused the socket. */
export async function openSocket(url: string, token: string) {
  const socket = new WebSocket(`${url}/ws?token=${token}`);
  const frames = [];
  socket.on('message', data => frames.push(JSON.parse(String(data))));
  const closed = once(socket, 'close').then(([code]) => code);
  await Promise.race([once(socket, 'message'), closed]);
  return {
    closed,
    received: (event: string) =>
      frames.filter(frame => frame.event === event).map(frame => frame.data),
    send: (event: string, data?) =>
      socket.send(JSON.stringify({ event, data })),
    close: () => socket.close(),
  };
}
