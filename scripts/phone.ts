// Runs Expo's development server, for a development build of the app. Arguments go to `expo start`.
import { networkInterfaces } from 'node:os';
import { APP_FOLDER, runTool } from './lib/tools';

const address =
  Object.values(networkInterfaces())
    .flat()
    .find((network) => network?.family === 'IPv4' && !network.internal)?.address ??
  '<this machine>';

console.log(
  'The phone also needs the server. To open it to your network, run this in another terminal:\n' +
    `  HOST=0.0.0.0 PUBLIC_URL=http://${address}:3000 npm start\n`,
);

const args = ['start', '--dev-client', ...process.argv.slice(2)];
process.exitCode = (await runTool('expo/bin/cli', args, { cwd: APP_FOLDER })) ? 0 : 1;
