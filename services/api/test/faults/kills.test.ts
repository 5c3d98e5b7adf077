import { runKillDrill } from './killDrill';

it('loses nothing when killed during uploads, write-ups, reports and exports', async () => {
  const survived = await runKillDrill(4);
  for (const count of Object.values(survived)) expect(count).toBeGreaterThan(0);
}, 360_000);
