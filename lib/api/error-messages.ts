import { ApiError, type ErrorCode } from "./errors";

const FALLBACK_MESSAGE = "Something went wrong on our side. Please try again.";

const MESSAGE_BY_CODE: Record<ErrorCode, string> = {
  server_unreachable:
    "We can’t reach Sidestage. Check your connection and try again.",
  validation_failed:
    "Some of those details don’t look right. Check them and try again.",
  limit_exceeded: "That’s more than we can take at once.",
  unauthenticated: "You’ve been signed out. Sign in to carry on.",
  not_found: "We couldn’t find that. It may have been removed.",
  duplicate_record: "That already exists.",
  record_in_use: "That’s in use, so it can’t be removed.",
  invalid_state: "That has changed since you opened it. Refresh and try again.",
  body_too_large: "That’s too much to send at once.",
  rate_limited: "That’s a lot of tries. Wait a few minutes, then try again.",
  internal_error: FALLBACK_MESSAGE,
  storage_failed: "We couldn’t save that just now. Please try again shortly.",

  email_code_incorrect:
    "That code isn’t right. Check the latest email and try again.",
  email_code_expired: "That code has expired. Ask for a new one.",
  credentials_incorrect: "That email and password don’t match.",
  password_too_common: "That password is too easy to guess. Choose another.",
  identity_token_invalid: "We couldn’t confirm that sign-in. Please try again.",
  identity_provider_disabled:
    "That way of signing in isn’t available. Use your email instead.",
  email_verification_required:
    "Confirm your email address to finish signing in.",
  identity_provider_unavailable:
    "That sign-in service isn’t answering. Try again, or use your email.",

  profile_has_entries: "This profile has entries, so it can’t be deleted.",

  roster_size_invalid:
    "That’s not the right number of performers for this section.",
  birth_date_required:
    "This section has an age limit, so we need a date of birth.",
  performer_ineligible: "A performer is outside this section’s age limit.",
  performer_already_entered: "A performer is already entered in this section.",
  entries_not_open:
    "Entries haven’t opened yet. You can enter now with an early entry code.",
  entries_closed: "Entries for this competition have closed.",
  late_code_required:
    "Entries have closed. You need a late entry code from the host.",
  competition_started:
    "The competition has started, so this can’t be changed. Contact the host.",
  competition_finished: "This competition has finished.",
  section_full: "That section is full. You can join its waitlist.",
  section_not_full: "That section has a free place, so you can enter it now.",
  invite_expired: "This invitation has ended.",

  code_invalid: "We don’t recognise that code. Check it and try again.",
  code_expired: "That code can’t be used at this time.",
  code_exhausted: "That code has been used up.",
  code_combination_invalid: "Those codes can’t be used together.",
  payment_method_unavailable:
    "That way of paying isn’t available. Choose another.",
  billing_address_required: "Add your address for the invoice.",
  idempotency_key_reused: "Your order has changed. Check it and try again.",
  hold_expired: "Your places are no longer held. You can enter again.",
  order_not_payable: "This order has nothing left to pay.",
  payment_in_progress:
    "A payment for this order is already under way. Wait a moment.",
  payment_declined: "Your payment was declined, and you haven’t been charged.",
  payment_gateway_unavailable:
    "The payment service isn’t answering. Try again: you won’t be charged twice.",

  tickets_unavailable: "Tickets aren’t on sale for this competition.",
  tickets_sold_out: "There aren’t enough of those tickets left.",
  ticket_already_used: "This ticket has already been used.",

  file_empty: "That file is empty. Choose another.",
  file_not_audio:
    "That’s not an audio file. Choose an MP3, M4A, WAV or similar.",
  file_type_unsupported:
    "We can’t use that kind of file. Choose a PDF or a photo.",
  file_too_large: "That file is too large.",
  storage_quota_exceeded:
    "Your uploads have reached the 20 GB limit. A removed file frees its space after 30 days.",
  pairing_code_invalid: "That code has expired. Get a new one.",
  waiver_link_invalid: "That waiver link no longer works.",
  waiver_already_signed: "This waiver has already been signed.",

  schedule_not_published: "The schedule hasn’t been published yet.",
  check_in_not_open: "Check-in isn’t open for this entry.",
  already_checked_in: "You’re already checked in.",
  results_not_released: "Results not yet released",
  import_invalid: FALLBACK_MESSAGE,
};

/** Returns the sentence that a user reads for `error`. */
export function describeError(error: unknown): string {
  if (!(error instanceof ApiError)) return FALLBACK_MESSAGE;
  if (error.code === "limit_exceeded")
    return `That’s over the limit of ${error.details.limit}.`;
  // A newer server can send a code that this build does not know.
  return MESSAGE_BY_CODE[error.code] ?? FALLBACK_MESSAGE;
}
