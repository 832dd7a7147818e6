import { splitAtLinks } from "./links";

test.each([
  ["See https://harbour.example/map.", ["https://harbour.example/map"]],
  [
    "(http://a.example/?day=1) or https://b.example",
    ["http://a.example/?day=1", "https://b.example"],
  ],
  ["Ring tel:123 or see ftp://a.example", []],
])("finds the links of %j", (text, expectedLinks) => {
  const links = splitAtLinks(text).filter((part) => part.isLink);

  expect(links.map((link) => link.text)).toEqual(expectedLinks);
});
