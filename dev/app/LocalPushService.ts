import type {
  PushMessage,
  PushPermission,
  PushService,
} from '../../app/src/device/push.ts';

const TOKEN_KEY = 'fake-push-token';
const PERMISSION_KEY = 'fake-push-permission';

/** Push with no vendor: a made-up token, and messages that a test or the console emits. */
export class LocalPushService implements PushService {
  private listener?: (message: PushMessage) => void;
  private unheardTap?: PushMessage;

  async register(): Promise<string | null> {
    if ((await this.permissionState()) === 'denied') return null;
    this.setPermission('granted');
    const token =
      localStorage.getItem(TOKEN_KEY) ??
      `fake-${Math.random().toString(36).slice(2)}`;
    localStorage.setItem(TOKEN_KEY, token);
    return token;
  }

  onMessage(callback: (message: PushMessage) => void): () => void {
    this.listener = callback;
    if (this.unheardTap) callback(this.unheardTap);
    this.unheardTap = undefined;
    return () => (this.listener = undefined);
  }

  permissionState(): Promise<PushPermission> {
    const stored = localStorage.getItem(PERMISSION_KEY);
    return Promise.resolve((stored ?? 'undetermined') as PushPermission);
  }

  setPermission(permission: PushPermission): void {
    localStorage.setItem(PERMISSION_KEY, permission);
  }

  emit(message: PushMessage): void {
    if (this.listener) this.listener(message);
    else if (message.opened) this.unheardTap = message;
  }
}
