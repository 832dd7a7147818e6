/** Every field is plain text. A line feed starts a new line, and long text wraps. */
export interface PdfContent {
  /** The document's kind, such as "Tax invoice" or "Schedule". */
  title: string;
  /** Shown under the title, and beside it on later pages. */
  subtitle: string;
  /** Shown on every page, beside the page number. */
  footer: string;
  /** Defaults to A4. */
  pageSize?: PdfPageSize;
  blocks: PdfBlock[];
}

export type PdfPageSize = "A4" | "LETTER";

export interface PdfFact {
  label: string;
  value: string;
}

export interface PdfColumn {
  label: string;
  /** In points. Columns without a width share the remainder of about 500 points. */
  width?: number;
  align?: "left" | "right";
}

export type PdfCell =
  | string
  | {
      text: string;
      /** A smaller, muted line under `text`. */
      detail?: string | null;
      style?: "strong" | "muted" | "struck" | "warning";
    };

/** A `group` row spans the table on a tint, and stays on the page of the row after it. */
export type PdfRow = PdfCell[] | { group: string; aside?: string };

export type PdfBlock =
  | { kind: "heading"; text: string; aside?: string }
  | { kind: "paragraph"; text: string; isMuted?: boolean }
  /** Labelled values side by side, three to a row unless `columnCount` is given. */
  | { kind: "facts"; facts: PdfFact[]; columnCount?: number }
  /** A tinted panel for the one thing that the reader looks for. */
  | { kind: "highlight"; label: string; value: string; detail?: string }
  /** The column labels repeat on every page. */
  | { kind: "table"; columns: PdfColumn[]; rows: PdfRow[] }
  /** Right-aligned amounts, for use under a table. */
  | { kind: "totals"; totals: (PdfFact & { isStrong?: boolean })[] }
  /** `code` is the payload as someone would type it. */
  | { kind: "qrCode"; payload: string; code: string; caption: string }
  | { kind: "divider" }
  | { kind: "pageBreak" };
