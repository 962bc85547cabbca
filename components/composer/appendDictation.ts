export function appendDictation(text: string, dictatedText: string, separator = ' '): string {
  return /\S$/.test(text) ? text + separator + dictatedText : text + dictatedText;
}
