import type { Notice } from './Notice';

export interface NoticesFile {
  components: (Omit<Notice, 'text'> & { textIndex: number })[];
  texts: string[];
}

/** Puts each paragraph on one line, so that it wraps at the width of the screen. */
function unwrapParagraphs(text: string): string {
  return text
    .replace(/^\s*[-=*]{4,}\s*$/gm, '')
    .split(/\n\s*\n/)
    .map((paragraph) => paragraph.replace(/\s+/g, ' ').trim())
    .filter((paragraph) => paragraph !== '')
    .join('\n\n');
}

/** Sorts the notices by name, and stores each component and each distinct text once. */
export function createNoticesFile(notices: Notice[]): NoticesFile {
  const noticesByKey = new Map(
    notices.map((notice) => [`${notice.name}@${notice.version ?? ''}`, notice]),
  );
  const sortedNotices = [...noticesByKey.values()]
    .map((notice) => ({ ...notice, text: unwrapParagraphs(notice.text) }))
    .sort((first, second) => first.name.localeCompare(second.name, 'en'));
  const texts = [...new Set(sortedNotices.map(({ text }) => text))];
  const components = sortedNotices.map(({ text, ...component }) => ({
    ...component,
    textIndex: texts.indexOf(text),
  }));
  return { components, texts };
}
