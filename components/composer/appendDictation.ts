export function appendDictation(text: string, dictatedText: string): string {
  return /\S$/.test(text) ? `${text} ${dictatedText}` : text + dictatedText;
}
