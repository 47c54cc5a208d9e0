// Loaded ahead of the server. While the file that FULL_DISK_FLAG names exists, the embedded database finds its disk full.
const fs = require('node:fs');

const { writeSync, statfsSync } = fs;
const isFull = () => fs.existsSync(process.env.FULL_DISK_FLAG);

fs.writeSync = (fd, ...rest) => {
  if (!isFull() || !fs.fstatSync(fd).isFile()) return writeSync(fd, ...rest);
  throw Object.assign(new Error('ENOSPC: no space left on device, write'), { code: 'ENOSPC' });
};
fs.statfsSync = (path) => ({ ...statfsSync(path), ...(isFull() && { bavail: 0 }) });
