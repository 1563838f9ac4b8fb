/** Most desktop browsers have no share sheet, so there the text is copied. */
export async function shareText(text: string): Promise<'handed-over' | 'copied'> {
  if (!navigator.share) {
    await navigator.clipboard.writeText(text);
    return 'copied';
  }
  await navigator.share({ text }).catch((error: Error) => {
    const wasDismissed = error.name === 'AbortError';
    if (!wasDismissed) throw error;
  });
  return 'handed-over';
}
