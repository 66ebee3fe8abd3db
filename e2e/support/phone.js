import {expect} from '@playwright/test';
import {TEST_PASSWORD} from '../../dev/test-logins';

/** One browser context that runs the app, with the actions that many flows share. */
export class Phone {
  #pendingRequests = new Set();

  constructor(page) {
    this.page = page;
    const removeRequest = request => this.#pendingRequests.delete(request);
    page.on('request', request => this.#pendingRequests.add(request));
    page.on('requestfinished', removeRequest);
    page.on('requestfailed', removeRequest);
    page.on('domcontentloaded', () => this.#pendingRequests.clear());
  }

  /** A string `name` matches the whole label, and a RegExp any part of it. */
  getControl(role, name) {
    return this.page.getByRole(role, {name, exact: true}).last();
  }

  getText(text) {
    // Inactive tabs stay in the document, hidden from assistive technology.
    const shownElements = this.page.locator(':not([aria-hidden="true"] *)');
    return this.page
      .getByText(text, {exact: true})
      .and(shownElements)
      .filter({visible: true});
  }

  /** Presses a button. While a sheet or dialog is open, its button is the one meant. */
  press(name, role = 'button') {
    return this.getControl(role, name).click();
  }

  /** Presses the first of several controls whose labels match the RegExp `name`. */
  pressFirst(name, role = 'button') {
    return this.page.getByRole(role, {name}).first().click();
  }

  async openMenuEntry(title) {
    await this.openTab('Menu');
    await this.press(title);
  }

  openTab(name) {
    return this.press(name, 'tab');
  }

  async fill(valuesByLabel) {
    for (const [label, value] of Object.entries(valuesByLabel)) {
      await this.page
        .getByLabel(label, {exact: true})
        .filter({visible: true})
        .last()
        .fill(value);
    }
  }

  async expectText(...texts) {
    for (const text of texts) {
      await expect(this.getText(text).first()).toBeVisible();
    }
  }

  expectNoText(text) {
    return expect(this.getText(text)).toHaveCount(0);
  }

  async scrollToEnd() {
    const {width, height} = this.page.viewportSize();
    await this.page.mouse.move(width / 2, height / 2);
    await this.page.mouse.wheel(0, 10_000);
  }

  waitForResponses() {
    return expect.poll(() => this.#pendingRequests.size).toBe(0);
  }

  /** Calls a control of a fake in dev/fakes/, such as `('location', 'setPermission', 'denied')`. */
  callFake(service, method, ...parameters) {
    return this.page.evaluate(
      ([serviceName, methodName, values]) =>
        window.fakeServices[serviceName][methodName](...values),
      [service, method, parameters],
    );
  }

  getFakeState(service) {
    return this.page.evaluate(
      name => JSON.parse(JSON.stringify(window.fakeServices[name].state)),
      service,
    );
  }

  setConnected(isConnected) {
    return this.callFake('network', 'setConnected', isConnected);
  }

  async restart() {
    // A reload aborts pending IndexedDB writes; a read waits for them.
    await this.callFake('storage', 'getAllKeys');
    await this.page.reload();
  }

  /** Removes the stored lists of the open workspace. */
  async clearCache() {
    const {credentials} = await this.getFakeState('push');
    const keys = await this.callFake('storage', 'getAllKeys');
    await this.callFake(
      'storage',
      'removeMany',
      keys.filter(key => key.startsWith(`cache:${credentials.membershipId}:`)),
    );
  }

  async restartWithoutCache() {
    await this.clearCache();
    await this.restart();
  }

  async signIn({identifier, orgName}) {
    await this.fill({'Email or phone': identifier, Password: TEST_PASSWORD});
    await this.press('Sign in');
    await this.press(new RegExp(`^${orgName}`));
    await expect(this.page.getByRole('tab').last()).toBeVisible();
  }

  async signOut() {
    await this.openTab('Menu');
    await this.press('Sign out');
    await this.page
      .getByRole('dialog')
      .getByRole('button', {name: 'Sign out'})
      .click();
  }

  async addToCart(productName, qty) {
    await this.press(`Add ${productName}`);
    await this.press(`Quantity of ${productName}: 1`);
    await this.fill({Quantity: String(qty)});
    await this.press('Done');
  }

  /** Orders one product as a retailer, and stops at the confirmation screen. */
  async orderProduct(productName, qty) {
    await this.openTab('Shop');
    await this.addToCart(productName, qty);
    await this.press(/View cart/);
    await this.press(/^Place order/);
  }
}
