import { type AxiosAdapter, AxiosError, type AxiosResponse, type InternalAxiosRequestConfig } from 'axios';

import { type RefusalCode, type RefusalDetails, RefusalError } from '../../server/src/domain/refusal';
import type { FakeDatabase } from './database';
import { handleRequest } from './handleRequest';
import type { FakeOperationId, FakeRequest } from './operations';
import { parseRequest } from './parseRequest';

/** `droppedResponse` runs the operation before it fails. The other faults leave the data unchanged. */
type Fault = 'timeout' | 'unreachable' | 'droppedResponse' | ({ code: RefusalCode } & RefusalDetails);

/** Carries the app's requests to the fake's handlers, and makes them fail or wait on demand. */
export class FakeNetwork {
  isReachable = true;
  private readonly requests: FakeRequest[] = [];
  private readonly faults = new Map<FakeOperationId, { fault: Fault; isPersistent: boolean }>();
  private readonly holds = new Map<FakeOperationId, Promise<void>>();
  private readonly database: FakeDatabase;

  constructor(database: FakeDatabase) {
    this.database = database;
  }

  readonly adapter: AxiosAdapter = async (config) => {
    const request = parseRequest(config);
    this.requests.push(request);
    const hold = this.holds.get(request.operationId);
    this.holds.delete(request.operationId);
    const fault = this.isReachable ? this.takeFault(request.operationId) : 'unreachable';
    await hold;

    if (fault === 'timeout') throw new AxiosError('timeout exceeded', AxiosError.ECONNABORTED, config);
    if (fault === 'unreachable') throw createNetworkError(config);
    if (typeof fault === 'object') throw createRefusalError(config, new RefusalError(fault.code, fault));

    const response = this.sendRequest(config, request);
    if (fault === 'droppedResponse') throw createNetworkError(config);
    return response;
  };

  /** Fails every request of the operation until `clearFault`. */
  failRequests(operationId: FakeOperationId, fault: Fault): void {
    this.faults.set(operationId, { fault, isPersistent: true });
  }

  failNextRequest(operationId: FakeOperationId, fault: Fault): void {
    this.faults.set(operationId, { fault, isPersistent: false });
  }

  clearFault(operationId: FakeOperationId): void {
    this.faults.delete(operationId);
  }

  /** Keeps the operation's next request pending until the returned function is called. */
  holdNextRequest(operationId: FakeOperationId): () => void {
    let release: () => void;
    this.holds.set(operationId, new Promise((resolve) => (release = resolve)));
    return () => release();
  }

  /** Returns the requests made so far, failed ones included. */
  getRequests(operationId?: FakeOperationId): FakeRequest[] {
    return this.requests.filter((request) => !operationId || request.operationId === operationId);
  }

  private takeFault(operationId: FakeOperationId): Fault | undefined {
    const entry = this.faults.get(operationId);
    if (!entry?.isPersistent) this.faults.delete(operationId);
    return entry?.fault;
  }

  private sendRequest(config: InternalAxiosRequestConfig, request: FakeRequest): AxiosResponse {
    const token = String(config.headers.Authorization).replace('Bearer ', '');
    try {
      const body = handleRequest(this.database, request, token);
      return createResponse(config, body === undefined ? 204 : 200, body);
    } catch (error) {
      throw error instanceof RefusalError ? createRefusalError(config, error) : error;
    }
  }
}

function createResponse(config: InternalAxiosRequestConfig, status: number, body: unknown): AxiosResponse {
  // axios parses the JSON, so the app never holds a reference to a stored record.
  const text = typeof body === 'string' ? body : JSON.stringify(body);
  const data = config.responseType === 'arraybuffer' ? new TextEncoder().encode(text).buffer : text;
  return { config, status, statusText: '', headers: {}, data };
}

function createRefusalError(config: InternalAxiosRequestConfig, refusal: RefusalError): AxiosError {
  const response = createResponse(config, refusal.statusCode, refusal.getResponseBody());
  return new AxiosError(refusal.message, AxiosError.ERR_BAD_REQUEST, config, undefined, response);
}

function createNetworkError(config: InternalAxiosRequestConfig): AxiosError {
  return new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
}
