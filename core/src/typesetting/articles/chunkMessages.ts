/** About half a printed page. A longer article would be laid out whole for each page that it is on. */
const MAX_CHUNK_LENGTH = 3000;
/** A line break takes the space of this many characters, and so does a message's signature. */
const LINE_LENGTH = 40;

/** Splits `messages` into runs that each make an article of bounded size. It returns at least one. */
export function chunkMessages<Message extends { text: string }>(
  messages: readonly Message[],
): Message[][] {
  let chunk: Message[] = [];
  const chunks = [chunk];
  let chunkLength = 0;
  for (const message of messages) {
    const length = message.text.length + LINE_LENGTH * message.text.split('\n').length;
    if (chunk.length > 0 && chunkLength + length > MAX_CHUNK_LENGTH) {
      chunk = [];
      chunks.push(chunk);
      chunkLength = 0;
    }
    chunk.push(message);
    chunkLength += length;
  }
  return chunks;
}
