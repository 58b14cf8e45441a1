import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { DatabaseUnavailableError } from '../database/dialect-pool';
import { HttpError } from './http-error';

const DISK_FULL_CODES = ['ENOSPC', 'EDQUOT'];
const UNAVAILABLE_RETRY_SECONDS = 5;

function convertToHttpError(error: FastifyError, request: FastifyRequest): HttpError {
  if (error instanceof HttpError) return error;
  const { statusCode = 500 } = error;
  if (statusCode === 413) {
    const { bodyLimit } = request.routeOptions;
    return new HttpError('payload_too_large', `the body must have at most ${bodyLimit} bytes`);
  }
  if (statusCode === 415) {
    const contentType = request.headers['content-type'];
    return new HttpError(
      'unsupported_media_type',
      `this route does not accept the body's Content-Type (${contentType}) or Content-Encoding`,
    );
  }
  // A premature close is a client that hung up while its response was being compressed.
  if (statusCode < 500 || error.code === 'ERR_STREAM_PREMATURE_CLOSE')
    return new HttpError('invalid_request', error.message);
  request.log.error({ err: error }, 'Request failed');
  if (error instanceof DatabaseUnavailableError) {
    return new HttpError(
      'service_unavailable',
      'the database is overloaded or does not answer; retry the request',
      { 'retry-after': String(UNAVAILABLE_RETRY_SECONDS) },
    );
  }
  if (DISK_FULL_CODES.includes(error.code)) {
    return new HttpError('storage_full', 'MEDIA_DIRECTORY has no space left; retry later');
  }
  return new HttpError('internal_error', `request ${request.id} failed on the server; retry it`);
}

export function sendError(error: FastifyError, request: FastifyRequest, reply: FastifyReply): void {
  const { statusCode, headers, code, message } = convertToHttpError(error, request);
  void reply.status(statusCode).headers(headers).send({ error: { code, message } });
}
