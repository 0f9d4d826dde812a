import { loadConfig } from '../src/config.js';

const DEFAULT_ENVIRONMENT = {
  DATABASE_URL: 'postgres://postgres:postgres@localhost:5432/earmark_dev',
  // The fake mailer replaces SMTP, so nothing connects to this address.
  SMTP_URL: 'smtp://mail.invalid',
  MAIL_FROM: 'Earmark <hello@earmark.example>',
  APP_SECRET: 'development-secret-that-protects-nothing',
  PUBLIC_URL: `http://localhost:${process.env.PORT ?? 3000}`,
  TRUST_PROXY: '0',
};

export function loadDevelopmentConfig(overrides = {}) {
  return loadConfig({ ...DEFAULT_ENVIRONMENT, ...process.env, ...overrides });
}
