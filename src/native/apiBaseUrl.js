const DEVELOPMENT_API_PORT = 8000;
const HTTP_HOST_PATTERN = /^https?:\/\/(\[[^\]]+\]|[^/:]+)/;
const HTTPS_URL_PATTERN = /^https:\/\/[^\s/?#]+[^\s?#]*$/;

/** The development API runs on the host that served `scriptUrl`, Metro's bundle URL. */
export const getDebugApiBaseUrl = scriptUrl => {
  const host = scriptUrl.match(HTTP_HOST_PATTERN)?.[1] ?? 'localhost';
  return `http://${host}:${DEVELOPMENT_API_PORT}`;
};

export const getReleaseApiBaseUrl = configuredUrl => {
  if (!HTTPS_URL_PATTERN.test(configuredUrl)) {
    throw new Error(
      `apiBaseUrl in app.json must be an HTTPS URL, got "${configuredUrl}"`,
    );
  }
  return configuredUrl.replace(/\/+$/, '');
};
