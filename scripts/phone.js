// The demo on the local network, with Expo's dev server and its QR code.
import { networkInterfaces } from 'node:os';
import { expo } from './steps/expo.js';
import { say } from './steps/runStep.js';
import { runUntilStopped } from './steps/runUntilStopped.js';
import { setUp } from './steps/setUp.js';
import { stopWithNpm } from './steps/stopWithNpm.js';

const VIRTUAL_INTERFACE = /^(docker|br-|veth|virbr|vmnet|vbox|utun|tun|vEthernet)/;

function addressOnNetwork() {
  const real = Object.entries(networkInterfaces()).filter(([name]) => !VIRTUAL_INTERFACE.test(name));
  return real.flatMap(([, addresses]) => addresses).find(({ family, internal }) => family === 'IPv4' && !internal)
    ?.address;
}

const host = process.env.HOST || '0.0.0.0';
const address = host === '0.0.0.0' ? addressOnNetwork() : host;
if (!address) {
  console.error('This machine is on no network that a phone could join. Connect it, or set HOST to its address.');
  process.exit(1);
}

stopWithNpm();
await setUp({ web: false });
const { describeFailure } = await import('../cli/describeFailure.js');
const { startDemo } = await import('../cli/demo.js');
const demo = await startDemo({ ...process.env, HOST: host }).catch((error) => {
  console.error(describeFailure(error));
  process.exit(1);
});

const apiUrl = `http://${address}:${new URL(demo.url).port}`;
say(`The demo is open to this whole network at ${apiUrl}. Cab QR codes are at ${apiUrl}/demo`);

const endedWell = await runUntilStopped(
  expo(['start', ...process.argv.slice(2)], { API_URL: apiUrl, REACT_NATIVE_PACKAGER_HOSTNAME: address }),
);
await demo.close();
process.exit(endedWell ? 0 : 1);
