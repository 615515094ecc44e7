export interface LengthLimit {
  minLength: number;
  maxLength: number;
}

/** Counts as the server does: Unicode code points, after trimming. */
export function countCharacters(text: string): number {
  return Array.from(text.trim()).length;
}

export function isWithinLimit(
  text: string,
  {minLength, maxLength}: LengthLimit,
): boolean {
  const characterCount = countCharacters(text);
  return characterCount >= minLength && characterCount <= maxLength;
}

export function getFirstName(displayName: string): string {
  return displayName.split(/\s+/)[0];
}
