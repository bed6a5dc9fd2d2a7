/**
 * Returns `path` with its non-empty `params` in sorted order, so that equal
 * requests have equal URLs. An array repeats its parameter.
 */
export const buildRequestUrl = ({ path, params = {} }) => {
  const query = Object.keys(params)
    .sort()
    .flatMap(name =>
      [params[name]]
        .flat()
        .filter(value => (value ?? '') !== '')
        .map(value => `${name}=${encodeURIComponent(value)}`)
        .sort(),
    )
    .join('&');
  return query ? `${path}?${query}` : path;
};

/** Returns the parameters of a `buildRequestUrl` result as text. A repeated one keeps its last value. */
export const parseRequestParams = url =>
  Object.fromEntries(
    url
      .split(/[?&]/)
      .slice(1)
      .map(pair => pair.split('=').map(decodeURIComponent)),
  );
