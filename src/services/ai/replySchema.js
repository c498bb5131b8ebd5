import { z } from 'zod';

/**
 * A zod object as the JSON Schema that all three providers accept. It must have no optional field
 * and no bounds: those belong in the task's `check`.
 */
export function toReplySchema(shape) {
  const { $schema, ...schema } = z.toJSONSchema(shape);
  return schema;
}
