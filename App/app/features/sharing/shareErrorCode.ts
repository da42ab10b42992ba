import { getHttpStatus } from '@app/api/request';
import { isShareGone } from '@app/api/shares';
import { AppError, type ErrorCode } from '@app/errors';

/** Why a request about a share failed, on a phone that is online. */
export default function shareErrorCode(error: unknown): ErrorCode {
  if (error instanceof AppError) return error.code;
  if (isShareGone(error)) return 'shareGone';

  switch (getHttpStatus(error)) {
    case null:
      return 'shareNoAnswer';
    case 409:
      return 'shareStorageFull';
    case 413:
    case 415:
      return 'shareRefused';
    case 429:
      return 'shareLimitReached';
    default:
      return 'shareServerDown';
  }
}
