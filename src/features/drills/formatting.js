// The editor's buttons. Each function takes the text and its `{start, end}` selection, and returns
// `{text, selection}`.
import { parseLine } from './markup';

const INLINE_MARKERS = { bold: '*', italic: '_' };
const PREFIX_BUILDERS = {
  heading: () => '# ',
  bullets: () => '• ',
  steps: number => `${number}. `,
};

const replaceRange = (text, start, end, replacement, cursorOffset = replacement.length) => ({
  text: text.slice(0, start) + replacement + text.slice(end),
  selection: { start: start + cursorOffset, end: start + cursorOffset },
});

/** Keeps the line's prefix and outer spaces outside the markers. */
const toggleMarker = (line, marker) => {
  const content = parseLine(line).content.trim();
  const isMarked = content.startsWith(marker) && content.includes(marker, 1);
  const replacement = isMarked ? content.replaceAll(marker, '') : marker + content + marker;
  const index = line.lastIndexOf(content);
  return content ? line.slice(0, index) + replacement + line.slice(index + content.length) : line;
};

/** Markers work only around whole words, so the selection is extended to them. */
const toggleInlineFormat = (text, selection, marker) => {
  const start = text.slice(0, selection.start).search(/\S*$/);
  const endsWithSpace = /\s$/.test(text.slice(selection.start, selection.end));
  const end = selection.end + (endsWithSpace ? 0 : text.slice(selection.end).search(/\s|$/));
  if (start === end) {
    return replaceRange(text, start, end, marker + marker, marker.length);
  }
  const lines = text.slice(start, end).split('\n');
  return replaceRange(text, start, end, lines.map(line => toggleMarker(line, marker)).join('\n'));
};

const toggleBlockFormat = (text, selection, format) => {
  const start = text.slice(0, selection.start).lastIndexOf('\n') + 1;
  const end = selection.end + text.slice(selection.end).search(/\n|$/);
  const lines = text.slice(start, end).split('\n').map(parseLine);
  const isFormatted = lines.every(line => line.format === format);
  const previousLine = text.slice(0, start).trimEnd().split('\n').at(-1);
  const firstNumber =
    parseLine(previousLine).format === 'steps' ? parseInt(previousLine, 10) + 1 : 1;
  const formattedLines = lines.map(({ content }, index) =>
    isFormatted ? content : PREFIX_BUILDERS[format](firstNumber + index) + content,
  );
  return replaceRange(text, start, end, formattedLines.join('\n'));
};

/** `format` is `bold`, `italic`, `heading`, `bullets` or `steps`. */
export const toggleFormat = (text, selection, format) =>
  format in INLINE_MARKERS
    ? toggleInlineFormat(text, selection, INLINE_MARKERS[format])
    : toggleBlockFormat(text, selection, format);
