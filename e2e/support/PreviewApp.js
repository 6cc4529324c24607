/** Drives one install of the app in the browser preview. */
class PreviewApp {
  constructor(page, apiUrl) {
    this.page = page;
    this.apiUrl = apiUrl;
    this.uncaughtErrors = [];
    page.on('pageerror', (error) => this.uncaughtErrors.push(error.stack));
  }

  /**
   * Starts the app for the first time. `time` starts a controllable clock (`page.clock`) at that
   * instant. `beforeLaunch(koyomi)` runs in the page before each render of the app, restarts included.
   */
  async launch({ time, settings, beforeLaunch } = {}) {
    if (time) await this.page.clock.install({ time: new Date(time) });
    await this.page.addInitScript(
      `window.koyomiOptions = { apiUrl: ${JSON.stringify(this.apiUrl)}, beforeLaunch: ${beforeLaunch} };`,
    );
    if (settings) {
      await this.page.addInitScript((state) => {
        if (window === window.top) localStorage.settings ??= JSON.stringify({ state, version: 0 });
      }, settings);
    }
    await this.page.goto(process.env.PREVIEW_URL);
    await this.waitForFirstScreen();
  }

  async restart() {
    await this.page.reload();
    await this.waitForFirstScreen();
  }

  waitForFirstScreen() {
    return this.page.getByRole('button').first().waitFor({ timeout: 60_000 });
  }

  /** Finds a control by role and by exact name or pattern. */
  getControl(role, name) {
    return this.page.getByRole(role, { name, exact: true });
  }

  getText(text) {
    return this.page.getByText(text, { exact: true }).filter({ visible: true });
  }

  pressButton(name) {
    return this.getControl('button', name).click();
  }

  openTab(name) {
    return this.getControl('tab', name).click();
  }

  /** Calls a function of src/shared/database, such as `saveEntryText`, without its first argument. */
  callRepository(name, ...parameters) {
    return this.page.evaluate(
      (call) => window.koyomi.callRepository(...call),
      [name, ...parameters],
    );
  }

  loadSampleLibrary(options) {
    return this.page.evaluate((value) => window.koyomi.loadSampleLibrary(value), options);
  }

  dumpLibrary() {
    return this.page.evaluate(() => window.koyomi.dumpLibrary());
  }

  updateSettings(changes) {
    return this.page.evaluate((value) => window.koyomi.updateSettings(value), changes);
  }

  /** `fault` is 'blockReads', 'failReads', 'failWrites', or null to end it. */
  setDatabaseFault(fault) {
    return this.page.evaluate((value) => window.koyomi.setDatabaseFault(value), fault);
  }

  setAppState(state) {
    return this.page.evaluate((value) => window.koyomi.setAppState(value), state);
  }
}

module.exports = { PreviewApp };
