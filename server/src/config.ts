import path from 'node:path';
import { z } from 'zod';

export const environmentSchema = z.object({
  DATABASE_URL: z.url({ protocol: /^postgres(ql)?$/ }),
  PORT: z.coerce.number().int().min(0).max(65_535).default(4000),
  HOST: z.string().min(1).default('0.0.0.0'),
  PUBLIC_URL: z.url({ protocol: /^https?$/ }),
  MEDIA_DIRECTORY: z
    .string()
    .min(1)
    .transform((directory) => path.resolve(directory)),
  SMTP_URL: z.url({ protocol: /^smtps?$/ }),
  MAIL_FROM: z.string().min(1),
  APP_LINK_URL: z.string().includes('://').default('swingtag://'),
  TRUST_PROXY: z.coerce.number().int().min(0).default(0),
});

/** Throws an error that names every missing or invalid variable. */
export function parseEnvironment<Output>(
  schema: z.ZodType<Output>,
  environment: NodeJS.ProcessEnv,
) {
  const result = schema.safeParse(environment, {
    error: (issue) => (issue.input === undefined ? 'is required' : undefined),
  });
  if (result.success) return result.data;
  const problems = result.error.issues.map(
    (issue) => `  ${issue.path.join('.')}: ${issue.message}`,
  );
  throw new Error(`Invalid environment variables:\n${problems.join('\n')}`);
}

export function readConfig(environment: NodeJS.ProcessEnv) {
  const variables = parseEnvironment(environmentSchema, environment);
  return {
    databaseUrl: variables.DATABASE_URL,
    port: variables.PORT,
    host: variables.HOST,
    publicUrl: variables.PUBLIC_URL,
    mediaDirectory: variables.MEDIA_DIRECTORY,
    smtpUrl: variables.SMTP_URL,
    mailFrom: variables.MAIL_FROM,
    appLinkUrl: variables.APP_LINK_URL,
    trustedProxyCount: variables.TRUST_PROXY,
  };
}

export type Config = ReturnType<typeof readConfig>;
