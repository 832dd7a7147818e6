import { renderTemplate } from "../http/templates.ts";

interface MailLink {
  label: string;
  url: string;
}

/** Every field is plain text; the template escapes it. */
export interface MailContent {
  heading: string;
  /** A short label above the heading, such as the competition's name. */
  overline?: string;
  paragraphs: string[];
  /** Shown large, for a code that the reader types. */
  code?: string;
  facts?: { label: string; value: string }[];
  action?: MailLink;
  /** Turns this kind of mail off. It must accept a POST, as mail clients send for List-Unsubscribe. */
  footerLink?: MailLink;
}

export function renderMailHtml(
  content: MailContent,
  publicUrl: string,
): string {
  return renderTemplate("mail/message", { ...content, publicUrl });
}

export function renderMailText(content: MailContent): string {
  const blocks = [
    content.overline,
    content.heading,
    content.code,
    ...content.paragraphs,
    content.facts?.map(({ label, value }) => `${label}: ${value}`).join("\n"),
    content.action && `${content.action.label}: ${content.action.url}`,
    content.footerLink &&
      `${content.footerLink.label}: ${content.footerLink.url}`,
  ];
  return blocks.filter(Boolean).join("\n\n");
}
