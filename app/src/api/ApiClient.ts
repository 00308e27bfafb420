import type { SignIn } from '@santun/domain/accounts';
import {
  CENTRE_HEADER,
  SERVER_TIME_HEADER,
  type ErrorBody,
} from '@santun/domain/core';
import axios, {
  isAxiosError,
  isCancel,
  type AxiosRequestConfig,
  type AxiosResponse,
  type InternalAxiosRequestConfig,
} from 'axios';
import type { CorrectedClock } from '../offline/CorrectedClock.ts';
import type { Credentials } from './credentials.ts';
import { Emitter } from './Emitter.ts';
import { ApiError, failureOf, NO_CREDENTIALS, UNREACHABLE } from './failure.ts';

export const TIMEOUT_MS = 15_000;
// The largest file on slow Wi-Fi needs far longer than an ordinary call.
export const UPLOAD_TIMEOUT_MS = 120_000;
const MOST_TOKENS_TRIED = 3;

export interface Caller {
  userId: string;
  centreId?: string;
  /** A queued write, which its author's delivery token may bring after sign-out. */
  isQueued?: boolean;
}

declare module 'axios' {
  interface AxiosRequestConfig {
    /** Absent for the calls that need no sign-in. */
    caller?: Caller;
  }
}

export class ApiClient {
  readonly reachability = new Emitter<boolean>();
  /** Carries the id of a user whose sign-in is over. */
  readonly signInEnded = new Emitter<string>();
  readonly http = axios.create({ timeout: TIMEOUT_MS, validateStatus: null });
  private readonly renewals = new Map<string, Promise<void>>();

  constructor(
    private readonly credentials: Credentials,
    private readonly clock: CorrectedClock,
  ) {
    this.http.interceptors.request.use(config => this.identify(config));
  }

  configure(serverUrl: string, language: string): void {
    this.http.defaults.baseURL = serverUrl;
    this.http.defaults.headers.common['Accept-Language'] = language;
  }

  /** Resolves to the reply's body, or throws an `ApiError`. */
  async request<Reply>(config: AxiosRequestConfig): Promise<Reply> {
    const { caller } = config;
    for (let tries = 0; tries < MOST_TOKENS_TRIED; tries++) {
      const response = await this.exchange(config);
      const { status, data } = response;
      if (status < 300) return data as Reply;
      if (status !== 401 || !caller || !(await this.renew(caller, response)))
        throw new ApiError({ ...(data as ErrorBody), status });
    }
    // Each token was overtaken in flight, which says nothing against the sign-in.
    throw new ApiError(UNREACHABLE);
  }

  private async authorizationFor({
    userId,
    isQueued,
  }: Caller): Promise<string> {
    const signIn = await this.credentials.signInOf(userId);
    if (!signIn) this.signInEnded.emit(userId);
    const token =
      signIn?.access_token ??
      (isQueued && (await this.credentials.deliveryTokenOf(userId)));
    if (!token) throw new ApiError(NO_CREDENTIALS);
    return `Bearer ${token}`;
  }

  private async identify(
    config: InternalAxiosRequestConfig,
  ): Promise<InternalAxiosRequestConfig> {
    if (!config.caller) return config;
    config.headers.set({
      Authorization: await this.authorizationFor(config.caller),
      [CENTRE_HEADER]: config.caller.centreId ?? null,
    });
    return config;
  }

  private async exchange(
    config: AxiosRequestConfig,
  ): Promise<AxiosResponse<unknown>> {
    const sentAt = Date.now();
    const response = await this.http
      .request<unknown>(config)
      .catch((error: unknown) => {
        // A call that was given up says nothing about the connection.
        if (isCancel(error)) throw new ApiError(UNREACHABLE);
        if (!isAxiosError(error)) throw error;
      });
    // A reply without our header is a Wi-Fi portal's or a proxy's, and confirms nothing.
    const serverTime: unknown = response?.headers[SERVER_TIME_HEADER];
    const isOurs = response !== undefined && typeof serverTime === 'string';
    // With its database away the server can do nothing, so the app works as it does offline.
    const isServed = isOurs && response.status !== 503;
    this.reachability.emit(isServed);
    if (!isServed) throw new ApiError(UNREACHABLE);
    this.clock.learn(serverTime, sentAt);
    return response;
  }

  /** True when a refresh, or a sign-out meanwhile, has put another token in place of the refused one. */
  private async renew(
    caller: Caller,
    { config }: AxiosResponse,
  ): Promise<boolean> {
    const refused = config.headers.Authorization;
    const signIn = await this.credentials.signInOf(caller.userId);
    if (signIn && refused === `Bearer ${signIn.access_token}`)
      await this.refreshOnce(signIn);
    return refused !== (await this.authorizationFor(caller));
  }

  /** However many requests meet an expired token, they share one refresh. */
  private async refreshOnce(signIn: SignIn): Promise<void> {
    const { refresh_token } = signIn;
    const renewal =
      this.renewals.get(refresh_token) ??
      this.refresh(signIn).finally(() => this.renewals.delete(refresh_token));
    this.renewals.set(refresh_token, renewal);
    await renewal;
  }

  private async refresh(spent: SignIn): Promise<void> {
    try {
      const data = { refresh_token: spent.refresh_token };
      await this.credentials.rotate(
        spent,
        await this.request<SignIn>({
          method: 'POST',
          url: '/auth/refresh',
          data,
        }),
      );
    } catch (error) {
      // Only the server's refusal signs anyone out; a network failure never does.
      if (failureOf(error).status !== 401) throw error;
      const current = await this.credentials.signInOf(spent.user_id);
      if (current?.refresh_token === spent.refresh_token)
        await this.credentials.endSignIn(spent.user_id);
    }
  }
}
