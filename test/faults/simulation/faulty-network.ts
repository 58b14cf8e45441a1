/** One phone's link to the server. Each request draws one fault from a seeded stream. */
import { ApiError } from '@drying/mobile/src/api/api-error';
import type { OperationResult } from '@drying/protocol/sync';
import type { Random } from '../random';

const FAULT_WEIGHTS = {
  none: 40,
  short_page: 6,
  lost_request: 2,
  lost_response: 4,
  truncated_response: 1,
  delayed_response: 4,
  timeout_with_late_request: 2,
  duplicate: 2,
  late_duplicate: 3,
  status_503_before_commit: 1,
  status_502_after_commit: 2,
  captive_portal: 2,
};

const PORTAL_HTML = '<!doctype html><title>Guest Wi-Fi</title><h1>Accept the terms</h1>';

type SendRequest = () => Promise<Response>;

function createHtmlResponse(status: number): Response {
  return new Response(PORTAL_HTML, { status, headers: { 'content-type': 'text/html' } });
}

export class FaultyNetwork {
  isFaulty = false;
  /** Replaces the next request's fault, and decides when that request reaches the server. */
  interceptRequest: ((forwardRequest: SendRequest) => Promise<Response>) | null = null;
  /** Set while a response is delayed. */
  releaseResponse: (() => void) | null = null;
  onResponseDelayed = (): void => {};
  /** Every result that the server sent, whether or not the phone received it. */
  readonly operationResults: OperationResult[] = [];
  /** The statuses of 500 and above that the server itself answered. */
  readonly serverErrorStatuses: number[] = [];
  private readonly lateRequests: SendRequest[] = [];

  constructor(
    private readonly random: Random,
    private readonly recordEvent: (name: string) => void,
  ) {}

  readonly fetch: typeof fetch = async (url, init) => {
    init.signal.throwIfAborted();
    const forwardRequest = () => this.sendToServer(String(url), init);
    const { interceptRequest } = this;
    this.interceptRequest = null;
    if (interceptRequest) return interceptRequest(forwardRequest);

    const fault = this.isFaulty ? this.random.pickKey(FAULT_WEIGHTS) : 'none';
    this.recordEvent(`request:${fault}`);
    switch (fault) {
      case 'none':
        return forwardRequest();
      case 'short_page': {
        const body = { ...JSON.parse(String(init.body)), page_size: this.random.getInteger(1, 6) };
        return this.sendToServer(String(url), { ...init, body: JSON.stringify(body) });
      }
      case 'lost_request':
        throw new TypeError('Network request failed');
      case 'lost_response':
        await forwardRequest();
        throw new TypeError('Network request failed');
      case 'truncated_response':
        return new Response((await (await forwardRequest()).text()).slice(0, -10));
      case 'delayed_response':
        return this.delayResponse(await forwardRequest(), init.signal);
      case 'timeout_with_late_request':
        this.lateRequests.push(forwardRequest);
        throw new ApiError({ kind: 'timeout' }, 'simulated timeout');
      case 'duplicate':
        await forwardRequest();
        return forwardRequest();
      case 'late_duplicate':
        this.lateRequests.push(forwardRequest);
        return forwardRequest();
      case 'status_503_before_commit':
        return createHtmlResponse(503);
      case 'status_502_after_commit':
        await forwardRequest();
        return createHtmlResponse(502);
      case 'captive_portal':
        return createHtmlResponse(200);
    }
  };

  /** Delivers the oldest request that is still in transit. Its response is discarded. */
  async deliverLateRequest(): Promise<void> {
    await this.lateRequests.shift()?.();
  }

  private async sendToServer(url: string, { method, headers, body }: RequestInit) {
    const response = await fetch(url, { method, headers, body });
    const text = await response.text();
    if (response.status >= 500) this.serverErrorStatuses.push(response.status);
    if (response.ok && url.endsWith('/sync')) {
      this.operationResults.push(...JSON.parse(text).results);
    }
    return new Response(text, { status: response.status });
  }

  private delayResponse(response: Response, signal: AbortSignal): Promise<Response> {
    return new Promise<Response>((resolve, reject) => {
      this.releaseResponse = () => resolve(response);
      signal.addEventListener('abort', () => reject(signal.reason));
      this.onResponseDelayed();
    }).finally(() => {
      this.releaseResponse = null;
    });
  }
}
