// The editor holds plain text with the markers of chat apps: *bold*, _italic_, and lines that start
// with "# ", "• " or "1. ". The API stores HTML.

const ENTITIES = { '&': '&amp;', '<': '&lt;', '>': '&gt;', '"': '&quot;', '\u00a0': '&nbsp;' };
const CHARACTERS = Object.fromEntries(Object.entries(ENTITIES).map(entry => entry.reverse()));
const URL_PATTERN = /(https?:\/\/[^\s<>"]*[^\s<>".,;:!?)*_])/;
// A marker counts only at the edge of a word, so "10*" and "air_rifle" stay as typed.
const BOLD_PATTERN = /(^|[\s(_])\*(\S(?:[^*]*\S)?)\*(?![^\s.,;:!?)_])/g;
const ITALIC_PATTERN = /(^|[\s(>])_(\S(?:[^_]*\S)?)_(?![^\s.,;:!?)<])/g;

const BLOCK_PREFIXES = { heading: /^# /, bullets: /^[•*-] /, steps: /^\d+\. / };

const escapeHtml = text => text.replace(/[&<>"]/g, character => ENTITIES[character]);

const renderLink = url => `<a href="${url}">${url}</a>`;

const renderInline = text =>
  text
    .split(URL_PATTERN)
    .map((part, index) => (index % 2 === 1 ? renderLink(escapeHtml(part)) : escapeHtml(part)))
    .join('')
    .replace(BOLD_PATTERN, '$1<strong>$2</strong>')
    .replace(ITALIC_PATTERN, '$1<em>$2</em>');

/** Returns the line's block `format` (`paragraph` without a prefix) and the `content` after it. */
export const parseLine = line => {
  const format = Object.keys(BLOCK_PREFIXES).find(key => BLOCK_PREFIXES[key].test(line));
  return format
    ? { format, content: line.replace(BLOCK_PREFIXES[format], '') }
    : { format: 'paragraph', content: line };
};

/** Groups consecutive lines of one format. An empty line ends a paragraph, but not a list. */
const splitIntoBlocks = text => {
  const blocks = [];
  text.split('\n').forEach((line, index, lines) => {
    const { format, content } = parseLine(line.trimStart());
    if (content.trim() === '') {
      return;
    }
    const isNewParagraph = format === 'paragraph' && !lines[index - 1]?.trim();
    if (isNewParagraph || blocks.at(-1)?.format !== format) {
      blocks.push({ format, lines: [] });
    }
    blocks.at(-1).lines.push(renderInline(content.trim()));
  });
  return blocks;
};

const wrapLines = (tag, lines) => lines.map(line => `<${tag}>${line}</${tag}>`).join('');

const BLOCK_RENDERERS = {
  paragraph: lines => `<p>${lines.join('<br>')}</p>`,
  heading: lines => wrapLines('h2', lines),
  bullets: lines => `<ul>${wrapLines('li', lines)}</ul>`,
  steps: lines => `<ol>${wrapLines('li', lines)}</ol>`,
};

export const convertMarkupToHtml = text =>
  splitIntoBlocks(text)
    .map(({ format, lines }) => BLOCK_RENDERERS[format](lines))
    .join('');

const numberListItems = listHtml => {
  let number = 0;
  return listHtml.replace(/<li>/g, () => `${++number}. `);
};

/** `html` comes from the server's sanitizer, which writes each allowed tag in exactly one way. */
export const convertHtmlToMarkup = html =>
  html
    .replace(/<a href="([^"]*)">(.*?)<\/a>/g, (_, url, text) =>
      text === url ? url : `${text} (${url})`,
    )
    .replace(/<ol>[^]*?<\/ol>/g, numberListItems)
    .replace(/<li>/g, '• ')
    .replace(/<h2>/g, '# ')
    .replace(/<\/?strong>/g, '*')
    .replace(/<\/?em>/g, '_')
    .replace(/<br>|<\/(li|ul|ol|h2)>/g, '\n')
    .replace(/<\/p>/g, '\n\n')
    .replace(/<[^>]*>/g, '')
    .replace(/&\w+;/g, entity => CHARACTERS[entity] ?? entity)
    .trim();
