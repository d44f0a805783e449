import { toggleFormat } from './formatting';

/** Square brackets in `markedText` enclose the selection. */
const formatMarkedText = (markedText, format) =>
  toggleFormat(
    markedText.replace(/[[\]]/g, ''),
    { start: markedText.indexOf('['), end: markedText.indexOf(']') - 1 },
    format,
  );

test.each([
  ['bold', 'Hold [very still] now', 'Hold *very still* now'],
  ['bold', 'Hold st[]ill now', 'Hold *still* now'],
  ['bold', 'Hold [still ]now', 'Hold *still* now'],
  ['bold', 'Hold *[still]*, now', 'Hold still, now'],
  ['italic', '[• Feet\n• Hips]', '• _Feet_\n• _Hips_'],
  ['heading', 'Intro\nSet[]up', 'Intro\n# Setup'],
  ['heading', '# Set[]up', 'Setup'],
  ['bullets', 'Fe[et\nHi]ps', '• Feet\n• Hips'],
  ['bullets', '[]', '• '],
  ['steps', '[• Aim\n• Fire]', '1. Aim\n2. Fire'],
  ['steps', '1. Aim\n[]', '1. Aim\n2. '],
])('%s turns %j into %j', (format, markedText, expected) => {
  expect(formatMarkedText(markedText, format).text).toBe(expected);
});

test('bold without a word puts the cursor between the markers', () => {
  expect(formatMarkedText('Hold []', 'bold')).toEqual({
    text: 'Hold **',
    selection: { start: 6, end: 6 },
  });
});
