const MAX_LENGTH = 40;

/** Shortens a pasted value, which can be of any length, to one line for a message. */
export function truncateText(text: string): string {
  const characters = Array.from(text.slice(0, MAX_LENGTH * 3).replace(/\s+/g, ' '));
  return characters.length > MAX_LENGTH
    ? `${characters.slice(0, MAX_LENGTH).join('')}…`
    : characters.join('');
}
