import { pollInputSchema } from '../contracts/weekly';

const optionSchema = pollInputSchema.shape.options.element;

function getComparisonKey(option: string): string | undefined {
  return optionSchema.safeParse(option).data?.toLowerCase();
}

/** Returns why `pollInputSchema` would reject the option at `index`, or null. */
export function getOptionValidationError(
  options: string[],
  index: number,
): 'empty' | 'tooLong' | 'duplicate' | null {
  const result = optionSchema.safeParse(options[index]);
  if (!result.success) return result.error.issues[0]?.code === 'too_big' ? 'tooLong' : 'empty';
  const earlierKeys = options.slice(0, index).map(getComparisonKey);
  return earlierKeys.includes(getComparisonKey(result.data)) ? 'duplicate' : null;
}
