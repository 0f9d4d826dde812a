import { z } from 'zod';

const MIN_SECRET_LENGTH = 32;

const wholeNumberSchema = z
  .string()
  .regex(/^\d+$/, 'must be a whole number')
  .transform(Number);

const fingerprintsSchema = z
  .string()
  .transform(text => text.split(','))
  .pipe(
    z.array(
      z
        .string()
        .trim()
        .toUpperCase()
        .regex(
          /^[0-9A-F]{2}(:[0-9A-F]{2}){31}$/,
          'must be comma-separated SHA-256 fingerprints in the form AB:CD:…',
        ),
    ),
  );

const environmentSchema = z.object({
  DATABASE_URL: z.url({ protocol: /^postgres(ql)?$/ }),
  SMTP_URL: z.url({ protocol: /^smtps?$/ }),
  MAIL_FROM: z.string().min(1),
  APP_SECRET: z.string().min(MIN_SECRET_LENGTH),
  PUBLIC_URL: z.url({ protocol: /^https?$/ }),
  HOST: z.string().min(1).default('127.0.0.1'),
  PORT: wholeNumberSchema.pipe(z.int().max(65535)).default(3000),
  TRUST_PROXY: wholeNumberSchema,
  OPERATOR_NAME: z.string().min(1).default('the Earmark team'),
  OPERATOR_EMAIL: z.email().optional(),
  IOS_TEAM_ID: z
    .string()
    .regex(/^[0-9A-Z]{10}$/, 'must be 10 digits or upper-case letters')
    .optional(),
  ANDROID_CERT_FINGERPRINTS: fingerprintsSchema.optional(),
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

/** Returns the address of a mailbox such as `Earmark <hello@example.com>`. */
function getMailboxAddress(mailbox) {
  return mailbox.match(/<(.+)>/)?.[1] ?? mailbox;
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
    operatorName: variables.OPERATOR_NAME,
    operatorEmail:
      variables.OPERATOR_EMAIL ?? getMailboxAddress(variables.MAIL_FROM),
    iosTeamId: variables.IOS_TEAM_ID,
    androidFingerprints: variables.ANDROID_CERT_FINGERPRINTS,
  };
}

/** Returns DATABASE_URL alone, for commands that need no other variable. */
export function loadDatabaseUrl(environment) {
  const schema = environmentSchema.pick({ DATABASE_URL: true });
  return parseEnvironment(schema, environment).DATABASE_URL;
}
