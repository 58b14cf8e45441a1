import { describe, expect, it } from 'vitest';
import { readServerUrl } from './app.config';

describe('readServerUrl', () => {
  it('removes a trailing slash', () => {
    expect(readServerUrl({ NODE_ENV: 'production', SERVER_URL: 'https://dry.example/' })).toBe(
      'https://dry.example',
    );
  });

  it('refuses a release bundle without SERVER_URL', () => {
    expect(() => readServerUrl({ NODE_ENV: 'production' })).toThrow('needs SERVER_URL');
  });

  it('refuses a plain HTTP address in an EAS release profile', () => {
    const environment = { EAS_BUILD_PROFILE: 'preview', SERVER_URL: 'http://dry.example' };

    expect(() => readServerUrl(environment)).toThrow('received "http://dry.example"');
  });

  it('accepts a plain HTTP address in development', () => {
    expect(readServerUrl({ SERVER_URL: 'http://192.168.1.20:3000' })).toBe(
      'http://192.168.1.20:3000',
    );
  });
});
