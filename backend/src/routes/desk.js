import { existsSync } from 'node:fs';
import { createRequire } from 'node:module';
import { dirname, join } from 'node:path';
import { ADMIN_LANGUAGES } from '@levelpitch/domain/languages.js';
import { found } from '@levelpitch/domain/refusals.js';
import express, { Router } from 'express';

const MANIFEST = createRequire(import.meta.url).resolve('@levelpitch/admin-panel/package.json');
const ROOT = dirname(MANIFEST);
const asDesk = createRequire(MANIFEST);

/** Where npm put a package. Resolving its entry would give the build for Node, not for browsers. */
const folderOf = (name) =>
  asDesk.resolve
    .paths(name)
    .map((modules) => join(modules, name))
    .find(existsSync);

const files = (folder) => express.static(folder, { fallthrough: false });

async function wordsIn(language) {
  const domain = await import(`@levelpitch/domain/locales/${language}/index.js`);
  const { vocabulary, countries } = domain.default;
  return { desk: asDesk(`./locales/${language}.json`), vocabulary, countries };
}

/** Serves the admin panel and its dependencies. Any other path returns its `index.html`. */
export function createAdminPanelRoutes() {
  const router = Router();
  for (const name of Object.keys(asDesk(MANIFEST).dependencies)) {
    router.use(`/packages/${name}`, files(folderOf(name)));
  }
  return router
    .use('/src', files(join(ROOT, 'src')))
    .use('/styles', files(join(ROOT, 'styles')))
    .get('/words/:language', async (req, res) => {
      res.json(
        await wordsIn(found(ADMIN_LANGUAGES.find((language) => language === req.params.language))),
      );
    })
    .get('/{*view}', (_req, res) => res.sendFile('index.html', { root: ROOT }));
}
