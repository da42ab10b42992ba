import type { IncomingMessage } from 'node:http';
import type { Writable } from 'node:stream';

// A documented option that @types/multer lacks.
declare module 'multer' {
  interface Options {
    streamHandler?: (request: IncomingMessage, parser: Writable) => void;
  }
}
