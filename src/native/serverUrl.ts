import { NativeModules } from 'react-native';

// config/inlineApiUrl.js replaces `process.env.API_URL` when the bundle is built.
declare const process: { env: { API_URL?: string } };

const DEV_SERVER_PORT = 8080;

/** Returns the `API_URL` build setting. A debug build without it uses the host that serves Metro. */
export function getServerUrl(): string {
  const apiUrl = process.env.API_URL;
  if (apiUrl) {
    return apiUrl;
  }
  const { scriptURL } = NativeModules.SourceCode.getConstants();
  const metroHost = /^https?:\/\/(\[.+?\]|[^:/]+)/.exec(scriptURL)?.[1];
  if (metroHost === undefined) {
    throw new Error(
      `API_URL is required when the bundle is not served by Metro: ${scriptURL}`,
    );
  }
  return `http://${metroHost}:${DEV_SERVER_PORT}`;
}
