import { html } from './html';

it('escapes text', () => {
  expect(String(html`<p>${'<b title="x">&'}</p>`)).toBe('<p>&lt;b title=&quot;x&quot;&gt;&amp;</p>');
});

it('keeps nested markup', () => {
  expect(String(html`<p>${['a', '<'].map((text) => html`<b>${text}</b>`)}</p>`)).toBe('<p><b>a</b><b>&lt;</b></p>');
});
