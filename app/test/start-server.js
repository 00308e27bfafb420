const { fork } = require('node:child_process');
const path = require('node:path');

module.exports = async () => {
  const server = (globalThis.sampleServer = fork(
    path.join(__dirname, '../../test/support/sample-server.ts'),
    { execArgv: ['--import', 'tsx'] },
  ));
  process.env.SAMPLE_SERVER_URL = await new Promise((resolve, reject) => {
    server.once('message', resolve);
    server.once('exit', () =>
      reject(new Error('The sample server did not start.')),
    );
  });
};
