import { joinParts } from "../common/text.ts";
import { renderTemplate } from "../http/templates.ts";

interface MailLink {
  label: string;
  url: string;
}

interface MailFact {
  label: string;
  /** A smaller, muted line under `label`. */
  detail?: string | null;
  value: string;
  isStrong?: boolean;
}

/** Every field is plain text; the template escapes it. */
export interface MailContent {
  heading: string;
  /** A short label above the heading, such as the competition's name. */
  overline?: string;
  paragraphs: string[];
  /** Shown large, for a code that the reader types. */
  code?: string;
  facts?: MailFact[];
  action?: MailLink;
  /** Turns this kind of mail off. It must accept a POST, as mail clients send for List-Unsubscribe. */
  footerLink?: MailLink;
  /** The address that receives a reply, such as the host's. */
  replyTo?: string;
}

export function renderMailHtml(
  content: MailContent,
  publicUrl: string,
): string {
  return renderTemplate("mail/message", { ...content, publicUrl });
}

function formatFact({ label, detail, value }: MailFact): string {
  return `${joinParts([label, detail])}: ${value}`;
}

export function renderMailText(content: MailContent): string {
  const blocks = [
    content.overline,
    content.heading,
    content.code,
    ...content.paragraphs,
    content.facts?.map(formatFact).join("\n"),
    content.action && `${content.action.label}: ${content.action.url}`,
    content.footerLink &&
      `${content.footerLink.label}: ${content.footerLink.url}`,
  ];
  return blocks.filter(Boolean).join("\n\n");
}
