import { HttpError } from '../http/problems';

export function unknownShare(): HttpError {
  return new HttpError(404, 'No share has this id.', { notice: 'noShare' });
}

export function revokedShare(): HttpError {
  return new HttpError(410, 'This memo is no longer shared.', {
    notice: 'noShare',
  });
}

export function goneRecording(): HttpError {
  return new HttpError(410, 'This recording was replaced or revoked.');
}
