import { refusal, routeNames, routes, type Route } from '@chalkhour/contract';
import { format, resolveConfig } from 'prettier';
import { z } from 'zod';
import manifest from '../contract/package.json' with { type: 'json' };
import { user } from '../contract/src/accounts';
import { child } from '../contract/src/families';
import { booking, note, quote } from '../contract/src/lessons';
import { message } from '../contract/src/messages';
import { purchase } from '../contract/src/money';
import { series } from '../contract/src/series';
import { wait } from '../contract/src/slots';

const uri = (id: string) => `#/components/schemas/${id}`;
const asJson = (schema: object) => ({ 'application/json': { schema } });

const replies = z.registry<{ id: string }>();
for (const [id, schema] of Object.entries({
  refusal,
  user,
  child,
  booking,
  note,
  quote,
  series,
  wait,
  purchase,
  message,
}))
  replies.add(schema, { id });

function describeOperation(name: string, { summary, method, access, input, output, status }: Route) {
  const { properties: { id, ...fields } = {}, required = [] } = z.toJSONSchema(input, {
    io: 'input',
    // A format says the same in a word.
    override: ({ jsonSchema }) => void (jsonSchema.format && delete jsonSchema.pattern),
  });
  const query = Object.entries(method === 'GET' ? fields : {});
  const body = { type: 'object', properties: fields, required: required.filter((field) => field !== 'id') };
  if (status !== 204 && !replies.has(output)) replies.add(output, { id: `${name}Reply` });
  const reply = replies.get(output);

  return {
    operationId: name,
    summary,
    ...(access === 'public' ? { security: [] } : { description: `Roles: ${access.join(', ')}.` }),
    parameters: [
      ...(id ? [{ name: 'id', in: 'path', required: true, schema: id }] : []),
      ...query.map(([field, schema]) => ({ name: field, in: 'query', required: required.includes(field), schema })),
      ...(method === 'GET' ? [] : [{ $ref: '#/components/parameters/idempotencyKey' }]),
    ],
    ...(Object.keys(fields).length > query.length && { requestBody: { required: true, content: asJson(body) } }),
    responses: {
      [status ?? 200]: { description: 'Done', content: reply && asJson({ $ref: uri(reply.id) }) },
      default: { $ref: '#/components/responses/refused' },
    },
  };
}

/** The contract as an OpenAPI 3.1 document. */
export async function openApiDocument() {
  const paths: Record<string, Record<string, object>> = {};
  for (const name of routeNames) {
    const { path, method } = routes[name];
    (paths[path.replace(':id', '{id}')] ??= {})[method.toLowerCase()] = describeOperation(name, routes[name]);
  }
  const document = {
    openapi: '3.1.0',
    info: { title: 'Chalkhour API', version: manifest.version },
    security: [{ session: [] }],
    paths,
    components: {
      securitySchemes: { session: { type: 'http', scheme: 'bearer' } },
      parameters: { idempotencyKey: { name: 'Idempotency-Key', in: 'header', schema: { type: 'string' } } },
      responses: { refused: { description: 'Refused', content: asJson({ $ref: uri('refusal') }) } },
      ...z.toJSONSchema(replies, { uri }),
    },
  };
  const isNoise = (key: string, value: unknown) =>
    key === '$schema' || key === '$id' || (typeof value === 'number' && Math.abs(value) === Number.MAX_SAFE_INTEGER);
  const json = JSON.stringify(document, (key, value: unknown) => (isNoise(key, value) ? undefined : value));
  return format(json, { ...(await resolveConfig(import.meta.url)), parser: 'json' });
}
