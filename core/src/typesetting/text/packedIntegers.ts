// The generated tables store non-negative integers in ASCII strings, which take a fraction of an
// array literal's space in the bundle. An integer is any number of leading digits, most significant
// first, and one final digit. The two kinds use different characters, so no separator is needed.
const FIRST_DIGIT_CODE = 35;
const FINAL_BASE = 64;
const LEADING_BASE = 28;

export function packIntegers(values: readonly number[]): string {
  return values.map(packInteger).join('');
}

function packInteger(value: number): string {
  if (!Number.isInteger(value) || value < 0)
    throw new RangeError(`value must be a non-negative integer, got ${value}`);
  const digits = [value % FINAL_BASE];
  for (let rest = Math.floor(value / FINAL_BASE); rest > 0; rest = Math.floor(rest / LEADING_BASE))
    digits.unshift(FINAL_BASE + (rest % LEADING_BASE));
  return String.fromCharCode(...digits.map((digit) => FIRST_DIGIT_CODE + digit));
}

/** Reads the result of `packIntegers`, starting at the character index `offset`. */
export class PackedIntegerReader {
  constructor(
    private readonly packed: string,
    public offset = 0,
  ) {}

  hasNext(): boolean {
    return this.offset < this.packed.length;
  }

  readNext(): number {
    let leadingValue = 0;
    let digit = this.packed.charCodeAt(this.offset++) - FIRST_DIGIT_CODE;
    while (digit >= FINAL_BASE) {
      leadingValue = leadingValue * LEADING_BASE + digit - FINAL_BASE;
      digit = this.packed.charCodeAt(this.offset++) - FIRST_DIGIT_CODE;
    }
    return leadingValue * FINAL_BASE + digit;
  }
}
