import morgan from 'morgan';

// A query string can hold a searched name or a signature, so it is never logged.
morgan.token('path', (req) => req.originalUrl.split('?')[0]);

export const requestLog = (log) =>
  morgan(':method :path :status :response-time ms', {
    stream: { write: (line) => log.info(line.trimEnd()) },
  });
