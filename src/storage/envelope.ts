import { z } from 'zod';

/** Every stored value is `{ version, data }`. To change a shape, raise this and give each Format a migration. */
export const FORMAT_VERSION = 1;

export interface Format<T> {
  schema: z.ZodType<T>;
  /** By version: turns that version's data into the next version's. A version that is missing changed nothing. */
  migrations?: Readonly<Record<number, (data: unknown) => unknown>>;
}

export type Opened<T> = { state: 'whole'; data: T } | { state: 'damaged' | 'newer' };

const envelopeSchema = z.object({ version: z.int().min(1), data: z.unknown().optional() });

export function seal(data: unknown): string {
  return JSON.stringify({ version: FORMAT_VERSION, data });
}

/** The value of some JSON, or undefined when it is not JSON. */
export function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}

export function unseal<T>(text: string, { schema, migrations = {} }: Format<T>, current = FORMAT_VERSION): Opened<T> {
  const envelope = envelopeSchema.safeParse(parseJson(text));
  if (!envelope.success) return { state: 'damaged' };
  if (envelope.data.version > current) return { state: 'newer' };
  let { data } = envelope.data;
  for (let version = envelope.data.version; version < current; version++) data = migrations[version]?.(data) ?? data;
  const parsed = schema.safeParse(data);
  return parsed.success ? { state: 'whole', data: parsed.data } : { state: 'damaged' };
}
