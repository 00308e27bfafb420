const { once } = require('node:events');

module.exports = async () => {
  globalThis.sampleServer.disconnect();
  await once(globalThis.sampleServer, 'exit');
};
