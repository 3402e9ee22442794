import { rm } from 'node:fs/promises';
import { promisify } from 'node:util';
import multer from 'multer';
import type { BodyParser } from '../http/bodyParsers.js';
import { ApiError } from '../http/errors.js';

const MAX_FILE_BYTES = 20 * 1024 * 1024;

// Uploads wait in the temporary directory, so memory does not grow with their number.
const upload = multer({
  storage: multer.diskStorage({}),
  limits: { fileSize: MAX_FILE_BYTES, files: 1, fields: 4, fieldSize: 1024 },
});
const readMultipartBody = promisify(upload.single('file'));

function convertUploadError(error: unknown) {
  if (error instanceof multer.MulterError && error.code === 'LIMIT_FILE_SIZE') {
    return new ApiError(413, 'file_too_large', `file must be at most ${MAX_FILE_BYTES} bytes`);
  }
  if (error instanceof Error && 'syscall' in error) {
    return new ApiError(503, 'storage_unavailable', 'Cannot write the temporary file', {
      cause: error,
    });
  }
  return new ApiError(
    400,
    'invalid_input',
    `body must be multipart with the parts kind and file: ${String(error)}`,
  );
}

export const uploadParser: BodyParser = {
  mediaType: 'multipart/form-data',

  async parse(request, response): Promise<unknown> {
    try {
      await readMultipartBody(request, response);
      return { ...request.body, file: request.file };
    } catch (error) {
      throw convertUploadError(error);
    }
  },

  async release(request) {
    if (request.file) await rm(request.file.path, { force: true });
  },
};
