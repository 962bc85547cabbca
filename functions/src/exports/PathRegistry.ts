/** In UTF-16 units. It keeps a name within 255 bytes, and an extracted path within Windows' 260 characters. */
const MAX_NAME_LENGTH = 64;
const INVISIBLE_CHARACTERS = /\p{Default_Ignorable_Code_Point}/gu;
const UNSAFE_CHARACTERS = /[^\p{L}\p{M}\p{N}'’,.&()+!–-]+/gu;
/** Windows reserves these names, with any extension. */
const DEVICE_NAME = /^(con|prn|aux|nul|(com|lpt)[0-9¹²³])(?= ?(\.|$))/i;
const FALLBACK_NAME = 'Inkfold';

/** Cuts after the last whole word, unless that leaves less than half of the allowed length. */
function shortenName(name: string): string {
  if (name.length <= MAX_NAME_LENGTH) return name;
  const spaceIndex = name.lastIndexOf(' ', MAX_NAME_LENGTH);
  return name.slice(0, spaceIndex > MAX_NAME_LENGTH / 2 ? spaceIndex : MAX_NAME_LENGTH);
}

/** Returns `text` as one path segment that is valid on Windows, macOS and Linux. */
function getSafeName(text: string): string {
  const name = text
    .replace(INVISIBLE_CHARACTERS, '')
    .normalize('NFC')
    .replace(UNSAFE_CHARACTERS, ' ')
    .replace(/^[. ]+/, '');
  const shortName = shortenName(name).replace(/[. \p{Cs}]+$/u, '');
  return shortName.replace(DEVICE_NAME, '$&_') || FALLBACK_NAME;
}

/** Assigns the paths of one ZIP. They stay distinct on file systems that ignore case. */
export class PathRegistry {
  private readonly foldedPaths = new Set<string>();

  /**
   * Returns `directory/name.extension`, with a number after the name if that path is taken. With
   * `isNumbered` the first path has a number too, so that a sequence sorts in its order.
   */
  addPath(directory: string, name: string, extension = '', { isNumbered = false } = {}): string {
    const safeName = getSafeName(name);
    for (let number = 1; ; number++) {
      const suffix = isNumbered || number > 1 ? ` (${number})` : '';
      const path = `${directory}/${safeName}${suffix}${extension}`;
      const foldedPath = path.toLowerCase().toUpperCase().normalize('NFD');
      if (this.foldedPaths.has(foldedPath)) continue;
      this.foldedPaths.add(foldedPath);
      return path;
    }
  }
}
