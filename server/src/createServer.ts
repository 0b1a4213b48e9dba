import cors from '@fastify/cors';
import Fastify, {type FastifyError} from 'fastify';

import {messageOf} from '@/model/refusal';
import {API_LIMITS} from '@/model/sync/protocol';
import {ApiError} from './api/ApiError';
import {createRoutes} from './api/createRoutes';
import {secrets} from './secrets';
import type {Settings} from './settings';
import {openDb} from './sql/openDb';
import {sqlStorage} from './sql/sqlStorage';

/** The only page with business here is the browser demo. */
const DEMO_ORIGIN = /^http:\/\/(localhost|127\.0\.0\.1|\[::1\])(:\d+)?$/;
const REQUEST_TIMEOUT_MS = 180_000;

const parseBody = async (_request: unknown, text: string | Buffer) => {
  try {
    return text === '' ? undefined : JSON.parse(String(text));
  } catch {
    throw new ApiError('bad_request', 'The body is not valid JSON.');
  }
};

const asApiError = (error: FastifyError | ApiError) => {
  if (error instanceof ApiError) return error;
  const {statusCode = 500} = error;
  if (statusCode === 413) {
    return new ApiError(
      'too_large',
      `A body can have at most ${API_LIMITS.bodyBytes} bytes.`,
    );
  }
  return statusCode < 500
    ? new ApiError('bad_request', messageOf(error))
    : new ApiError('internal', 'The server failed. Its log has the cause.');
};

export const createServer = async (settings: Settings) => {
  const server = Fastify({
    bodyLimit: API_LIMITS.bodyBytes,
    requestTimeout: REQUEST_TIMEOUT_MS,
    trustProxy: settings.TRUST_PROXY,
    logger: {level: 'warn'},
  });
  const db = await openDb(settings);
  server.addHook('onClose', () => db.destroy());
  await server.register(cors, {
    origin: DEMO_ORIGIN,
    methods: ['GET', 'POST', 'PUT', 'DELETE'],
  });

  // Every body is JSON, whatever type curl gives it.
  server.removeAllContentTypeParsers();
  server.addContentTypeParser('*', {parseAs: 'string'}, parseBody);

  server.setErrorHandler<FastifyError>((error, request, reply) => {
    const {status, headers, body} = asApiError(error);
    // Not the whole error, in which a database may quote a user's record.
    if (status === 500) request.log.error(error.stack);
    return reply.code(status).headers(headers).send(body);
  });

  const parts = {
    storage: sqlStorage(db),
    secrets,
    allowSignUp: settings.ALLOW_SIGN_UP,
  };
  for (const {method, url, answer} of createRoutes(parts)) {
    server.route({
      method,
      url,
      handler: async ({ip, headers: {authorization}, query, body}, reply) => {
        const json = await answer({ip, authorization, query, body});
        reply.header('cache-control', 'no-store');
        return json
          ? reply.type('application/json').send(json)
          : reply.code(204).send();
      },
    });
  }
  return server;
};
