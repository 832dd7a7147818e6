export const CODE_LENGTH = 6;
export const MIN_PASSWORD_LENGTH = 8;
export const MAX_PASSWORD_LENGTH = 200;

/** Catches a typing error before the request. The server has the full rule. */
export function getEmailError(email: string): string | null {
  return /^[^\s@]+@[^\s@]+\.[^\s@]{2,}$/.test(email.trim())
    ? null
    : "Enter an email address like you@example.com.";
}

export function getCodeError(code: string): string | null {
  return code.length === CODE_LENGTH
    ? null
    : `Enter the ${CODE_LENGTH} digits from the email.`;
}

export function getNewPasswordError(password: string): string | null {
  return password.length >= MIN_PASSWORD_LENGTH
    ? null
    : `Use at least ${MIN_PASSWORD_LENGTH} characters.`;
}

/** Keeps the digits of typed or pasted text, such as `123 456`. */
export function extractCode(text: string): string {
  return text.replace(/\D/g, "").slice(0, CODE_LENGTH);
}
