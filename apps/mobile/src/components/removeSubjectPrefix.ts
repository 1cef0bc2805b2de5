/** The feed starts its text with the subject, which the row or the screen already names. */
export function removeSubjectPrefix(text: string, subjectName: string): string {
  const [, prefix = '', remainder = ''] = /^([^:.,]{1,45}?) ?: (.+)$/.exec(text) ?? [];
  const getFirstWord = (words: string) => words.toLowerCase().split(' ')[0];
  return getFirstWord(prefix) === getFirstWord(subjectName) ? remainder : text;
}
