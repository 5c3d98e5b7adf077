import type { Browser, BrowserContext, Locator, Page } from 'playwright-core';
import { findAccessibilityFaults } from './accessibility';

type Name = string | RegExp;
type Role = Parameters<Page['getByRole']>[0];

export interface PhoneOptions {
  /** Arrives signed in as this parent. */
  signedInAs?: { email: string; password: string };
  /** Where to go once there, such as /app/diary. */
  path?: string;
  dark?: boolean;
  viewport?: { width: number; height: number };
  /** Location is refused unless this is given. */
  location?: { latitude: number; longitude: number };
  /** The camera and microphone are allowed unless listed here. */
  deny?: ('camera' | 'microphone')[];
  timezoneId?: string;
  /** Runs before the app first loads, for a fake clock or an init script. */
  prepare?: (page: Page) => Promise<unknown>;
}

const WAIT_MS = 40_000;

/** One install of the app. Its finders see only the screen in front, and match names exactly. */
export class Phone {
  /** Errors that the app threw, and other hosts that it tried. A test that means to cause one removes it. */
  readonly problems: string[] = [];

  private constructor(
    readonly context: BrowserContext,
    readonly page: Page,
  ) {}

  static async create(browser: Browser, url: string, options: PhoneOptions = {}): Promise<Phone> {
    const devices = (['camera', 'microphone'] as const).filter(
      (name) => !options.deny?.includes(name),
    );
    const context = await browser.newContext({
      baseURL: url,
      viewport: options.viewport ?? { width: 375, height: 812 },
      colorScheme: options.dark ? 'dark' : 'light',
      locale: 'en-GB',
      timezoneId: options.timezoneId ?? 'Europe/London',
      geolocation: options.location,
      permissions: [...devices, ...(options.location ? ['geolocation'] : [])],
    });
    context.setDefaultTimeout(WAIT_MS);
    const phone = new Phone(context, await context.newPage());
    await phone.watchForProblems(new URL(url).host);
    return phone;
  }

  private async watchForProblems(ownHost: string): Promise<void> {
    const check = (address: string): void => {
      if (/^(http|ws)s?:/.test(address) && new URL(address).host !== ownHost) {
        this.problems.push(`The app contacted ${address}`);
      }
    };
    this.context.on('request', (request) => check(request.url()));
    this.page.on('websocket', (socket) => check(socket.url()));
    this.context.on('weberror', (failure) =>
      this.problems.push(`The app threw ${failure.error().stack}`),
    );
    // React logs the errors that a boundary catches.
    this.context.on('console', (message) => {
      if (message.type() === 'error' && /^\w*Error\b/.test(message.text())) {
        this.problems.push(`The app logged ${message.text()}`);
      }
    });
    // What the server's content policy blocks never becomes a request, but a phone would send it.
    await this.context.exposeFunction('reportBlockedAddress', check);
    await this.context.addInitScript(
      "addEventListener('securitypolicyviolation', (event) => reportBlockedAddress(event.blockedURI))",
    );
  }

  async arrive({ signedInAs, path = '/', prepare }: PhoneOptions = {}): Promise<void> {
    await prepare?.(this.page);
    await this.page.goto(signedInAs ? '/' : path);
    if (!signedInAs) return;
    await this.signIn(signedInAs);
    if (path !== '/') await this.page.goto(path);
  }

  /** From the Welcome screen to Today. */
  async signIn({ email, password }: { email: string; password: string }): Promise<void> {
    await this.tap('Sign in');
    await this.fill('E-mail', email);
    await this.fill('Password', password);
    await this.field('Password').press('Enter');
    await this.find('tab', 'Today').waitFor();
  }

  /** While a sheet or dialog is open, only its contents are found. */
  private inFront(locate: (scope: Page | Locator) => Locator): Locator {
    const page = this.page.locator('body:not(:has([aria-modal="true"]))');
    const dialog = this.page.locator('[aria-modal="true"]').last();
    return locate(page.or(dialog)).filter({ visible: true });
  }

  find(role: Role, name?: Name): Locator {
    return this.inFront((scope) => scope.getByRole(role, { name, exact: true }));
  }

  field(label: Name): Locator {
    return this.inFront((scope) =>
      scope.getByLabel(label, { exact: true }).and(this.page.locator('input, textarea')),
    );
  }

  /** A string matches part of a text. */
  text(text: Name): Locator {
    return this.page.getByText(text).filter({ visible: true });
  }

  tap(name: Name, role: Role = 'button'): Promise<void> {
    return this.find(role, name).click();
  }

  /** A tab of the bar or of a segmented control. */
  openTab(name: Name): Promise<void> {
    return this.tap(name, 'tab');
  }

  fill(label: Name, value: string): Promise<void> {
    return this.field(label).fill(value);
  }

  see(text: Name, timeout?: number): Promise<void> {
    return this.text(text).first().waitFor({ timeout });
  }

  gone(text: Name): Promise<void> {
    return this.text(text).first().waitFor({ state: 'detached' });
  }

  /** Aeroplane mode. A browser cannot reload the app in it: see `setApiReachable`. */
  setOnline(online: boolean): Promise<void> {
    return this.context.setOffline(!online);
  }

  /** Cuts every call to the API while the app's own files still load, as on a phone restarted offline. */
  async setApiReachable(reachable: boolean): Promise<void> {
    if (reachable) return this.context.unrouteAll();
    await this.context.route(
      ({ pathname }) => !/^\/($|app\/|_expo\/|assets\/|favicon)/.test(pathname),
      (route) => route.abort('internetdisconnected'),
    );
  }

  async screenshot(path: string): Promise<void> {
    await this.page.screenshot({ path, animations: 'disabled' });
  }

  /** Serious and critical faults that axe finds on the screen: expect it to equal []. */
  accessibilityFaults(): Promise<string[]> {
    return findAccessibilityFaults(this.page);
  }
}
