import { Router } from 'express';

const METHODS = ['get', 'post', 'put', 'patch', 'delete', 'use'];

// Express matches paths without case.
const getFirstSegment = (path) => path.split('/')[1].toLowerCase();

/**
 * A router that passes a request only to the routes with the same first path segment, which must
 * be a literal. One Express router would test the request against every route of the API in turn.
 */
export function createIndexedRouter() {
  const routerBySegment = new Map();

  function indexedRouter(req, res, next) {
    const router = routerBySegment.get(getFirstSegment(req.path));
    if (router) router(req, res, next);
    else next();
  }

  for (const method of METHODS) {
    indexedRouter[method] = (path, ...handlers) => {
      const segment = getFirstSegment(path);
      if (!routerBySegment.has(segment)) routerBySegment.set(segment, Router());
      routerBySegment.get(segment)[method](path, ...handlers);
      return indexedRouter;
    };
  }
  return indexedRouter;
}
