import type { HttpRequest, HttpResponse } from '@app/services/network';

export default function sendRequest({
  method,
  url,
  headers,
  body,
  timeoutMs,
  onUploadProgress,
}: HttpRequest): Promise<HttpResponse> {
  return new Promise((resolve, reject) => {
    const request = new XMLHttpRequest();
    request.open(method, url);
    for (const [name, value] of Object.entries(headers)) {
      request.setRequestHeader(name, value);
    }

    // Both are needed: iOS restarts the native timeout whenever a byte arrives,
    // and Android halts JavaScript timers in the background.
    request.timeout = timeoutMs;
    const deadline = setTimeout(() => request.abort(), timeoutMs);
    request.onloadend = () => clearTimeout(deadline);

    const rejectAsTimedOut = (): void =>
      reject(new Error('The request timed out'));
    request.ontimeout = rejectAsTimedOut;
    request.onabort = rejectAsTimedOut;
    request.onerror = () => reject(new Error('The request failed'));
    request.onload = () =>
      resolve({ status: request.status, body: request.responseText });
    if (onUploadProgress) {
      request.upload.onprogress = ({ loaded, total }) => {
        if (total > 0) onUploadProgress(loaded / total);
      };
    }
    request.send(body);
  });
}
