/** A pictograph, flag or skin tone. ©, ® and ™ count only where they ask to be drawn as emoji. */
const PICTURE =
  /(?![©®™](?!\ufe0f))[\p{Extended_Pictographic}\p{Regional_Indicator}\p{Emoji_Modifier}]/gu;
/** Joiners, presentation selectors, keycaps and tags, which turn plain characters into emoji. */
const GLUE = /\u200d|\ufe0f|\u20e3|[\u{e0020}-\u{e007f}]/gu;

/** Emoji keep their own colours whatever the text's is, so in safelight each becomes a dot. */
export function withoutEmoji(text: string): string {
  return text.replace(PICTURE, '\0').replace(GLUE, '').replace(/\0+/g, '•');
}
