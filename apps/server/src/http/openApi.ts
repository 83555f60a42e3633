import type { SwaggerTransform } from '@fastify/swagger';
import { jsonSchemaTransform } from 'fastify-type-provider-zod';
import type { Route } from './route';

const FILE = { type: 'string', format: 'binary' };
const UPLOAD = {
  consumes: ['multipart/form-data'],
  body: { type: 'object', required: ['file'], properties: { file: FILE } },
};

/** Adds what a route's zod schemas cannot say: files either way, and a success with no body. */
export const describeRoute =
  ({ endpoint: { produces }, read }: Route, status: number): SwaggerTransform =>
  (mounted) => {
    const { schema, url } = jsonSchemaTransform(mounted);
    const success = produces ? { content: { [produces]: { schema: FILE } } } : { type: 'null' };
    const response = { [status]: success, ...(schema.response as object) };
    return { url, schema: { ...schema, ...(read && UPLOAD), response } };
  };
