/** Opens the browser's share sheet. Most desktop browsers have none, so there the text is copied. */
export async function shareText(text) {
  if (!navigator.share) {
    await navigator.clipboard.writeText(text);
    return 'copied';
  }
  try {
    await navigator.share({ text });
  } catch (error) {
    const closedByRider = error.name === 'AbortError';
    if (!closedByRider) throw error;
  }
  return 'offered';
}
