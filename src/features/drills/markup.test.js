import { convertHtmlToMarkup, convertMarkupToHtml } from './markup';

const EQUIVALENTS = [
  [
    'Hold *still* and _breathe out_.',
    '<p>Hold <strong>still</strong> and <em>breathe out</em>.</p>',
  ],
  ['*a* and *b*', '<p><strong>a</strong> and <strong>b</strong></p>'],
  ['*_both_*', '<p><strong><em>both</em></strong></p>'],
  ['One\nTwo\n\nThree', '<p>One<br>Two</p><p>Three</p>'],
  ['# Setup\n• Feet\n• Hips', '<h2>Setup</h2><ul><li>Feet</li><li>Hips</li></ul>'],
  ['1. Aim\n2. Fire\n\nRest', '<ol><li>Aim</li><li>Fire</li></ol><p>Rest</p>'],
  ['10* and 10* in air_rifle_10m', '<p>10* and 10* in air_rifle_10m</p>'],
  ['<b>R&D</b> &lt;', '<p>&lt;b&gt;R&amp;D&lt;/b&gt; &amp;lt;</p>'],
  [
    'See https://example.org/_a_?b=1&c=2.',
    '<p>See <a href="https://example.org/_a_?b=1&amp;c=2">https://example.org/_a_?b=1&amp;c=2</a>.</p>',
  ],
];

test.each(EQUIVALENTS)('converts %j to HTML', (markup, html) => {
  expect(convertMarkupToHtml(markup)).toBe(html);
});

test.each(EQUIVALENTS)('restores %j from HTML', (markup, html) => {
  expect(convertHtmlToMarkup(html)).toBe(markup);
});

test('an empty line between steps does not restart their numbers', () => {
  expect(convertMarkupToHtml('1. Aim\n\n2. Fire')).toBe('<ol><li>Aim</li><li>Fire</li></ol>');
});

test('prefixes without text give no HTML', () => {
  expect(convertMarkupToHtml('# \n• \n  ')).toBe('');
});

test('only web addresses become links', () => {
  expect(convertMarkupToHtml('tenring://settings')).toBe('<p>tenring://settings</p>');
});

test('a link with its own text keeps its address', () => {
  expect(convertHtmlToMarkup('<a href="https://example.org">Rules</a>')).toBe(
    'Rules (https://example.org)',
  );
});
