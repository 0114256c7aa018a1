import { compile as readProxyList } from '@fastify/proxy-addr';
import * as z from 'zod';

function isProxyList(list: string): boolean {
  try {
    readProxyList(list.split(',').map((address) => address.trim()));
    return true;
  } catch {
    return false;
  }
}

const settingsSchema = z.object({
  PORT: z.coerce.number().int().min(0).max(65535).default(3000).describe('the port to listen on, from 0 to 65535'),
  HOST: z.string().default('127.0.0.1').describe('the address to listen on; 0.0.0.0 lets other devices in'),
  DATA_DIR: z.string().default('./data').describe('the folder of the SQLite file and its backups'),
  DATABASE_URL: z
    .string()
    .regex(/^postgres(ql)?:\/\//)
    .optional()
    .describe('a postgres:// address to use instead of SQLite'),
  RATE_LIMIT: z.enum(['on', 'off']).default('on').describe('on, or off for benchmarks'),
  TRUST_PROXY: z
    .string()
    .refine(isProxyList)
    .default('loopback')
    .describe('the addresses or ranges of your reverse proxies, with commas between'),
});
export type Settings = z.infer<typeof settingsSchema>;

/** A setting that is empty counts as unset. */
export function readSettings(): Settings {
  const result = settingsSchema.safeParse(Object.fromEntries(Object.entries(process.env).filter(([, value]) => value)));
  if (result.success) return result.data;
  const name = result.error.issues[0]?.path[0] as keyof Settings;
  throw new Error(`${name} is not valid. It should be ${settingsSchema.shape[name].description}.`);
}

export function settingsHelp(): string {
  const lines = Object.entries(settingsSchema.shape).map(
    ([name, schema]) => `  ${name.padEnd(14)}${schema.description} (default: ${schema.parse(undefined) ?? 'unset'})`,
  );
  return `\nSettings, as environment variables:\n${lines.join('\n')}`;
}
