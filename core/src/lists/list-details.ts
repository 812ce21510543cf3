import { TEXT_LIMITS } from '../limits.ts';
import type { List } from '../sync/records.ts';
import { isWithinLength, sanitizeText } from '../text.ts';

export type ListDetails = Pick<List, 'name' | 'description'>;

interface ParsedListDetails {
  details: ListDetails;
  errors: { name?: 'empty' | 'too_long'; description?: 'too_long' };
}

export function parseListDetails(input: ListDetails): ParsedListDetails {
  const name = sanitizeText(input.name).replace(/\s+/g, ' ');
  const description = sanitizeText(input.description);
  const errors: ParsedListDetails['errors'] = {};
  if (name === '') errors.name = 'empty';
  if (!isWithinLength(name, TEXT_LIMITS.listName)) errors.name = 'too_long';
  if (!isWithinLength(description, TEXT_LIMITS.listDescription)) errors.description = 'too_long';
  return { details: { name, description }, errors };
}

/** Only changed fields get a stamp, so that another device's edit of the other field survives. */
export function pickChangedDetails(before: ListDetails, after: ListDetails): Partial<ListDetails> {
  return {
    ...(after.name !== before.name && { name: after.name }),
    ...(after.description !== before.description && { description: after.description }),
  };
}
