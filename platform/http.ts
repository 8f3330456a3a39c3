/** A longer body rejects: a device must not be able to fill the memory. */
export const maxResponseBytes = 1024 * 1024;

export interface HttpRequest {
  url: string;
  method: 'GET' | 'POST';
  headers?: Record<string, string>;
  body?: string;
  /** Bounds the whole exchange. */
  timeoutMs: number;
  signal?: AbortSignal;
}

export interface HttpResponse {
  status: number;
  /** Lower-case names; repeated headers are joined with a comma. */
  headers: Record<string, string>;
  text: string;
}

export interface Http {
  /**
   * For small text exchanges. Follows no redirect and keeps no cookies. Any
   * status resolves; a failure to get one rejects with a NetworkError.
   */
  request(request: HttpRequest): Promise<HttpResponse>;
}
