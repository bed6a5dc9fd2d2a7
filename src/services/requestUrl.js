/**
 * Returns `path` with its non-empty `params` in sorted order, so that equal
 * requests have equal URLs. An array value is joined with commas.
 */
export const buildRequestUrl = ({ path, params = {} }) => {
  const query = Object.keys(params)
    .sort()
    .map(name => [name, String(params[name] ?? '')])
    .filter(([, value]) => value !== '')
    .map(([name, value]) => `${name}=${encodeURIComponent(value)}`)
    .join('&');
  return query ? `${path}?${query}` : path;
};
