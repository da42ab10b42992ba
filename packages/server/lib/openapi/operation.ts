import * as z from 'zod';

/** A body's schema for each content type. */
export type Content = Record<string, z.ZodType>;

export type Operation = {
  method: 'get' | 'post' | 'put' | 'delete';
  path: string;
  summary: string;
  token?: 'device' | 'phone' | 'admin';
  query?: z.ZodObject;
  headers?: z.ZodObject;
  body?: Content;
  /** 200 unless given. */
  status?: number;
  response?: Content;
  /** The error statuses that are particular to this operation. */
  errorStatuses?: number[];
};

export const HTML: Content = { 'text/html': z.string() };

export function json(schema: z.ZodType): Content {
  return { 'application/json': schema };
}
