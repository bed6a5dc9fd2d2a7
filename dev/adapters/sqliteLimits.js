const LITERALS_AND_COMMENTS = /'(?:[^']|'')*'|--.*|\/\*[\s\S]*?\*\//g;
const LITERALS_AND_IDENTIFIERS = /'(?:[^']|'')*'|"([^"]*)"/g;
const UNAVAILABLE_FEATURES =
  /\busing\s+fts\d|\b(?:a?cos|a?sin|a?tan2?|ceil|ceiling|exp|floor|ln|log|log10|median|pi|pow|power|sqrt|stdev)\s*\(/i;
const PARAMETER_TYPES = ['string', 'number', 'boolean'];

/** Throws for a statement that sql.js accepts and react-native-nitro-sqlite does not. */
export const assertDeviceSupport = ({ sql, params = [] }) => {
  const code = sql.replace(LITERALS_AND_COMMENTS, ' ');
  if (/;\s*\S/.test(code) && !/^\s*create\s+trigger/i.test(code)) {
    throw new Error(`sql must hold one statement: ${sql}`);
  }
  if (UNAVAILABLE_FEATURES.test(code)) {
    throw new Error(`sql uses full-text search or a math function: ${sql}`);
  }
  params.forEach((value, index) => {
    if (value !== null && !PARAMETER_TYPES.includes(typeof value)) {
      throw new Error(`params[${index}] has type ${typeof value}: ${sql}`);
    }
  });
};

/**
 * Rewrites "name" as `name`. SQLite never reads the latter as a string literal,
 * which reproduces the device's SQLITE_DQS=0 build.
 */
export const disableDoubleQuotedStrings = sql =>
  sql.replace(LITERALS_AND_IDENTIFIERS, (match, identifier) =>
    identifier === undefined ? match : `\`${identifier}\``,
  );
