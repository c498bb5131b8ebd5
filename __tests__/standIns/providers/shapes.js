import { z } from 'zod';

export const ImageType = z.enum(['image/jpeg', 'image/png', 'image/gif', 'image/webp']);
export const Base64 = z.base64().min(1);
export const Text = z.string().regex(/\S/, 'must not be blank');

export function demand(condition, message) {
  if (!condition) throw new Error(message);
}

export function readJsonBody({ method, headers, body }, shape) {
  demand(method === 'POST', 'Method not allowed.');
  demand(headers['content-type'] === 'application/json', 'The body must be application/json.');
  const { data, error } = shape.safeParse(JSON.parse(body));
  demand(data, error && z.prettifyError(error));
  return data;
}

/** A JSON Schema and all the schemas inside it. */
export const schemasIn = (schema) => [
  schema,
  ...[Object.values(schema.properties ?? {}), schema.items ?? [], schema.anyOf ?? []]
    .flat()
    .flatMap(schemasIn),
];

export const ClosedSchema = z
  .looseObject({ type: z.literal('object') })
  .refine(
    (root) => schemasIn(root).every((one) => !one.properties || one.additionalProperties === false),
    "'additionalProperties' must be false for every object",
  );
