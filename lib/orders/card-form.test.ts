import {
  formatCardNumber,
  formatExpiry,
  getCardErrors,
  toCardDetails,
} from "./card-form";

const NOW = new Date(2027, 4, 31, 12).getTime();
const VALID_CARD = {
  number: "4242 4242 4242 4242",
  expiry: "05/27",
  securityCode: "123",
};

test.each([
  ["4242-4242-4242-4242", "4242 4242 4242 4242"],
  ["42424", "4242 4"],
  ["378282246310005", "3782 822463 10005"],
  ["", ""],
])("formats the card number %j as %j", (text, expected) => {
  expect(formatCardNumber(text)).toBe(expected);
});

test.each([
  ["0730", "07/30"],
  ["730", "07/30"],
  ["1/30", "01/30"],
  ["1230", "12/30"],
  ["07 / 2030", "07/30"],
  ["07/203", "07/203"],
  ["07/", "07"],
  ["1", "1"],
])("formats the expiry %j as %j", (text, expected) => {
  expect(formatExpiry(text)).toBe(expected);
});

test("a card is valid through the last day of its expiry month", () => {
  expect(getCardErrors(VALID_CARD, NOW)).toEqual({});
});

test.each([
  [{ number: "4242 4242" }, { number: "Enter the long number on your card." }],
  [
    { number: "4242 4242 4242 4241" },
    { number: "That card number isn’t right. Check each digit." },
  ],
  [{ expiry: "04/27" }, { expiry: "This card has expired." }],
  [{ expiry: "13/30" }, { expiry: "Enter the month and year, like 07/30." }],
  [{ securityCode: "12" }, { securityCode: "Enter the 3-digit code." }],
  [
    { number: "3782 822463 10005" },
    { securityCode: "Enter the 4-digit code." },
  ],
])("refuses %j", (changes, expected) => {
  expect(getCardErrors({ ...VALID_CARD, ...changes }, NOW)).toEqual(expected);
});

test("passes digits and a four-digit year to the tokenizer", () => {
  expect(toCardDetails(VALID_CARD)).toEqual({
    number: "4242424242424242",
    expiryMonth: 5,
    expiryYear: 2027,
    securityCode: "123",
  });
});
