/** Drops padding, and the control and zero-width characters that scanners add and nobody can see. */
export const cleanSampleId = (scanned: string) =>
  scanned
    .replace(/[\p{Cc}\p{Cf}]/gu, '')
    .trim()
    .normalize('NFC');
