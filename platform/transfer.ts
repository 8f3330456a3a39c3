export interface TransferRequest {
  url: string;
  signal: AbortSignal;
  /**
   * Called with the running total of body bytes that have crossed the line.
   * An upload reports once, on the server's answer: until then its bytes may
   * only be sitting in a socket buffer.
   */
  onProgress(bytes: number): void;
}

export interface TransferResult {
  status: number;
  contentType?: string;
}

/** An upload's size is this, doubled any number of times. */
export const smallestUploadBytes = 16 * 1024;

/**
 * Bulk HTTP for the speed test: bodies are counted and thrown away. Follows no
 * redirect and has no time limit. Any status resolves; a failure to get one,
 * or a body that is cut short, rejects with a NetworkError.
 */
export interface Transfer {
  download(request: TransferRequest): Promise<TransferResult>;
  upload(request: TransferRequest, bytes: number): Promise<TransferResult>;
}
