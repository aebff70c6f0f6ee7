import { AxeBuilder } from '@axe-core/playwright';
import { test as base, expect, type BrowserContextOptions, type Page } from '@playwright/test';

import { registerOrganizer, type Organizer } from './api';
import { admitProjector, LAPTOP, openControlLink, PHONE, signIn } from './devices';
import { startProxy, type FaultyLink } from './proxy';
import { seedShow, type SeededShow, type ShowPlan } from './seed';
import { launchServer, type TestServer } from './server';

/** `origin` is the address that the device uses in place of the server's, such as a proxy's `url`. */
type DeviceOptions = BrowserContextOptions & { origin?: string };

type Fixtures = {
  /** A new, empty account, and the API as it sees it. */
  organizer: Organizer;
  seed: (plan?: ShowPlan) => Promise<SeededShow>;
  /** A blank page in a browser of its own, phone-sized unless told. An uncaught error in it fails the test. */
  openDevice: (options?: DeviceOptions) => Promise<Page>;
  /** A phone signed in as the organizer, on Competitions. Seed first, or the list was read too early. */
  openPhone: (options?: DeviceOptions) => Promise<Page>;
  /** A phone without an account that has opened the control link. */
  openGuest: (competitionId: string, options?: DeviceOptions) => Promise<Page>;
  /** A laptop on the projector link, past the PIN. */
  openProjector: (competitionId: string, options?: DeviceOptions) => Promise<Page>;
  openProxy: () => Promise<FaultyLink>;
};

export const test = base.extend<Fixtures, { server: TestServer }>({
  server: [
    async ({}, use) => {
      const server = await launchServer();
      await use(server);
      await server.close();
    },
    { scope: 'worker' },
  ],
  baseURL: ({ server }, use) => use(server.url),
  organizer: async ({ server }, use) => use(await registerOrganizer(server.url)),
  seed: ({ organizer }, use) => use((plan) => seedShow(organizer, plan)),

  openDevice: async ({ browser, server }, use) => {
    const pages: Page[] = [];
    const uncaught: Error[] = [];
    await use(async ({ origin = server.url, ...options } = {}) => {
      const context = await browser.newContext({ ...PHONE, baseURL: origin, ...options });
      context.on('weberror', (report) => uncaught.push(report.error()));
      const page = await context.newPage();
      pages.push(page);
      return page;
    });
    await Promise.all(pages.map((page) => page.context().close()));
    expect(uncaught, 'uncaught errors in a page').toEqual([]);
  },
  openPhone: ({ openDevice, organizer }, use) =>
    use(async (options) => {
      const page = await openDevice(options);
      await signIn(page, organizer, options?.origin);
      return page;
    }),
  openGuest: ({ openDevice, organizer }, use) =>
    use(async (competitionId, options) => {
      const page = await openDevice(options);
      await openControlLink(page, organizer, competitionId, options?.origin);
      return page;
    }),
  openProjector: ({ openDevice, organizer }, use) =>
    use(async (competitionId, options) => {
      const page = await openDevice({ ...LAPTOP, hasTouch: false, ...options });
      await admitProjector(page, organizer, competitionId, options?.origin);
      return page;
    }),

  openProxy: async ({ server }, use) => {
    const proxies: FaultyLink[] = [];
    await use(async () => {
      const proxy = await startProxy(server.url);
      proxies.push(proxy);
      return proxy;
    });
    await Promise.all(proxies.map((proxy) => proxy.close()));
  },
});

/** Fails with what axe finds on the page, once its fades are over: half-faded text has too little contrast. */
export async function expectAccessible(page: Page) {
  await page.waitForFunction(() =>
    document
      .getAnimations()
      .every(
        ({ playState, effect }) => playState !== 'running' || effect?.getTiming().iterations === Infinity,
      ),
  );
  const { violations } = await new AxeBuilder({ page }).analyze();
  expect(violations.map(({ id, nodes }) => `${id}: ${nodes.map(({ html }) => html).join(' ')}`)).toEqual([]);
}
