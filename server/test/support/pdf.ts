import { extractText } from "unpdf";

/** Returns the text of each page, with every run of white space as one space. */
export async function extractPdfPages(pdf: Uint8Array) {
  const { text } = await extractText(new Uint8Array(pdf));
  return text.map((page) => page.replace(/\s+/g, " "));
}

/** `pdf` is a buffer, such as the `body` of a supertest response. */
export async function extractPdfText(pdf: Uint8Array) {
  return (await extractPdfPages(pdf)).join(" ");
}
