/** A web address, without the punctuation of the sentence around it. */
const WEB_ADDRESS_PATTERN = /(https?:\/\/[^\s<>]*[^\s<>.,;:!?)'"’”])/;

export function splitAtLinks(
  text: string,
): { text: string; isLink: boolean }[] {
  // `split` puts each captured match at an odd index.
  return text
    .split(WEB_ADDRESS_PATTERN)
    .map((part, index) => ({ text: part, isLink: index % 2 === 1 }));
}
