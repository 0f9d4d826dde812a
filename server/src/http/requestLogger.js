import { pinoHttp } from 'pino-http';

/** Logs each request without headers, query string or row values, which can hold personal data. */
export function createRequestLogger(logger) {
  return pinoHttp({
    logger,
    wrapSerializers: false,
    customLogLevel: (request, response) => (response.err ? 'error' : 'info'),
    serializers: {
      req: ({ method, path }) => ({ method, path }),
      res: ({ statusCode }) => ({ statusCode }),
      err: ({ code, stack }) => ({ code, stack }),
    },
  });
}
