const FONT_WEIGHTS = {
  'Inter-Regular.ttf': 400,
  'Inter-Medium.ttf': 500,
  'Inter-SemiBold.ttf': 600,
  'Inter-Bold.ttf': 700,
  'Inter-ExtraBold.ttf': 800,
};

/**
 * Declares the bundled fonts in `html` as the family `Inter`. They are inlined
 * because the web views print without waiting for external resources.
 *
 * @param {string} html A document with a `</head>` tag.
 * @param {(fontFileName: string) => Promise<string>} readFontBase64
 */
export const embedReportFonts = async (html, readFontBase64) => {
  const rules = await Promise.all(
    Object.entries(FONT_WEIGHTS).map(async ([fontFileName, weight]) => {
      const source = `data:font/ttf;base64,${await readFontBase64(fontFileName)}`;
      return `@font-face{font-family:Inter;font-weight:${weight};font-display:swap;src:url(${source})}`;
    }),
  );
  return html.replace('</head>', `<style>${rules.join('')}</style></head>`);
};
