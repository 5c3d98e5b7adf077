import { Command } from 'commander';
import { allCommands } from './commands';

const program = new Command('home-education-record').description(
  'Look after a Home Education Record server.',
);
for (const addTo of allCommands) addTo(program);

try {
  await program.parseAsync();
} catch (error) {
  console.error(error instanceof Error ? error.message : error);
  process.exitCode = 1;
}
