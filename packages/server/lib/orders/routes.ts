import { Router } from 'express';

import {
  type OrderRecord,
  orderRecordsQuerySchema,
} from '@tapeko/data/api/admin/orders';
import {
  newOrderSchema,
  type Order,
  type Price,
} from '@tapeko/data/api/orders';
import { type Plan, planSchema } from '@tapeko/data/entitlement';

import type { Context } from '../context';
import { authenticateDevice } from '../devices/authenticate';
import { limitPerHour } from '../http/access';
import { jsonBody } from '../http/body';
import { HttpError, validate } from '../http/httpError';
import { idParam } from '../http/params';
import { prefersHtml } from '../pages/send';
import type { Settings } from '../settings';
import { createOrder, findOrder, listOrders, markOrder } from './queries';

function listPrices(settings: Settings): Price[] {
  const amounts = {
    yearly: settings.PRICE_YEARLY,
    lifetime: settings.PRICE_LIFETIME,
  };
  return planSchema.options.flatMap(plan => {
    const amount = amounts[plan];
    return amount ? [{ plan, amount, currency: settings.CURRENCY }] : [];
  });
}

export function orderRoutes({
  settings,
  database,
  readDatabase,
  sendPage,
}: Context): Router {
  const router = Router();
  const limit = limitPerHour(settings.ORDERS_PER_HOUR);
  const prices = listPrices(settings);

  function priceOf(plan: Plan): Price {
    const price = prices.find(candidate => candidate.plan === plan);
    if (!price) throw new HttpError(409, `The ${plan} plan is not for sale.`);
    return price;
  }

  function toBuyerOrder(order: OrderRecord, key: string): Order {
    const { plan, amount, currency, reference, state, expiresAt } = order;
    const url = `${settings.PUBLIC_URL}/orders/${key}`;
    return { plan, amount, currency, reference, state, expiresAt, url };
  }

  router.get('/plans', (_request, response) => {
    response.json(prices);
  });

  router.post('/orders', limit, jsonBody(), async (request, response) => {
    await authenticateDevice(database, request);
    const newOrder = validate(newOrderSchema, request.body, 'body');
    const { key, plan } = newOrder;
    const order =
      (await findOrder(database, key)) ??
      (await createOrder(database, newOrder, priceOf(plan)));
    if (order.plan !== plan) {
      throw new HttpError(409, `This key belongs to a ${order.plan} order.`);
    }
    response.status(201).json(toBuyerOrder(order, key));
  });

  router.get('/orders/:key', async (request, response) => {
    const key = idParam(request, 'key');
    const order = await findOrder(readDatabase, key);
    if (!order) {
      throw new HttpError(404, 'No order has this key.', { notice: 'noOrder' });
    }
    if (prefersHtml(request)) {
      const instructions = settings.PAYMENT_INSTRUCTIONS ?? '';
      sendPage(response, { template: 'order', order, instructions });
    } else {
      response.json(toBuyerOrder(order, key));
    }
  });

  return router;
}

export function adminOrderRoutes({ database }: Context): Router {
  const router = Router();

  router.get('/admin/orders', async (request, response) => {
    const query = validate(orderRecordsQuerySchema, request.query, 'query');
    response.json(await listOrders(database, query));
  });

  for (const state of ['paid', 'refunded'] as const) {
    router.post(
      `/admin/orders/:reference/${state}`,
      async (request, response) => {
        const { reference } = request.params;
        const order = await markOrder(database, reference, state);
        if (!order) throw new HttpError(404, 'No order has this reference.');
        response.json(order);
      },
    );
  }

  return router;
}
