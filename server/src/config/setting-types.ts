import * as z from 'zod';

export interface SettingType<Value> {
  readonly schema: z.ZodType<Value, string>;
  /** Completes "NAME must be ...". */
  readonly description: string;
}

const numberSchema = z.string().transform(Number);
const noLimitSchema = z.literal('none').transform(() => Infinity);
const listSchema = z
  .string()
  .transform((text) => text.split(/[\s,]+/).filter((item) => item !== ''));
const httpUrlSchema = z.url({ protocol: /^https?$/ });

export function createIntegerType(
  minimum: number,
  maximum: number
): SettingType<number> {
  return {
    schema: numberSchema.pipe(z.int().min(minimum).max(maximum)),
    description: `an integer from ${minimum} to ${maximum}`,
  };
}

export const COUNT_LIMIT: SettingType<number> = {
  schema: noLimitSchema.or(numberSchema.pipe(z.int().positive())),
  description: 'a positive integer, or "none" for no limit',
};

export const RATE_LIMIT: SettingType<number> = {
  schema: noLimitSchema.or(numberSchema.pipe(z.number().min(0.01))),
  description: 'a number of at least 0.01, or "none" for no limit',
};

export const TEXT: SettingType<string> = {
  schema: z.string(),
  description: 'text',
};

export const API_KEY: SettingType<string> = {
  schema: z.string().regex(/^[ -~]+$/),
  description: 'printable ASCII text',
};

export const HEADER_NAME: SettingType<string> = {
  schema: z.string().regex(/^[\w-]+$/),
  description: 'an HTTP header name',
};

export const ENDPOINT_URL: SettingType<string> = {
  schema: httpUrlSchema,
  description: 'a URL that starts with http:// or https://',
};

/** An adapter appends a path to it. */
export const BASE_URL: SettingType<string> = {
  schema: httpUrlSchema
    .regex(/^[^?#]*$/)
    .transform((url) => url.replace(/\/+$/, '')),
  description: `${ENDPOINT_URL.description} and has no query or fragment`,
};

export const POSTGRES_URL: SettingType<string> = {
  schema: z.string().regex(/^postgres(ql)?:\/\//),
  description: 'a URL such as postgres://user:password@host/database',
};

export const ORIGIN_LIST: SettingType<string[]> = {
  schema: listSchema.pipe(
    z.array(httpUrlSchema.transform((url) => new URL(url).origin))
  ),
  description: 'a comma-separated list of origins such as https://example.org',
};

export const PROXY_LIST: SettingType<string[]> = {
  schema: z
    .stringbool()
    // Trusting every hop would let a client choose its own rate limit key.
    .transform((isTrusted) => (isTrusted ? ['loopback', 'uniquelocal'] : []))
    .or(
      listSchema.pipe(
        z.array(
          z
            .union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()])
            .refine((range) => !range.endsWith('/0'))
        )
      )
    ),
  description:
    'true, false, or a comma-separated list of IP addresses and CIDR ranges other than /0',
};

const logLevelSchema = z.enum(['debug', 'info', 'warn', 'error', 'silent']);
export const LOG_LEVEL: SettingType<z.infer<typeof logLevelSchema>> = {
  schema: logLevelSchema,
  description: `one of ${logLevelSchema.options.join(', ')}`,
};
