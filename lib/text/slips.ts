/** Whether `text`, read from `at`, starts with `typed` but for one letter that is wrong, missing, extra or swapped. */
export function startsWithinOneSlip(text: string, at: number, typed: string): boolean {
  let i = 0;
  while (i < typed.length && typed[i] === text[at + i]) i += 1;
  const here = at + i;
  const rest = typed.slice(i + 1);
  const isSwapped = typed[i] === text[here + 1] && typed[i + 1] === text[here];
  return (
    text.startsWith(rest, here + 1) ||
    text.startsWith(rest, here) ||
    text.startsWith(typed.slice(i), here + 1) ||
    (isSwapped && text.startsWith(rest.slice(1), here + 2))
  );
}
