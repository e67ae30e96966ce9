import { applyOperations, createEmptyRecords, type LearnerRecords } from '@caplamp/domain/learner';
import { gunzipSync, strFromU8 } from 'fflate';

import type {
  Account,
  CatalogueChanges,
  CatalogueItem,
  ErrorCode,
  Operation,
  SyncRequest,
  SyncResponse,
} from '@/lib/api';
import type { Clock } from '@/services';

import { FakeClock } from '../services/fake-clock';

/** Returns a `Response`, a JSON body, or nothing for status 204. */
type RouteHandler = (request: Request) => unknown;

export const TEST_ACCOUNT: Account = {
  id: '00000000-0000-4000-8000-000000000001',
  email: 'ana@caplamp.test',
  hasPassword: false,
};

export function createErrorResponse(status: number, code: ErrorCode): Response {
  return new Response(JSON.stringify({ error: { code, message: code } }), { status });
}

async function decompressRequest(request: Request): Promise<Request> {
  if (request.headers.get('Content-Encoding') !== 'gzip') return request;
  const body = strFromU8(gunzipSync(new Uint8Array(await request.arrayBuffer())));
  return new Request(request.url, { method: request.method, headers: request.headers, body });
}

/** An in-memory API for one user. A test scripts further routes with `setRoute`. */
export class FakeApiServer {
  /** Each as `METHOD /path`. */
  readonly requestLog: string[] = [];
  readonly appliedOperations: Operation[] = [];
  isReachable = true;

  private readonly routes = new Map<string, RouteHandler>([
    ['GET /health', () => ({ status: 'ok' })],
    ['GET /me', () => ({ account: TEST_ACCOUNT, profile: this.records.profile })],
    ['GET /catalogue', (request) => this.getCatalogueChanges(!request.url.includes('since='))],
    ['POST /sync', async (request) => this.applySyncRequest(await request.json())],
    ['POST /auth/signout', () => undefined],
  ]);

  constructor(
    private readonly catalogueItems: CatalogueItem[] = [],
    public records: LearnerRecords = createEmptyRecords(),
    public clock: Clock = new FakeClock(),
  ) {}

  setRoute(route: string, handler: RouteHandler): void {
    this.routes.set(route, handler);
  }

  readonly fetch: typeof fetch = (input, init) =>
    new Promise((resolve, reject) => {
      init?.signal?.addEventListener('abort', () => reject(new Error('Aborted')));
      this.handleRequest(new Request(input)).then(resolve, reject);
    });

  getCatalogueChanges(isSnapshot: boolean): CatalogueChanges {
    const upserts = isSnapshot ? this.catalogueItems : [];
    return { upserts, deletions: [], isSnapshot, cursor: 'cursor-1' };
  }

  applySyncRequest({ operations }: SyncRequest): SyncResponse {
    const appliedIds = new Set(this.appliedOperations.map(({ id }) => id));
    const newOperations = operations.filter(({ id }) => !appliedIds.has(id));
    this.appliedOperations.push(...newOperations);
    const records = applyOperations(this.records, newOperations);
    this.records = records;
    return {
      cursor: this.appliedOperations.length,
      acknowledgedIds: operations.map(({ id }) => id),
      rejected: [],
      serverTime: this.clock.getNow().toISOString(),
      changes: {
        ...records,
        cards: Object.values(records.cards),
        plans: Object.values(records.plans),
        dailyActivity: Object.values(records.dailyActivity),
        itemResults: Object.values(records.itemResults),
        skillResults: Object.values(records.skillResults),
        drills: Object.values(records.drills),
        passedRules: Object.values(records.passedRules),
        scorecards: Object.values(records.scorecards),
      },
    };
  }

  private async handleRequest(request: Request): Promise<Response> {
    if (!this.isReachable) throw new TypeError('Network request failed');
    const route = `${request.method} ${new URL(request.url).pathname}`;
    this.requestLog.push(route);
    const handler = this.routes.get(route);
    if (!handler) return createErrorResponse(503, 'service_unavailable');
    const result = await handler(await decompressRequest(request));
    if (result instanceof Response) return result;
    return result === undefined
      ? new Response(null, { status: 204 })
      : new Response(JSON.stringify(result));
  }
}
