import { STATUS_CODES } from 'node:http';

import * as z from 'zod';

import { importProblemSchema } from '@tapeko/data/api/admin/spreadsheets';

import { version } from '../../package.json';
import { ADMIN_OPERATIONS } from './adminOperations';
import { APP_OPERATIONS } from './appOperations';
import { FAMILY_OPERATIONS } from './familyOperations';
import type { Content, Operation } from './operation';

const PROBLEM = { $ref: '#/components/responses/Problem' };
const BEARER = { type: 'http', scheme: 'bearer' };

function describeContent(content: Content, io: 'input' | 'output'): object {
  return Object.fromEntries(
    Object.entries(content).map(([type, source]) => {
      const { $schema, ...schema } = z.toJSONSchema(source, { io });
      return [type, { schema }];
    }),
  );
}

function describeParameters(location: string, source?: z.ZodObject): object[] {
  if (!source) return [];
  const { properties = {}, required = [] } = z.toJSONSchema(source, {
    io: 'input',
  });
  return Object.entries(properties).map(([name, schema]) => ({
    name,
    in: location,
    required: required.includes(name),
    schema,
  }));
}

function pathParameters(path: string): z.ZodObject {
  const names = path.match(/(?<=\{)\w+/g) ?? [];
  return z.object(Object.fromEntries(names.map(name => [name, z.string()])));
}

function describeOperation(operation: Operation): object {
  const { token, body, response, status = 200, errorStatuses = [] } = operation;
  const problems = (token ? [401, ...errorStatuses] : errorStatuses).map(
    code => [code, { ...PROBLEM, description: STATUS_CODES[code] }],
  );
  return {
    summary: operation.summary,
    security: token ? [{ [token]: [] }] : [],
    parameters: [
      ...describeParameters('path', pathParameters(operation.path)),
      ...describeParameters('query', operation.query),
      ...describeParameters('header', operation.headers),
    ],
    requestBody: body && {
      required: true,
      content: describeContent(body, 'input'),
    },
    responses: {
      [status]: {
        description: STATUS_CODES[status],
        content: response && describeContent(response, 'output'),
      },
      ...Object.fromEntries(problems),
      default: PROBLEM,
    },
  };
}

/** The OpenAPI document, made from the schemas that the routes validate with. */
export function describeApi(origin: string): object {
  const paths: Record<string, object> = {};
  for (const operation of [
    ...APP_OPERATIONS,
    ...FAMILY_OPERATIONS,
    ...ADMIN_OPERATIONS,
  ]) {
    const { path, method } = operation;
    paths[path] = { ...paths[path], [method]: describeOperation(operation) };
  }
  const problem = { 'application/problem+json': importProblemSchema };
  return {
    openapi: '3.1.0',
    info: { title: 'Tapeko', version },
    servers: [{ url: origin }],
    paths,
    components: {
      securitySchemes: { device: BEARER, phone: BEARER, admin: BEARER },
      responses: {
        Problem: {
          description: 'A refusal or failure. Only an import lists faults.',
          content: describeContent(problem, 'output'),
        },
      },
    },
  };
}
