import { errorResponseSchema } from '@drying/protocol/errors';
import type { Services } from '../platform/services';
import { ApiError } from './api-error';

export const REQUEST_TIMEOUT_MS = 10_000;

export interface ApiClientOptions extends Pick<Services, 'serverUrl' | 'fetch'> {
  /** Null for the requests that need no session. */
  getToken(): string | null;
  /** Receives the token that the server refused. */
  onUnauthorized(token: string): void;
  timeoutMs?: number;
}

interface RequestOptions {
  method: 'GET' | 'HEAD' | 'POST' | 'PUT' | 'DELETE';
  /** Starts with a slash, and may end in a query. */
  path: string;
  /** Covers the request and the whole response. */
  timeoutMs?: number;
  signal?: AbortSignal;
}

export interface JsonRequest extends RequestOptions {
  body?: unknown;
}

export interface RawRequest extends RequestOptions {
  body?: BodyInit;
  contentType?: string;
}

export class ApiClient {
  readonly timeoutMs: number;

  constructor(private readonly options: ApiClientOptions) {
    this.timeoutMs = options.timeoutMs ?? REQUEST_TIMEOUT_MS;
  }

  getUrl(path: string): string {
    return `${this.options.serverUrl}${path}`;
  }

  getToken(): string | null {
    return this.options.getToken();
  }

  /** Resolves to undefined for a 204. Rejects with `ApiError`. */
  requestJson<Result = void>({ body, ...request }: JsonRequest): Promise<Result> {
    const content =
      body === undefined ? {} : { body: JSON.stringify(body), contentType: 'application/json' };
    return this.request({ ...request, ...content }, async (response) =>
      response.status === 204 ? undefined : response.json(),
    );
  }

  /** `readResponse` receives a 2xx response. If it throws, the error's kind is `network`. */
  async request<Result>(
    request: RawRequest,
    readResponse: (response: Response) => Promise<Result>,
  ): Promise<Result> {
    const { method, path, signal, timeoutMs = this.timeoutMs } = request;
    const controller = new AbortController();
    const abortRequest = (): void => controller.abort();
    const timer = setTimeout(abortRequest, timeoutMs);
    signal?.addEventListener('abort', abortRequest);
    if (signal?.aborted) abortRequest();
    try {
      return await readResponse(await this.send(request, controller.signal));
    } catch (cause) {
      if (cause instanceof ApiError) throw cause;
      if (controller.signal.aborted && !signal?.aborted) {
        throw new ApiError({ kind: 'timeout' }, `${method} ${path} exceeded ${timeoutMs} ms`);
      }
      throw new ApiError({ kind: 'network' }, `${method} ${path} got no valid response`, { cause });
    } finally {
      clearTimeout(timer);
      signal?.removeEventListener('abort', abortRequest);
    }
  }

  private async send(request: RawRequest, signal: AbortSignal): Promise<Response> {
    const { method, path, body, contentType } = request;
    // A browser's `fetch` refuses to be called as a method of another object.
    const { fetch, onUnauthorized } = this.options;
    const token = this.getToken();
    const headers: Record<string, string> = {};
    if (token !== null) headers.authorization = `Bearer ${token}`;
    if (contentType !== undefined) headers['content-type'] = contentType;

    const response = await fetch(this.getUrl(path), { method, headers, body, signal });
    if (response.ok) return response;

    const { status } = response;
    const errorBody: unknown = await response.json().catch(() => null);
    const details = errorResponseSchema.safeParse(errorBody).data?.error;
    // A proxy's or a captive portal's 401 lacks this code, and must not end the session.
    if (details?.code === 'unauthorized' && token !== null) onUnauthorized(token);
    throw new ApiError(
      { kind: 'http', status, code: details?.code ?? null },
      details?.message ?? `${method} ${path} answered ${status}`,
    );
  }
}
