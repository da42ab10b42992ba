import {
  type NewOrder,
  type Order,
  orderSchema,
  type Price,
  pricesSchema,
} from '@tapeko/data/api/orders';

import { requestAsDevice } from './device';
import { type ApiServices, request } from './request';

export function getPrices(services: ApiServices): Promise<Price[]> {
  return request(services, { path: '/plans' }, pricesSchema);
}

export function createOrder(
  services: ApiServices,
  order: NewOrder,
): Promise<Order> {
  return requestAsDevice(
    services,
    { method: 'POST', path: '/orders', json: order },
    orderSchema,
  );
}

export function getOrder(services: ApiServices, key: string): Promise<Order> {
  return request(services, { path: `/orders/${key}` }, orderSchema);
}
