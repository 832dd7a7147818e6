/** The server refuses longer text, so a field stops accepting it here. */
export const MAX_NAME_LENGTH = 200;
export const MAX_FREE_TEXT_LENGTH = 20_000;
