import { readFile } from 'node:fs/promises';
import { pipeline } from 'node:stream/promises';

import { type Request, Router } from 'express';
import pLimit from 'p-limit';
import * as z from 'zod';

import {
  changesQuerySchema,
  encryptedRecordingSchema,
  MAX_RECORDING_CHUNKS,
  newInvitationSchema,
  newPhoneSchema,
  phoneSecretSchema,
  recordWriteSchema,
} from '@tapeko/data/api/family';

import { KB, MB } from '../bytes';
import type { Context } from '../context';
import { bearerToken, bearerTokenHash, limitPerHour } from '../http/access';
import { jsonBody } from '../http/body';
import { withBodyFile } from '../http/bodyFile';
import { HttpError, validate } from '../http/httpError';
import { idParam } from '../http/params';
import { hashSecret } from '../secrets';
import { authenticatePhone } from './access';
import { familyError } from './errors';
import {
  acceptInvitation,
  createInvitation,
  eraseFamily,
  readInvitation,
  removePhone,
  startFamily,
} from './membership';
import { pullChanges } from './pull';
import { findRecording, storeRecording, streamRecording } from './recordings';
import { writeRecord } from './records';

const MAX_RECORD_BODY = 129 * KB;
/** Holds 5 MB of audio, encrypted and in base64. */
const MAX_RECORDING_BODY = 7 * MB;
const MAX_JSON_VALUES = 2 * MAX_RECORDING_CHUNKS;
/** Even the smallest write adds rows, so it uses this much of the daily limit. */
const MIN_CHARGE_BYTES = KB;

const guidSchema = z.guid();

/** Recordings wait on disk, so that only two at a time are in memory. */
const limitConcurrency = pLimit(2);

/** Refuses a secret that is short enough to guess. */
function newSecretHash(request: Request): string {
  return hashSecret(
    validate(phoneSecretSchema, bearerToken(request), 'Authorization'),
  );
}

function parseChunks(body: string): Buffer[] {
  // Count before parsing, because millions of tiny values would fill the heap.
  // Each JSON value follows one of these characters, and base64 has none of them.
  if (body.split(/[,[{]/, MAX_JSON_VALUES).length === MAX_JSON_VALUES) {
    throw new HttpError(
      413,
      `A recording has at most ${MAX_RECORDING_CHUNKS} chunks.`,
    );
  }

  let json: unknown;
  try {
    json = JSON.parse(body);
  } catch (cause) {
    throw new HttpError(400, 'The body is not JSON.', { cause });
  }
  const { chunks } = validate(encryptedRecordingSchema, json, 'body');
  return chunks.map(chunk => Buffer.from(chunk, 'base64'));
}

export function familyRoutes(context: Context): Router {
  const { settings, database, readDatabase, audioDatabase, audioLimits } =
    context;
  const router = Router();
  const limitFamilies = limitPerHour(settings.DEVICES_PER_HOUR);
  const limitInvitations = limitPerHour(settings.DEVICES_PER_HOUR);

  router.post(
    '/families',
    limitFamilies,
    jsonBody(),
    async (request, response) => {
      const secretHash = newSecretHash(request);
      const phone = validate(newPhoneSchema, request.body, 'body');
      await startFamily(database, secretHash, phone);
      response.status(204).end();
    },
  );

  router.post(
    '/family/invitations',
    limitInvitations,
    jsonBody(),
    async (request, response) => {
      const { id } = validate(newInvitationSchema, request.body, 'body');
      await createInvitation(database, bearerTokenHash(request), id);
      response.status(204).end();
    },
  );

  router.get(
    '/invitations/:id',
    limitInvitations,
    async (request, response) => {
      response.json(await readInvitation(readDatabase, idParam(request, 'id')));
    },
  );

  router.post(
    '/invitations/:id/accept',
    limitInvitations,
    jsonBody(),
    async (request, response) => {
      const secretHash = newSecretHash(request);
      const id = idParam(request, 'id');
      const phone = validate(newPhoneSchema, request.body, 'body');
      await acceptInvitation(database, secretHash, id, phone);
      response.status(204).end();
    },
  );

  router.delete('/family/phones/:id', async (request, response) => {
    const id = validate(guidSchema, request.params.id, 'id');
    response.json(await removePhone(database, bearerTokenHash(request), id));
  });

  router.get('/family/changes', async (request, response) => {
    const secretHash = bearerTokenHash(request);
    const query = validate(changesQuerySchema, request.query, 'query');
    response.json(await pullChanges(readDatabase, secretHash, query));
  });

  router.put(
    '/family/records/:id',
    jsonBody(MAX_RECORD_BODY),
    async (request, response) => {
      const secretHash = bearerTokenHash(request);
      const id = validate(guidSchema, request.params.id, 'id');
      const record = validate(recordWriteSchema, request.body, 'body');
      const bytes = Math.max(record.data.length, MIN_CHARGE_BYTES);
      audioLimits.chargeUpload(request, bytes);
      response.json(await writeRecord(context, secretHash, id, record));
    },
  );

  router.put('/family/recordings/:id', async (request, response) => {
    const secretHash = bearerTokenHash(request);
    const id = validate(guidSchema, request.params.id, 'id');
    // Refuse a stranger before receiving the body.
    await authenticatePhone(database, secretHash);

    const options = { folder: context.uploadFolder, limit: MAX_RECORDING_BODY };
    await withBodyFile(request, options, path =>
      limitConcurrency(async () => {
        const body = await readFile(path, 'utf8');
        const bytes = Math.max(body.length, MIN_CHARGE_BYTES);
        audioLimits.chargeUpload(request, bytes);
        await storeRecording(context, secretHash, id, parseChunks(body));
      }),
    );
    response.status(204).end();
  });

  router.get('/family/recordings/:id', async (request, response) => {
    const secretHash = bearerTokenHash(request);
    const id = validate(guidSchema, request.params.id, 'id');
    const { familyId } = await authenticatePhone(readDatabase, secretHash);
    const recording = await findRecording(readDatabase, familyId, id);
    if (!recording) throw familyError('recordingMissing');
    response.type('json');
    await pipeline(streamRecording(audioDatabase, recording), response);
  });

  return router;
}

export function adminFamilyRoutes({ database }: Context): Router {
  const router = Router();

  router.delete('/admin/families/:id', async (request, response) => {
    const id = validate(guidSchema, request.params.id, 'id');
    const existed = await eraseFamily(database, id);
    if (!existed) throw new HttpError(404, 'No family has this id.');
    response.status(204).end();
  });

  return router;
}
