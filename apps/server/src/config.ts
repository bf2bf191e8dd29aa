import { z } from 'zod';

const httpUrlSchema = z.url({ protocol: /^https?$/ });

/** Rejects "1", which an operator could mean as a number of proxies. */
const booleanSchema = z.stringbool({ truthy: ['true'], falsy: ['false'] });

const addressListSchema = z
  .string()
  .transform((text) => text.split(',').map((address) => address.trim()))
  .pipe(z.array(z.union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()])));

export const databaseUrlSchema = z.url({
  protocol: /^postgres(ql)?$/,
  error: 'must be a URL such as postgres://user:password@host:5432/database',
});

/** The variables that do not depend on the database or on the providers. */
export const httpConfigSchema = z.object({
  HOST: z.string().default('0.0.0.0'),
  PORT: z.coerce.number().int().min(0).max(65_535).default(3000),
  LOG_LEVEL: z.enum(['silent', 'error', 'warn', 'info']).default('info'),
  TRUST_PROXY: z
    .union([booleanSchema, addressListSchema], 'must be true, false or a list of IP ranges')
    .default(false),
  RATE_LIMIT_PER_MINUTE: z.coerce.number().int().positive().default(300),
  HORIZON_RATE_LIMIT_PER_MINUTE: z.coerce.number().int().positive().default(30),
});
export type HttpConfig = z.infer<typeof httpConfigSchema>;

export const configSchema = httpConfigSchema.extend({
  DATABASE_URL: databaseUrlSchema,
  CONTACT_EMAIL: z.email(),
  MET_NORWAY_URL: httpUrlSchema.default('https://api.met.no'),
  // MET Norway allows 20 requests per second, summed over all instances.
  MET_NORWAY_REQUESTS_PER_SECOND: z.coerce.number().positive().max(20).default(10),
  PHOTON_URL: httpUrlSchema,
  TERRAIN_TILE_URL: httpUrlSchema.default(
    'https://s3.amazonaws.com/elevation-tiles-prod/terrarium',
  ),
});

/** Throws one error that names every invalid variable. An empty variable counts as unset. */
export function parseEnvironment<Config>(
  schema: z.ZodType<Config>,
  environment: Record<string, string | undefined>,
): Config {
  const variables = Object.entries(environment).filter(([, value]) => value !== '');
  const result = schema.safeParse(Object.fromEntries(variables));
  if (result.success) return result.data;
  const issueLines = result.error.issues.map(
    ({ path, message }) => `${path.join('.')}: ${message}`,
  );
  throw new Error(['Invalid environment variables:', ...issueLines].join('\n  '));
}
