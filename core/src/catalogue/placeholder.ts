const PLACEHOLDER_COLORS = ['#5B2A3C', '#23465E', '#2F5142', '#5E4220', '#403466', '#63301F'];

/** The colour and the initial of the tile that stands for a missing cover. */
export function getPlaceholderStyle(title: string): { color: string; letter: string } {
  const characters = [...title];
  const checksum = characters.reduce((sum, character) => sum + (character.codePointAt(0) ?? 0), 0);
  return {
    color: PLACEHOLDER_COLORS[checksum % PLACEHOLDER_COLORS.length] as string,
    letter: characters[0]?.toUpperCase() ?? '',
  };
}
