import { expect, onTestFinished, test } from 'vitest';
import { loadDevelopmentConfig } from '../dev/config.js';
import { createClient, createUser, server } from './support/api.js';
import {
  createConcert,
  createEntry,
  createItem,
  createList,
  createLog,
} from './support/factories.js';
import { getBody } from './support/reads.js';

const visitor = createClient();

function overrideConfig(name, environment) {
  const originalValue = server.config[name];
  server.config[name] = loadDevelopmentConfig(environment)[name];
  onTestFinished(() => {
    server.config[name] = originalValue;
  });
}

test.each(['<script>', '"><img>'])(
  'keeps %s as text on every landing page',
  async text => {
    const user = await createUser({ displayName: text });
    const item = await createItem(user, { title: text, artistName: text });
    const log = await createLog(user, { itemId: item.id, review: text });
    const concert = await createConcert(user, {
      headlinerText: text,
      notes: text,
    });
    const list = await createList(user, { title: text });
    await createEntry(user, list, { refId: item.id });

    for (const path of [
      `log/${log.id}`,
      `concert/${concert.id}`,
      `list/${list.shareSlug}`,
      `user/${user.id}`,
    ]) {
      const response = await visitor.get(`/s/${path}`).expect(200);

      expect(response.text).toContain('&lt;');
      expect(response.text).not.toContain(text);
    }
  },
);

test('offers to open a private list in the app without a preview', async () => {
  const list = await createList(await createUser(), { visibility: 'private' });

  const { text } = await visitor.get(`/s/list/${list.shareSlug}`);

  expect(text).toContain('This list is private');
  expect(text).toContain(
    `href="earmark://s/list/${list.shareSlug}">Open in Earmark`,
  );
});

test.each(['/s/log/truncated', '/s/list/%00', '/s/list/unknown'])(
  'answers %s with a page',
  async path => {
    await visitor.get(path).expect(404).expect('Content-Type', /html/);
  },
);

test('associates the prefix /s/ with the configured iOS app', async () => {
  overrideConfig('iosTeamId', { IOS_TEAM_ID: 'ABCDE12345' });

  const { applinks } = await getBody(
    visitor,
    '/.well-known/apple-app-site-association',
  );

  expect(applinks.details).toEqual([
    { appIDs: ['ABCDE12345.app.earmark'], components: [{ '/': '/s/*' }] },
  ]);
});

test('associates the configured Android certificates', async () => {
  const fingerprints = ['AB', 'CD'].map(byte => Array(32).fill(byte).join(':'));
  overrideConfig('androidFingerprints', {
    ANDROID_CERT_FINGERPRINTS: fingerprints.join(', '),
  });

  const [{ target }] = await getBody(visitor, '/.well-known/assetlinks.json');

  expect(target).toMatchObject({
    package_name: 'app.earmark',
    sha256_cert_fingerprints: fingerprints,
  });
});

test.each(['/terms', '/privacy', '/account-deletion'])(
  "shows the operator's contact on %s",
  async path => {
    overrideConfig('operatorEmail', {
      OPERATOR_EMAIL: 'legal@earmark.example',
    });

    const { text } = await visitor.get(path).expect(200);

    expect(text).toContain('mailto:legal@earmark.example');
  },
);

test('labels a list of concerts as shows', async () => {
  const list = await createList(await createUser(), { kind: 'concert' });

  const response = await visitor.get(`/s/list/${list.shareSlug}`);

  expect(response.text).toContain('>shows<');
});
