const { fork } = require('node:child_process');
const { join } = require('node:path');

/** Jest's global set-up: one real server for both presets. It stops when Jest does. */
module.exports = async () => {
  const child = fork(join(__dirname, '../../../server/src/testing/screens-shop.ts'), { execArgv: ['--import', 'tsx'] });
  const shop = await new Promise((resolve, reject) => {
    child.once('message', resolve).once('exit', () => reject(new Error('The server for the screens did not start')));
  });
  process.env.SCREENS_SHOP = JSON.stringify(shop);
  child.unref();
  child.channel.unref();
};
