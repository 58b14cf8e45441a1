import { expect, it } from 'vitest';
import { readConfiguration } from './configuration';

const ENVIRONMENT = {
  DATABASE_URL: 'postgres://drying:password@127.0.0.1/drying',
  SESSION_SECRET: 's'.repeat(32),
  PUBLIC_URL: 'https://drying.example.com/',
  MEDIA_DIRECTORY: '/var/lib/drying',
  SMTP_HOST: 'mail.example.com',
  SMTP_PORT: '587',
  SMTP_FROM: 'Drying Log <alerts@example.com>',
};

it('listens on loopback and trusts no proxy by default', () => {
  expect(readConfiguration(ENVIRONMENT)).toMatchObject({
    host: '127.0.0.1',
    port: 3000,
    trustedProxies: [],
  });
});

it('drops the trailing slash of PUBLIC_URL', () => {
  expect(readConfiguration(ENVIRONMENT).publicUrl).toBe('https://drying.example.com');
});

it('reads TRUST_PROXY as a list', () => {
  expect(
    readConfiguration({ ...ENVIRONMENT, TRUST_PROXY: '::1, 10.0.0.0/8' }).trustedProxies,
  ).toEqual(['::1', '10.0.0.0/8']);
});

it('names each missing variable on a line of its own', () => {
  const lines = Object.keys(ENVIRONMENT).map((name) => `${name} must .+`);

  expect(() => readConfiguration({})).toThrow(new RegExp(`^${lines.join('\n')}$`));
});

it.each([
  ['DATABASE_URL', 'mysql://127.0.0.1/drying'],
  ['SESSION_SECRET', 'too short'],
  ['PUBLIC_URL', 'drying.example.com'],
  ['PORT', '70000'],
  ['SMTP_PORT', '58x'],
  ['SMTP_HOST', ''],
  ['SMTP_USER', 'user-without-password'],
  ['TRUST_PROXY', 'true'],
])('reports one fault for %s=%s', (name, value) => {
  expect(() => readConfiguration({ ...ENVIRONMENT, [name]: value })).toThrow(
    new RegExp(`^${name} .+$`),
  );
});
