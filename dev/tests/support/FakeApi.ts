import { once } from 'node:events';
import { createServer, type IncomingMessage, type ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';
import type * as api from '@/api/generated';
import { STATUS_TRAITS } from '@/features/orders/orderStatus';
import { buildAccount, buildOrder, CUSTOMER, FEE_QUOTES, PICKUP } from './sampleRecords';

const PAGE_SIZE = 20;

type Route = `${string} /${string}`;
type Handler = (query: URLSearchParams, body: object) => unknown;

function buildPage<Item>(rows: Item[], query: URLSearchParams, pageSize = PAGE_SIZE) {
  const end = Number(query.get('cursor')) + pageSize;
  return {
    items: rows.slice(end - pageSize, end),
    next_cursor: end < rows.length ? `${end}` : null,
  };
}

/** An HTTP server over in-memory tables. It validates nothing and repeats no rule of the server. */
export class FakeApi {
  account = buildAccount('owner');
  wallet: api.WalletResponse = {
    balance_kwd: '10.000',
    held_kwd: '0.000',
    available_kwd: '10.000',
  };
  pickups = [PICKUP];
  customers = [CUSTOMER];
  orders: api.OrderDetail[] = [];
  events: api.OrderEvent[] = [];
  positions: api.PositionResponse[] = [];
  orderPageSize = PAGE_SIZE;

  private requests: { route: Route; body: object }[] = [];
  private failures = new Map<Route, [number, Partial<api.ErrorResponse>]>();
  private server = createServer((request, response) => this.handleRequest(request, response));

  handlers: Record<Route, Handler> = {
    'POST /auth/sign-in': (): api.SignInResponse => ({
      access_token: 'token',
      account: this.account,
    }),
    'POST /auth/sign-out': () => null,
    'POST /push-registrations': () => null,
    'GET /account': () => this.account,
    'GET /wallet': () => this.wallet,
    'GET /pricing': (query) => buildPage(FEE_QUOTES, query),
    'GET /pickup-locations': (query) => buildPage(this.pickups, query),
    'GET /customers': (query) => buildPage(this.customers, query),
    'GET /orders': (query) =>
      buildPage(this.selectOrders(query.get('tab')), query, this.orderPageSize),
    'POST /orders': (_query, body) => this.insertOrder(body),
    'GET /orders/summary': (): api.DailyOrderSummary => ({
      active_count: this.selectOrders('active').length,
      total_count: this.orders.length,
      delivered_today_count: 0,
      cash_today_kwd: '0.000',
    }),
    'GET /events': (query) => this.buildEventBatch(Number(query.get('after_sequence'))),
  };

  async start(): Promise<string> {
    await once(this.server.listen(0, '127.0.0.1'), 'listening');
    return `http://127.0.0.1:${(this.server.address() as AddressInfo).port}`;
  }

  stop() {
    this.server.closeAllConnections();
    this.server.close();
  }

  insertOrder(fields: Partial<api.OrderDetail> = {}) {
    const order = buildOrder(this.orders.length + 1, fields);
    this.orders.unshift(order);
    this.handlers[`GET /orders/${order.id}`] = () => order;
    return order;
  }

  insertStatusEvent(order: api.OrderDetail, status: api.OrderStatus) {
    const entry = { sequence: this.events.length + 1, status, at: new Date().toISOString() };
    order.status = status;
    order.events.push(entry);
    this.events.push({ ...entry, order });
  }

  buildEventBatch(afterSequence: number): api.EventBatch {
    return {
      items: this.events.slice(afterSequence),
      latest_sequence: this.events.length,
      positions: this.positions,
      balance_kwd: this.wallet.balance_kwd,
    };
  }

  failNextRequest(route: Route, statusCode: number, error: Partial<api.ErrorResponse> = {}) {
    this.failures.set(route, [statusCode, error]);
  }

  getRequestBodies(route: Route) {
    return this.requests.filter((request) => request.route === route).map(({ body }) => body);
  }

  private selectOrders(tab: string | null) {
    return this.orders.filter((order) => !tab || STATUS_TRAITS[order.status].tab === tab);
  }

  private async handleRequest(request: IncomingMessage, response: ServerResponse) {
    const [path, queryString] = request.url.replace('/api/v1/', '').split('?');
    const route: Route = `${request.method} /${path}`;
    const body = JSON.parse((await text(request)) || '{}');
    this.requests.push({ route, body });

    const handler = this.handlers[route];
    const [statusCode, responseBody] =
      this.failures.get(route) ??
      (handler
        ? [200, await handler(new URLSearchParams(queryString), body)]
        : [404, { code: 'not_found' }]);
    this.failures.delete(route);
    response.writeHead(statusCode, { 'Content-Type': 'application/json' });
    response.end(JSON.stringify(responseBody));
  }
}
