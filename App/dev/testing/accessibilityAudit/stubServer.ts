import { json, problem } from '@dev/standIns/server/answers';
import type { HttpResponse } from '@app/services/network';

/** Gives each path the fixed answer that a tour has set, and any other a 404. */
export function createStubServer() {
  const answers = new Map<string, HttpResponse | 'noAnswer'>([
    ['/devices', json({ token: 'token' })],
  ]);

  return {
    serve(path: string, answer: HttpResponse | 'noAnswer') {
      answers.set(path, answer);
    },
    async respond(url: string): Promise<HttpResponse> {
      const answer = answers.get(new URL(url).pathname) ?? problem(404);
      return answer === 'noAnswer' ? new Promise(() => {}) : answer;
    },
  };
}
