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

/** Removes case, combining accents and apostrophes, whose shape depends on the keyboard. */
export function normalizeSearchText(text: string): string {
  return text
    .normalize('NFD')
    .replace(/[\u0300-\u036f'’]/g, '')
    .toLowerCase();
}
