/** Joins each number to the word after it, so that a line never breaks inside "7:50 AM" or "19 Jan". */
export const withNumbersUnbroken = (text: string): string => text.replace(/(\d) (?!–|·)/g, '$1\u00a0');
