import { z } from 'zod';

const MIN_SECRET_LENGTH = 32;

const wholeNumberSchema = z
  .string()
  .regex(/^\d+$/, 'must be a whole number')
  .transform(Number);

const environmentSchema = z.object({
  DATABASE_URL: z.url({ protocol: /^postgres(ql)?$/ }),
  SMTP_URL: z.url({ protocol: /^smtps?$/ }),
  MAIL_FROM: z.string().min(1),
  APP_SECRET: z.string().min(MIN_SECRET_LENGTH),
  PUBLIC_URL: z.url({ protocol: /^https?$/ }),
  HOST: z.string().min(1).default('127.0.0.1'),
  PORT: wholeNumberSchema.pipe(z.int().max(65535)).default(3000),
  TRUST_PROXY: wholeNumberSchema,
});

function parseEnvironment(schema, environment) {
  const result = schema.safeParse(environment);
  if (!result.success) {
    const lines = result.error.issues.map(({ path: [name], message }) =>
      name in environment ? `${name}: ${message}` : `${name} is not set`,
    );
    throw new Error(`Invalid environment variables:\n${lines.join('\n')}`);
  }
  return result.data;
}

export function loadConfig(environment) {
  const variables = parseEnvironment(environmentSchema, environment);
  return {
    databaseUrl: variables.DATABASE_URL,
    smtpUrl: variables.SMTP_URL,
    mailFrom: variables.MAIL_FROM,
    appSecret: variables.APP_SECRET,
    publicUrl: variables.PUBLIC_URL.replace(/\/$/, ''),
    host: variables.HOST,
    port: variables.PORT,
    proxyCount: variables.TRUST_PROXY,
  };
}

/** Returns DATABASE_URL alone, for commands that need no other variable. */
export function loadDatabaseUrl(environment) {
  const schema = environmentSchema.pick({ DATABASE_URL: true });
  return parseEnvironment(schema, environment).DATABASE_URL;
}
