import { decodeXML } from 'entities/decode';
import { escapeUTF8 } from 'entities/escape';

const XSTRING_ESCAPE_PATTERN = /_x([0-9A-Fa-f]{4})_/g;
/** An underscore that could start an escape, and every character that XML loses or forbids. */
const XSTRING_UNSAFE_PATTERN =
  /_(?=x[0-9A-Fa-f]{4})|[^\t\n\u0020-\ud7ff\ue000-\ufffd\u{10000}-\u{10ffff}]/gu;

export const unescapeXml = (xml: string): string => (xml.includes('&') ? decodeXML(xml) : xml);

export const escapeXml = (text: string): string => escapeUTF8(text);

/** Also escapes the white space that a parser would turn into spaces. */
export const escapeAttribute = (text: string): string =>
  escapeXml(text).replace(/[\t\n\r]/g, (character) => `&#${character.charCodeAt(0)};`);

/** Decodes the `_xHHHH_` escapes of ST_Xstring (ECMA-376 part 1, 22.9.2.19). */
export const decodeXstring = (text: string): string =>
  text.includes('_x')
    ? text.replace(XSTRING_ESCAPE_PATTERN, (_, code: string) =>
        String.fromCharCode(parseInt(code, 16)),
      )
    : text;

/** The inverse of `decodeXstring`. The result still needs `escapeXml`. */
export const encodeXstring = (text: string): string =>
  text.replace(
    XSTRING_UNSAFE_PATTERN,
    (character) => `_x${character.charCodeAt(0).toString(16).toUpperCase().padStart(4, '0')}_`,
  );
