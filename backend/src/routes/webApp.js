import express, { Router } from 'express';

// Expo puts a hash of the content into the name of every file in these folders.
const FINGERPRINTED = ['/_expo/static', '/assets'];

/** The built web app. Any other path is one of its screens. */
export function webAppRoutes({ webDir }) {
  const router = Router();
  for (const folder of FINGERPRINTED) {
    router.use(
      folder,
      express.static(webDir + folder, { immutable: true, maxAge: '1y', fallthrough: false }),
    );
  }
  return router
    .use(express.static(webDir))
    .get('/{*screen}', (_req, res) => res.sendFile('index.html', { root: webDir }));
}
