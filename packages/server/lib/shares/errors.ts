import { HttpError } from '../http/httpError';

export function unknownShareError(): HttpError {
  return new HttpError(404, 'No share has this id.', { notice: 'noShare' });
}

export function revokedShareError(): HttpError {
  return new HttpError(410, 'This memo is no longer shared.', {
    notice: 'noShare',
  });
}

export function recordingGoneError(): HttpError {
  return new HttpError(410, 'This recording was replaced or revoked.');
}
