import type { PlaceItem } from '@tapeko/data/api/admin/places';

import type { HttpRequest, HttpResponse } from '@app/services/network';

import { TEST_ORIGIN } from '../createTestPhone';
import type { Server } from '../network';
import { json, NO_CONTENT, problem } from './answers';
import { createFamilyStore, type FamilyStore } from './familyStore';
import { createPlaceStore } from './placeStore';
import { createShareStore, type LiveShare } from './shareStore';

/**
 * Each `…Next` affects one request: the next whose method and path begin with
 * `route`, such as `POST /shares`, or else the very next. Calls add up.
 */
type Failures = {
  /** Refuses with this status, and changes nothing. */
  failNext(status: number, route?: string): void;
  /** Something other than our server answers. */
  answerNext(answer: HttpResponse, route?: string): void;
  /** The request arrives only when the returned function is called. */
  hangNext(route?: string): () => void;
  /** The request takes effect, but the phone never learns of it. */
  loseNextAnswer(route?: string): void;
};

type Controls = {
  putPlace(item: PlaceItem): void;
  /** The shares that a listener can play, oldest first. */
  liveShares(): LiveShare[];
  /** What a media URL plays now. Null once it is replaced or revoked. */
  wordsAt(mediaUrl: string): string | null;
  /** As the operator can. */
  takeDown(shareId: string): void;
  /** Every token issued so far gets 401. */
  forgetDevices(): void;
  dumpFamilies: FamilyStore['dump'];
  damageFamilyRecord: FamilyStore['damageRecord'];
};

export type TestServer = Server & Failures & Controls;

/** Our server in memory, for test phones. It sells nothing and counts nothing. */
export function createTestServer(): TestServer {
  const families = createFamilyStore();
  const places = createPlaceStore();
  const shares = createShareStore(TEST_ORIGIN);
  const validAuthorizations = new Set<string | undefined>();
  const interceptors: { route: string; serve: Server }[] = [];
  let deviceCount = 0;

  function addDevice(): HttpResponse {
    deviceCount += 1;
    const token = `device-${deviceCount}`;
    validAuthorizations.add(`Bearer ${token}`);
    return json({ token }, 201);
  }

  async function serve(request: HttpRequest): Promise<HttpResponse> {
    const { pathname, searchParams } = new URL(request.url);
    const [, subject, id = ''] = pathname.split('/');
    if (
      subject === 'shares' &&
      !validAuthorizations.has(request.headers.Authorization)
    )
      return problem(401);

    if (['families', 'family', 'invitations'].includes(subject ?? ''))
      return families.serve(request);

    switch (`${request.method} /${subject}`) {
      case 'GET /places':
        return places.get(id, searchParams);
      case 'GET /venues':
        return places.listVenue(id, searchParams);
      case 'POST /devices':
        return addDevice();
      case 'POST /shares':
        return shares.create(request);
      case 'PUT /shares':
        return shares.update(id, request);
      case 'DELETE /shares':
        return shares.revokeByKey(request);
      case 'GET /s':
        return shares.get(id);
      case 'GET /plans':
        return json([]);
      case 'POST /events':
        return NO_CONTENT;
      default:
        return problem(404);
    }
  }

  function receive(request: HttpRequest): Promise<HttpResponse> {
    const requestLine = `${request.method} ${new URL(request.url).pathname}`;
    const interceptor = interceptors.find(({ route }) =>
      requestLine.startsWith(route),
    );
    if (!interceptor) return serve(request);
    interceptors.splice(interceptors.indexOf(interceptor), 1);
    return interceptor.serve(request);
  }

  function interceptNext(handler: Server, route = ''): void {
    interceptors.push({ route, serve: handler });
  }

  const controls: Failures & Controls = {
    failNext: (status, route) =>
      interceptNext(async () => problem(status), route),
    answerNext: (answer, route) => interceptNext(async () => answer, route),
    hangNext(route) {
      let letArrive = (): void => {};
      const arrived = new Promise<void>(resolve => (letArrive = resolve));
      interceptNext(request => arrived.then(() => serve(request)), route);
      return letArrive;
    },
    loseNextAnswer: route =>
      interceptNext(async request => {
        await serve(request);
        throw new Error('The answer was lost');
      }, route),
    dumpFamilies: families.dump,
    damageFamilyRecord: families.damageRecord,
    putPlace: places.put,
    liveShares: shares.live,
    wordsAt: shares.wordsAt,
    takeDown: shares.takeDown,
    forgetDevices: () => validAuthorizations.clear(),
  };

  return Object.assign(receive, controls);
}
