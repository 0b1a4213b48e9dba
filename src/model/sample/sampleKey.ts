/**
 * What two sample IDs share when they differ only in case, or in how an accent
 * is encoded. SQLite's own NOCASE stops at ASCII.
 */
export const sampleKey = (sampleId: string) =>
  sampleId.toLowerCase().toUpperCase().normalize('NFC');
