// The URL may hold one level of parentheses; a note such as "(R19)" may follow the link.
const MARKDOWN_LINK =
  /\[([^[\]]{1,100})\]\(((?:[^()]|\([^()]*\)){1,2000})\)(?: ?\(([^()[\]]{1,30})\))?/g;
const SECTION_TITLE = /^(original|official)\b/i;
const MAX_CAPTION_LENGTH = 50;

export interface DescriptionLink {
  url: string;
  label: string;
  /** The label together with the headings and captions that apply to the link. */
  context: string;
}

/** Returns `text` without markup, or an empty string if it is prose or only punctuation. */
function parseCaption(text: string): string {
  const caption = text.replace(/[^\p{L}\p{N}+]+/gu, ' ').trim();
  return caption.length <= MAX_CAPTION_LENGTH ? caption : '';
}

/** A caption, as in "R15: [A](…), [B](…)", applies until the next caption on the line. */
function parseLineLinks(line: string, headings: string): DescriptionLink[] {
  const links: DescriptionLink[] = [];
  let caption = '';
  let offset = 0;
  for (const match of line.matchAll(MARKDOWN_LINK)) {
    const [markdown, rawLabel = '', url = '', note = ''] = match;
    const label = parseCaption(rawLabel);
    caption = parseCaption(line.slice(offset, match.index)) || caption;
    offset = match.index + markdown.length;
    // A label such as "Original Webtoon" is a section of its own.
    const section = /^original\b/i.test(label) ? '' : headings;
    links.push({ url: url.trim(), label, context: [section, caption, label, note].join(' ') });
  }
  return links;
}

export function splitMarkdownLines(markdown: string): string[] {
  return markdown.split(/\r?\n|<br\s*\/?>/i);
}

export function listDescriptionLinks(description: string): DescriptionLink[] {
  const links: DescriptionLink[] = [];
  let section = '';
  let subsection = '';
  for (const line of splitMarkdownLines(description)) {
    const [leadingText = ''] = line.split('[');
    const caption = parseCaption(leadingText);
    if (SECTION_TITLE.test(caption)) {
      section = caption;
      subsection = '';
    } else if (caption && leadingText === line && /[:*]\s*$/.test(line)) {
      subsection = caption;
    }
    links.push(...parseLineLinks(line, `${section} ${subsection}`));
  }
  return links;
}
