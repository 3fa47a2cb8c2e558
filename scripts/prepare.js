// npm runs this before it packs the project or installs it from git, and the package needs both builds.
import { buildPlaces, buildWeb } from './steps/builds.js';
import { installPackages } from './steps/install.js';
import { finish } from './steps/runStep.js';

// `npm pack` may be a fresh clone's first command. Any other caller is itself an install.
if (['pack', 'publish'].includes(process.env.npm_command) && !process.env._PACOTE_NO_PREPARE_) {
  await finish(installPackages());
}
await finish(buildPlaces(), buildWeb());
