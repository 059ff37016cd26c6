import fc from 'fast-check';
import { html } from './html';

it('escapes interpolated text', () => {
  expect(String(html`<p>${'<i>Red & gold'}</p>`)).toBe('<p>&#60;i&#62;Red &#38; gold</p>');
});

it('escapes quotes, so that text stays inside an attribute', () => {
  expect(String(html`<p title="${`2" 'base'`}"></p>`)).toBe(
    '<p title="2&#34; &#39;base&#39;"></p>',
  );
});

it('inserts nested markup without escaping it again', () => {
  expect(String(html`<p>${html`<b>${'&'}</b>`}</p>`)).toBe('<p><b>&#38;</b></p>');
});

it('escapes each element of an array', () => {
  expect(String(html`${['<', [html`<br />`, '>']]}`)).toBe('&#60;<br />&#62;');
});

it('renders 0, but neither false nor null', () => {
  expect(String(html`${false}${0}${null}`)).toBe('0');
});

it('never lets text contribute a markup character', () => {
  fc.assert(
    fc.property(fc.string(), text => {
      expect(String(html`${text}`)).not.toMatch(/[<>"']|&(?!#\d+;)/);
    }),
  );
});
