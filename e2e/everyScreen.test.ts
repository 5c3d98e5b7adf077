import { findLayoutFaults } from './support/layout';
import { describeInBrowser } from './support/suite';
import { furnishHousehold, MEETING_PLACE, registeredRoutes, settle, tour } from './support/tour';

describeInBrowser('every screen', (app) => {
  test.each([
    ['light, 320 pt wide', false, { width: 320, height: 568 }],
    ['dark, 375 pt wide', true, { width: 375, height: 812 }],
  ])(
    '%s: axe finds nothing serious, nothing runs off the side and targets are 44 pt',
    async (_name, dark, viewport) => {
      const household = await furnishHousehold(app.server);
      const phone = await app.openPhone({ dark, viewport, location: MEETING_PLACE });
      const visited = new Set();
      const faults = [];
      for await (const { route } of tour(phone, household)) {
        await settle(phone);
        visited.add(route);
        const found = [
          ...(await phone.accessibilityFaults()),
          ...(await findLayoutFaults(phone.page)),
        ];
        faults.push(...found.map((fault) => `${route}: ${fault}`));
      }
      expect(faults).toEqual([]);
      expect(visited).toEqual(new Set(registeredRoutes()));
    },
    480_000,
  );
});
