import { hash } from 'node:crypto';
import { pathToFileURL } from 'node:url';

/** Returns a module that re-exports the instance of `path` that Node itself has loaded. */
async function generateReexports(path) {
  const url = pathToFileURL(path).href;
  const exportNames = Object.keys(await import(url));
  return [
    `const namespace = await importNatively(${JSON.stringify(url)});`,
    ...exportNames.map((name) =>
      name === 'default'
        ? 'export default namespace.default;'
        : `export const ${name} = namespace.${name};`,
    ),
  ].join('\n');
}

const generateCode = (source, path) =>
  source.includes('@jest/globals') ? source : generateReexports(path);

/**
 * Jest loads every module again for each test file, which for the server costs more than the tests
 * and is never freed. With this, a worker loads each once, except those that use Jest's API.
 */
export default {
  getCacheKeyAsync: async (source, path) => hash('md5', await generateCode(source, path)),
  processAsync: async (source, path) => ({ code: await generateCode(source, path) }),
};
