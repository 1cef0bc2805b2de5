const LINE_NAMES_BY_FEED_NAME = new Map([
  ['docklands light railway', 'DLR'],
  ['london tramlink', 'Tram'],
]);

/** The feed starts its text with the subject, which the row or the screen already names. */
export function removeSubjectPrefix(text: string, subjectName: string): string {
  const [, prefix = '', remainder = ''] = /^([^:.,]{1,45}?) ?: (.+)$/.exec(text) ?? [];
  const getFirstWord = (words: string) => words.toLowerCase().split(' ')[0];
  const prefixName = LINE_NAMES_BY_FEED_NAME.get(prefix.toLowerCase()) ?? prefix;
  return getFirstWord(prefixName) === getFirstWord(subjectName) ? remainder : text;
}
