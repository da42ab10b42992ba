import type { OnProgress } from './files';
import type { Subscribe } from './subscription';

export type HttpRequest = {
  method: 'GET' | 'POST' | 'PUT' | 'DELETE';
  url: string;
  headers: Record<string, string>;
  body?: string | FormData;
  /** Covers the whole exchange, the answer's body included. */
  timeoutMs: number;
  onUploadProgress?: OnProgress;
};

export type HttpResponse = { status: number; body: string };

export type NetworkService = {
  /** False only when the phone knows that it has no connection. */
  isOnline(): boolean;
  onOnlineChange: Subscribe<boolean>;
  /** Resolves for any status. Rejects when no whole answer arrives in time. */
  send(request: HttpRequest): Promise<HttpResponse>;
};
