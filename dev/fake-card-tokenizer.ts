import type { CardTokenizer } from "@/lib/orders/card-tokenizer";

export const TEST_CARD_NUMBERS = {
  approved: "4242424242424242",
  declined: "4000000000000002",
};

/** The dev server charges the token of the approved test card, and declines every other card. */
export function createFakeCardTokenizer(): CardTokenizer {
  return {
    createToken: async ({ number }) =>
      number === TEST_CARD_NUMBERS.approved ? "tok_approved" : "tok_declined",
  };
}
