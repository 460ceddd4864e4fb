const UNIT_FACTOR = 1024;

/** Returns "312 KB" below one megabyte and "2.1 MB" from there. */
export const formatFileSize = (sizeBytes: number): string => {
  const kilobytes = Math.ceil(sizeBytes / UNIT_FACTOR);
  return kilobytes < UNIT_FACTOR ? `${kilobytes} KB` : `${(kilobytes / UNIT_FACTOR).toFixed(1)} MB`;
};
