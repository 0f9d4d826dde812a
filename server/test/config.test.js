import { omit } from 'lodash-es';
import { expect, test } from 'vitest';
import { loadConfig } from '../src/config.js';

const environment = {
  DATABASE_URL: 'postgres://earmark@localhost/earmark',
  SMTP_URL: 'smtp://localhost',
  MAIL_FROM: 'hello@earmark.example',
  APP_SECRET: 's'.repeat(32),
  PUBLIC_URL: 'https://earmark.example/',
  TRUST_PROXY: '1',
};

test.each(['DATABASE_URL', 'APP_SECRET', 'TRUST_PROXY'])(
  'has no default for %s',
  name => {
    expect(() => loadConfig(omit(environment, name))).toThrow(
      `${name} is not set`,
    );
  },
);

test.each([
  ['APP_SECRET', 'short'],
  ['TRUST_PROXY', 'true'],
  ['TRUST_PROXY', ''],
  ['PORT', '70000'],
])('names %s when its value is "%s"', (name, value) => {
  expect(() => loadConfig({ ...environment, [name]: value })).toThrow(name);
});

test('removes the trailing slash of PUBLIC_URL', () => {
  expect(loadConfig(environment).publicUrl).toBe('https://earmark.example');
});
