import { ProblemError } from '../../http/problems.ts';

const STATUSES_BY_CODE = {
  unsupported_media_type: 415,
  corrupt_media: 422,
  photo_too_large: 422,
  video_too_long: 422,
};

/** The content of the multipart field `file` is refused. */
export class InvalidFileError extends ProblemError {
  constructor(code: keyof typeof STATUSES_BY_CODE, message: string) {
    super(STATUSES_BY_CODE[code], code, message, [{ path: 'file', message }]);
  }
}
