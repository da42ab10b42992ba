import type { APIRequestContext } from '@playwright/test';

import createOrderEntitlements from '../App/app/features/plans/orderEntitlements';
import {
  addOrderKeys,
  readOrderKeys,
} from '../App/app/features/plans/orderStorage';
import { createTestPhone } from '../App/dev/standIns/createTestPhone';
import { DEV_ADMIN_TOKEN } from '../packages/server/dev/settings';
import { SERVER_URL } from './support/addresses';
import { expect, test } from './support/fixtures';
import { finishOnboarding, scan } from './support/journeys';

test.describe('after the trial, a blank tag opens the Paywall', () => {
  test.beforeEach(async ({ phone }) => {
    await finishOnboarding(phone);
    await phone.panel.choose('Entitlement state', 'Expired');
    await scan(phone, await phone.panel.newBlankTag());
  });

  test('and Not now returns to Home without a memo', async ({ phone }) => {
    await phone.press('Not now');

    await expect(phone.button('Not now')).toBeHidden();
    await expect(phone.app.getByText(/^No tags yet/)).toBeVisible();
  });

  test('and a purchase goes on to Record', async ({ phone }) => {
    await phone.press('Continue');

    await expect(phone.button('Record')).toBeVisible();
  });
});

test('at 200% text, an error far from its button is scrolled into view', async ({
  phone,
}) => {
  await finishOnboarding(phone);
  await phone.panel.choose('Entitlement state', 'Expired');
  await phone.panel.choose('Text size', '200%');
  await phone.panel.choose('Screen', '320×568');
  await phone.press('Label several');

  await phone.press('Restore purchases');

  await expect(phone.app.getByText(/^No paid plan was found/)).toBeInViewport({
    ratio: 0.9,
  });
});

test.describe('the release’s plans on the real server', () => {
  function install() {
    const { services } = createTestPhone({
      async server({ url, method, headers, body }) {
        const response = await fetch(url, { method, headers, body });
        return { status: response.status, body: await response.text() };
      },
    });
    const build = { ...services.build, serverUrl: SERVER_URL };
    const plans = createOrderEntitlements({ ...services, build });
    return { plans, storage: services.storage };
  }

  /** Resolves the new order's reference. */
  async function order(plans, plan: 'yearly' | 'lifetime') {
    await plans.purchase(plan);
    const { prices } = await plans.getOffer();
    return prices.find(price => price.plan === plan).pendingReference;
  }

  async function installAndOrder(plan: 'yearly' | 'lifetime') {
    const { plans, storage } = install();
    return { plans, storage, reference: await order(plans, plan) };
  }

  function mark(request: APIRequestContext, reference: string, state: string) {
    return request.post(`${SERVER_URL}/admin/orders/${reference}/${state}`, {
      headers: { Authorization: `Bearer ${DEV_ADMIN_TOKEN}` },
      failOnStatusCode: true,
    });
  }

  test('an unpaid order gives no plan', async () => {
    const { plans } = await installAndOrder('yearly');

    expect((await plans.restore()).state).toBe('trial');
  });

  test('an order marked paid gives its plan', async ({ request }) => {
    const { plans, reference } = await installAndOrder('yearly');

    await mark(request, reference, 'paid');

    expect((await plans.restore()).state).toBe('yearly');
  });

  test('an early renewal adds a whole year', async ({ request }) => {
    const { plans, reference } = await installAndOrder('yearly');
    await mark(request, reference, 'paid');
    const firstEnd = new Date((await plans.restore()).expiresAt);

    await mark(request, await order(plans, 'yearly'), 'paid');

    const secondEnd = new Date((await plans.restore()).expiresAt);
    expect(secondEnd.getUTCFullYear()).toBe(firstEnd.getUTCFullYear() + 1);
  });

  test('a refund ends the plan', async ({ request }) => {
    const { plans, reference } = await installAndOrder('lifetime');
    await mark(request, reference, 'paid');
    await plans.restore();

    await mark(request, reference, 'refunded');

    expect((await plans.restore()).state).toBe('trial');
  });

  test('the order’s key brings the plan to a new phone', async ({
    request,
  }) => {
    const { storage, reference } = await installAndOrder('lifetime');
    await mark(request, reference, 'paid');
    const newPhone = install();

    await addOrderKeys(newPhone.storage, await readOrderKeys(storage));

    expect((await newPhone.plans.restore()).state).toBe('lifetime');
  });
});
