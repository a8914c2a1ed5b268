// File systems allow 255 bytes, and a character takes up to four.
const LONGEST_PART = 40;

const safePart = (part: string) =>
  [...part.normalize('NFC').replace(/[\u200C\u200D]/g, '')]
    .slice(0, LONGEST_PART)
    .join('')
    .split(/[^\p{L}\p{M}\p{N}]+/u);

/** Joins the words of some texts, in any script, with hyphens. The caller adds the extension. */
export const fileNameOf = (...parts: string[]) => parts.flatMap(safePart).filter(Boolean).join('-');
