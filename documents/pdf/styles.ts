import { html } from './html';

// Phones honor page breaks only between plain blocks, so a flex box never wraps breakable content.
export const STYLES = html`<style>
  :root {
    --strong: #1f1915;
    --body: #40362f;
    --muted: #6b6058;
    --control: #8c8178;
    --rule: #e6dfd5;
    --well: #f0ebe3;
    --accent: #a6461d;
    --accent-tint: #fbece3;
  }
  * {
    box-sizing: border-box;
    margin: 0;
    -webkit-print-color-adjust: exact;
    print-color-adjust: exact;
  }
  body {
    color: var(--body);
    font:
      9pt/1.35 'Plus Jakarta Sans',
      sans-serif;
    font-variant-ligatures: none;
    overflow-wrap: break-word;
    text-rendering: geometricPrecision;
    word-spacing: 0.08em;
    -webkit-text-size-adjust: 100%;
  }
  h1,
  h2,
  .step-number {
    color: var(--strong);
    font-family: Fraunces, serif;
    font-weight: 700;
  }
  h1 {
    font-size: 23pt;
    line-height: 1.15;
    margin: 2pt 0 3pt;
  }
  h2 {
    font-size: 13pt;
  }
  h3 {
    color: var(--strong);
    font-size: 9pt;
  }
  svg {
    display: block;
    flex: none;
    overflow: visible;
  }

  .unbreakable {
    break-inside: avoid;
    page-break-inside: avoid;
  }
  article + article {
    break-before: page;
    page-break-before: always;
  }
  .columns {
    display: flex;
    gap: 7pt;
  }
  .columns > * {
    min-width: 0;
  }
  .fill {
    flex: 1;
  }
  .row {
    border-bottom: 0.75pt solid var(--rule);
    padding: 5pt 1pt;
  }
  .grid-row {
    gap: 10pt;
    padding: 6pt 1pt 0;
  }
  .detail {
    color: var(--muted);
    font-size: 8pt;
  }
  .overline {
    color: var(--muted);
    font-size: 7pt;
    font-weight: 700;
    letter-spacing: 0.04em;
    text-transform: uppercase;
  }
  .accent {
    color: var(--accent);
  }

  header .notes,
  header .band {
    margin-top: 7pt;
  }
  .section-heading {
    align-items: baseline;
    border-bottom: 0.75pt solid var(--strong);
    padding: 14pt 0 3pt;
  }
  .caveat {
    padding-top: 4pt;
  }

  .band {
    height: 16pt;
    padding: 0 1pt;
    width: 100%;
  }
  .tick-box {
    height: 11pt;
    width: 11pt;
  }
  .swatch-small {
    height: 20pt;
    width: 20pt;
  }
  .swatch-large {
    height: 28pt;
    width: 28pt;
  }
  .outline {
    stroke: var(--control);
    stroke-width: 0.75pt;
    vector-effect: non-scaling-stroke;
  }
  .tick {
    stroke: var(--strong);
    stroke-linecap: round;
    stroke-width: 14;
  }

  .paint {
    align-items: center;
  }
  .paint b {
    margin-right: 2pt;
  }

  .step .tick-box {
    margin-top: 1pt;
  }
  .step-number {
    flex: none;
    font-size: 11pt;
    line-height: 12pt;
    text-align: center;
    white-space: nowrap;
    width: 18pt;
  }
  .step-title {
    flex: 0 0 23%;
  }
  .step-estimate {
    flex: 0 0 18%;
    text-align: right;
  }
  .step .notes {
    margin: 2pt 0 0 43pt;
  }
  .drops {
    color: var(--strong);
    flex: none;
    font-weight: 700;
    max-width: 50%;
    text-align: right;
  }
  .batch {
    text-align: right;
  }
  b {
    color: var(--strong);
  }

  .next-action {
    background: var(--accent-tint);
    border-radius: 7pt;
    margin-top: 9pt;
    padding: 7pt 10pt;
  }
  .progress {
    height: 5pt;
    margin-top: 3pt;
    width: 88%;
  }
  .progress-track {
    fill: var(--rule);
  }
  .progress-value {
    fill: var(--accent);
  }

  figure img {
    background: var(--well);
    border-radius: 7pt;
    display: block;
    height: 140pt;
    margin-bottom: 4pt;
    object-fit: contain;
    width: 100%;
  }
  .omitted-photos {
    padding-top: 8pt;
  }
</style>`;
