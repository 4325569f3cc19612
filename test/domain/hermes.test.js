import { spawnSync } from 'node:child_process';
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { expect, test } from '@jest/globals';

const SOURCE_DIRECTORIES = ['domain', 'frontend/components', 'frontend/hooks', 'frontend/services'];
const PROPERTY_ESCAPE = /\\p\{[^}]+\}/gi;
const BINARY_DIRECTORIES = { darwin: 'osx-bin', linux: 'linux64-bin', win32: 'win64-bin' };
const COMPILER_PATH = `node_modules/hermes-compiler/hermesc/${BINARY_DIRECTORIES[process.platform]}/hermesc`;

// The compiler is not published for Linux on Arm.
const testWithCompiler = process.platform === 'linux' && process.arch !== 'x64' ? test.skip : test;

const findPropertyEscapes = (directory) =>
  readdirSync(directory, { recursive: true })
    .filter((path) => /\.jsx?$/.test(path) && !path.includes('node_modules'))
    .flatMap((path) => readFileSync(join(directory, path), 'utf8').match(PROPERTY_ESCAPE) ?? []);

// An unknown property in `new RegExp` passes the build and then crashes the app as it starts.
testWithCompiler('Hermes knows every Unicode property that the app’s patterns use', () => {
  const escapes = SOURCE_DIRECTORIES.flatMap(findPropertyEscapes);
  const input = escapes.map((escape) => `/${escape}/u.test('');`).join('\n');

  const result = spawnSync(COMPILER_PATH, ['-dump-bytecode', '-'], { input, encoding: 'utf8' });

  expect(escapes).toContain('\\p{L}');
  expect(result).toMatchObject({ status: 0, stderr: '' });
});
