const ReactNativeEnvironment = require('@react-native/jest-preset/jest/react-native-env');

/** Gives a test file a real `citycab serve` of its own. It is started out here, where Node loads ES modules itself. */
module.exports = class ServerEnvironment extends ReactNativeEnvironment {
  async setup() {
    await super.setup();
    const [{ createDeployment }, { startServerProcess }, rides, samples] = await Promise.all([
      import('../../../test-support/deployment.js'),
      import('../../../test-support/serverProcess.js'),
      import('../../../test-support/rides.js'),
      import('../../../test-support/samples.js'),
    ]);
    this.deployment = await createDeployment();
    const startAnother = () => startServerProcess(this.deployment);
    this.global.backend = { server: { ...(await startAnother()), startAnother }, rides, samples };
  }

  async teardown() {
    await this.deployment?.close();
    await super.teardown();
  }
};
