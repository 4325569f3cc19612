import { TestEnvironment } from 'jest-environment-node';

/** Gives the sandbox Node's own `import`, for the modules that `transformer.js` generates. */
export default class NativeImportEnvironment extends TestEnvironment {
  async setup() {
    await super.setup();
    this.global.importNatively = (url) => import(url);
  }
}
