export function getInitials(name: string): string {
  // Array.from splits by code point, so a surrogate pair stays whole.
  const letters = name
    .trim()
    .split(/\s+/)
    .map(word => Array.from(word)[0]);
  return [letters[0], ...letters.slice(1).slice(-1)].join('').toUpperCase();
}
