export interface TransferRequest {
  url: string;
  signal: AbortSignal;
  /** Called with the running total of body bytes moved. */
  onProgress(bytes: number): void;
}

export interface TransferResult {
  status: number;
  contentType?: string;
}

/** Bulk HTTP for the speed test: bodies are counted and thrown away. */
export interface Transfer {
  download(request: TransferRequest): Promise<TransferResult>;
  upload(request: TransferRequest, bytes: number): Promise<TransferResult>;
}
