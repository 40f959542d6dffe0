/** Moves the keyboard's focus to the word before (0) or after (1). Phones cannot focus part of a text. */
export const focusWord: ((direction: number) => void) | undefined = undefined;
