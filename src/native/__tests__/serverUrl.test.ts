import { NativeModules } from 'react-native';
import { getServerUrl } from '../serverUrl';

const { transformSync } = require('@babel/core');
declare const process: { env: { API_URL?: string } };
const { env } = process;

function inlineApiUrl(envName: string, apiUrl: string) {
  env.API_URL = apiUrl;
  const plugins = ['./config/inlineApiUrl.js'];
  return transformSync('url = process.env.API_URL', {
    configFile: false,
    envName,
    plugins,
  }).code;
}

beforeEach(() => {
  delete env.API_URL;
});

describe('the API_URL build setting', () => {
  it('is inlined without a trailing slash', () => {
    expect(inlineApiUrl('production', 'https://gym.example.com/api/')).toBe(
      'url = "https://gym.example.com/api";',
    );
  });

  it.each([
    '',
    'http://gym.example.com',
    'gym.example.com',
    'https://gym.example.com?a=1',
  ])('fails a release build when it is "%s"', apiUrl => {
    expect(() => inlineApiUrl('production', apiUrl)).toThrow(
      'API_URL must be an https: URL',
    );
  });

  it('may use http in a debug build', () => {
    expect(inlineApiUrl('development', 'http://10.0.2.2:9000')).toBe(
      'url = "http://10.0.2.2:9000";',
    );
  });
});

describe('getServerUrl without API_URL', () => {
  function mockScriptUrl(scriptURL: string) {
    NativeModules.SourceCode.getConstants = () => ({ scriptURL });
  }

  it('uses the host that serves Metro', () => {
    mockScriptUrl('http://192.168.1.20:8081/index.bundle?platform=ios');

    expect(getServerUrl()).toBe('http://192.168.1.20:8080');
  });

  it('throws for an embedded bundle', () => {
    mockScriptUrl('assets://index.android.bundle');

    expect(getServerUrl).toThrow('API_URL is required');
  });
});
