import fonts from '../../assets/pdfFonts.json';
import { splitIntoChunks } from '../../domain/collections';
import { joinDetails } from '../../domain/text';
import { formatDate } from '../../domain/time';
import { type Html, type HtmlContent, html } from './html';
import { STYLES } from './styles';

function renderFontFace({ family, weight, woff2Base64 }: (typeof fonts)[number]): Html {
  return html`<style>
    @font-face {
      font-family: '${family}';
      font-weight: ${weight};
      src: url('data:font/woff2;base64,${woff2Base64}') format('woff2');
    }
  </style>`;
}

/** A whole document. Its policy blocks scripts and loads, which the printing web view allows. */
export function renderDocument(title: string, content: HtmlContent): string {
  return html`<!doctype html>
    <html lang="en">
      <head>
        <meta charset="utf-8" />
        <meta
          http-equiv="Content-Security-Policy"
          content="default-src 'none'; style-src 'unsafe-inline'; img-src data:; font-src data:"
        />
        <title>${title}</title>
        ${fonts.map(renderFontFace)} ${STYLES}
      </head>
      <body>
        ${content}
      </body>
    </html>`.toString();
}

interface Header {
  /** The kind of document. */
  label: string;
  title: string;
  summary: string;
  exportedAt: string;
}

export function renderHeader(
  { label, title, summary, exportedAt }: Header,
  content: HtmlContent,
): Html {
  return html`<header>
    <div class="columns overline">
      <p class="fill accent">${label}</p>
      <p>${joinDetails('Ferrule', formatDate(exportedAt))}</p>
    </div>
    <h1>${title}</h1>
    <p class="detail">${summary}</p>
    ${content}
  </header>`;
}

/** The heading stays on the page of the first row. Without rows, there is no section. */
export function renderSection(title: string, rows: readonly Html[], detail = ''): HtmlContent {
  return (
    rows.length > 0 &&
    html`<section>
      <div class="unbreakable">
        <div class="columns section-heading">
          <h2 class="fill">${title}</h2>
          <p class="detail">${detail}</p>
        </div>
        ${rows.slice(0, 1)}
      </div>
      ${rows.slice(1)}
    </section>`
  );
}

/** Lays `cells` out from left to right, in rows that a page break cannot split. */
export function renderGridRows(
  cells: readonly Html[],
  { columnCount }: { columnCount: number },
): Html[] {
  return splitIntoChunks(cells, columnCount).map(row => {
    const rowCells = Array.from(
      { length: columnCount },
      (_, columnIndex) => html`<div class="fill">${row[columnIndex] ?? null}</div>`,
    );
    return html`<div class="unbreakable"><div class="columns grid-row">${rowCells}</div></div>`;
  });
}

/** A paragraph of the painter's own, with its line breaks. Empty text renders nothing. */
export function renderNotes(text: string): HtmlContent {
  const lines = text.split('\n').map((line, index) => [index > 0 && html`<br />`, line]);
  return text !== '' && html`<p class="notes">${lines}</p>`;
}
