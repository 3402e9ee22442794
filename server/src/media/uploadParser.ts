import { promisify } from 'node:util';
import multer from 'multer';
import type { BodyParser } from '../http/bodyParsers.js';
import { ApiError } from '../http/errors.js';

const MAX_FILE_BYTES = 20 * 1024 * 1024;

const readMultipartBody = promisify(
  multer({ limits: { fileSize: MAX_FILE_BYTES, files: 1, fields: 4, fieldSize: 1024 } }).single(
    'file',
  ),
);

export const uploadParser: BodyParser = {
  mediaType: 'multipart/form-data',
  async parse(request, response): Promise<unknown> {
    try {
      await readMultipartBody(request, response);
      return { ...request.body, file: request.file?.buffer };
    } catch (error) {
      if (error instanceof multer.MulterError && error.code === 'LIMIT_FILE_SIZE') {
        throw new ApiError(413, 'file_too_large', `file must be at most ${MAX_FILE_BYTES} bytes`);
      }
      throw new ApiError(
        400,
        'invalid_input',
        `body must be multipart with the parts kind and file: ${String(error)}`,
      );
    }
  },
};
