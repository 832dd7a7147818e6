const MESSAGE_BY_CODE = {
  network_failed:
    "We couldn’t reach Sidestage. Check your connection and try again.",
  rate_limited: "Too many tries. Wait a while, then try again.",
  email_code_incorrect:
    "That code isn’t right. Check the latest email from us.",
  email_code_expired: "That code has expired. Send a new one.",
  pairing_code_invalid:
    "That code isn’t right, or it has expired. Check your phone for the current one.",
  file_empty: "That file is empty. Choose another.",
  file_not_audio: "That’s not an audio file. Try an MP3, M4A or WAV.",
  file_type_unsupported: "That’s not a PDF or an image. Choose another file.",
  storage_quota_exceeded: "This account has used all of its upload space.",
  competition_finished: "This competition has finished.",
  invalid_state: "This entry can no longer be changed.",
  upload_stalled: "The upload stopped. Check your connection and try again.",
};

export function formatMegabytes(byteCount) {
  return `${Math.round(byteCount / 1_048_576)} MB`;
}

/** Returns the reader's wording for an API error body. */
export function getErrorMessage({ code, details }) {
  if (code === "file_too_large") {
    return `That file is too large. The limit is ${formatMegabytes(details.limit)}.`;
  }
  return (
    MESSAGE_BY_CODE[code] ??
    "Something went wrong at our end, and nothing was saved. Please try again."
  );
}
