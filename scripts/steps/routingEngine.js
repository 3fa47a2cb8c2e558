import { existsSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { npm, ROOT, runStep } from './runStep.js';

const NAME = '@valhallajs/valhallajs';
const { peerDependencies } = JSON.parse(readFileSync(join(ROOT, 'package.json')));

// Without --save-prod, npm takes it for the optional peer that it is, and installs nothing.
export const INSTALL_ENGINE = [
  'install',
  '--no-save',
  '--save-prod',
  '--ignore-scripts',
  `${NAME}@${peerDependencies[NAME]}`,
];

export const hasRoutingEngine = () => existsSync(join(ROOT, 'node_modules', NAME));

export async function installRoutingEngine() {
  if (hasRoutingEngine()) return;
  await runStep('Installing the routing engine', npm(...INSTALL_ENGINE, '--include=dev', '--loglevel=error'));
}
