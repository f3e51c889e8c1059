/** Returns `apiUrl` without trailing slashes, or '' when a debug build leaves it unset. */
function validateApiUrl(apiUrl, isRelease) {
  if (apiUrl === '' && !isRelease) {
    return '';
  }
  const protocols = isRelease ? ['https:'] : ['https:', 'http:'];
  const url = URL.canParse(apiUrl) ? new URL(apiUrl) : null;
  const isBaseUrl = url !== null && url.href === url.origin + url.pathname;
  if (!isBaseUrl || !protocols.includes(url.protocol)) {
    throw new Error(
      `API_URL must be an ${protocols.join(' or ')} URL without credentials, query or fragment, got "${apiUrl}"`,
    );
  }
  return url.href.replace(/\/+$/, '');
}

/**
 * Babel plugin that replaces `process.env.API_URL` with the build's value, and fails a release
 * build that has none. metro.config.js keys the transform cache on the same variable.
 */
module.exports = function inlineApiUrl(api) {
  // Jest's transform cache ignores the environment, so tests read the variable at run time.
  if (api.env('test')) {
    return { visitor: {} };
  }
  const isRelease = api.env('production');
  return {
    name: 'inline-api-url',
    visitor: {
      MemberExpression(path) {
        if (path.matchesPattern('process.env.API_URL')) {
          const apiUrl = validateApiUrl(process.env.API_URL ?? '', isRelease);
          path.replaceWith(api.types.stringLiteral(apiUrl));
        }
      },
    },
  };
};
