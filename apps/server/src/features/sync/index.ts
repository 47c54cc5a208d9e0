export { pull } from './pull';
export { pushCommands } from './push';
export { createSocketHub } from './sockets';
