/** Markup that is safe to insert. Only the `html` tag creates it. */
class Html {
  constructor(private readonly markup: string) {}

  toString(): string {
    return this.markup;
  }
}

export type { Html };

/** False and null render nothing, for content that depends on a condition. */
export type HtmlContent = Html | string | number | false | null | readonly HtmlContent[];

function escapeText(text: string): string {
  return text.replace(/[&<>"']/g, character => `&#${character.charCodeAt(0)};`);
}

function toMarkup(content: HtmlContent): string {
  if (content === false || content === null) {
    return '';
  }
  if (content instanceof Html) {
    return content.toString();
  }
  return typeof content === 'object' ? content.map(toMarkup).join('') : escapeText(String(content));
}

/** A template tag that escapes every interpolated value, except the results of other `html` tags. */
export function html(literals: TemplateStringsArray, ...values: HtmlContent[]): Html {
  return new Html(String.raw({ raw: literals }, ...values.map(toMarkup)));
}
