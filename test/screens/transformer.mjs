import babelJest from 'babel-jest';

// Babel's output depends on the platform only where it inlines this variable.
const PLATFORM_VARIABLE = 'EXPO_OS';

// Jest keeps a cache for each project, so a cold run would transpile every file for both platforms.
const outputByKey = new Map();

function createTransformer({ platform }) {
  const babel = babelJest.createTransformer({
    presets: ['babel-preset-expo'],
    plugins: ['@babel/plugin-transform-dynamic-import'],
    caller: { name: 'metro', bundler: 'metro', engine: 'hermes', platform },
    inputSourceMap: false,
  });

  function transformFile(source, path, options) {
    const key = [path, source.includes(PLATFORM_VARIABLE) && platform, source].join();
    if (!outputByKey.has(key)) outputByKey.set(key, babel.process(source, path, options));
    return outputByKey.get(key);
  }
  return { getCacheKey: babel.getCacheKey, process: transformFile };
}

export default { createTransformer };
