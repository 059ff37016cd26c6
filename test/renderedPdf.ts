/** The HTML of the most recent PDF. */
export function getRenderedHtml({ platform }) {
  return platform.pdf.renderedDocuments.at(-1).html;
}

/** The visible text of the most recent PDF, with one space between words. */
export function getRenderedText(context) {
  return getRenderedHtml(context)
    .split('<body>')[1]
    .replace(/<[^>]*>/g, ' ')
    .replace(/&#(\d+);/g, (_entity, code) => String.fromCharCode(code))
    .replace(/\s+/g, ' ');
}
