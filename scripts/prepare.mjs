// npm runs this before it packs the project or installs it from git, and also after installing its dependencies.
import { realpathSync } from 'node:fs';
import { root, runNode } from './run.mjs';

const { npm_command: command, npm_config_global: isGlobal, npm_config_local_prefix: project = root } = process.env;
const packs = command === 'pack' || command === 'publish';
const installsElsewhere = isGlobal === 'true' || realpathSync(project) !== realpathSync(root);

if (packs || installsElsewhere) for (const script of ['install', 'build']) runNode(`scripts/${script}.mjs`, []);
