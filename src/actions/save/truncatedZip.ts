/** "PK" */
const ZIP_PREFIX = [0x50, 0x4b];
const END_RECORD_SIGNATURE = 0x06054b50;
/** The end of central directory record, whose last two bytes are the length of its comment. */
const END_RECORD_BYTES = 22;
const MAX_COMMENT_BYTES = 0xffff;

const hasEndRecord = (bytes: Uint8Array): boolean => {
  const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
  const maxCommentBytes = Math.min(bytes.length - END_RECORD_BYTES, MAX_COMMENT_BYTES);
  for (let commentBytes = 0; commentBytes <= maxCommentBytes; commentBytes += 1) {
    const commentOffset = bytes.length - commentBytes;
    if (
      view.getUint32(commentOffset - END_RECORD_BYTES, true) === END_RECORD_SIGNATURE &&
      view.getUint16(commentOffset - 2, true) === commentBytes
    ) {
      return true;
    }
  }
  return false;
};

/** True when `bytes` are the beginning of a zip archive, however short, without its end. */
export const isTruncatedZip = (bytes: Uint8Array): boolean =>
  bytes.subarray(0, ZIP_PREFIX.length).every((byte, index) => byte === ZIP_PREFIX[index]) &&
  !hasEndRecord(bytes);
