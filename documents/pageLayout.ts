const MARGIN = 36;
const A4 = { width: 595, height: 842, margin: MARGIN };
const LETTER = { width: 612, height: 792, margin: MARGIN };
const LETTER_REGIONS = /-(US|CA|MX|PH|CL|CO|VE|CR|GT|PR)\b/;

/** The paper sold where `locale` is used, in points. */
export function getPageLayout(locale: string) {
  return LETTER_REGIONS.test(locale) ? LETTER : A4;
}
