if (!globalThis.backend) throw new Error('Start the file with: @jest-environment ./test/support/serverEnvironment.js');

/** The file's server, and test-support's rides.js and samples.js. */
export const { server, rides, samples } = globalThis.backend;
