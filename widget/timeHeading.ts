const PAUSE_MS = 600_000;

/** The time to show above a message that follows a pause, with the day unless it is today. */
export function timeHeading(
  sentAt: string,
  previousSentAt: string | undefined,
  locale: string,
  now = new Date(),
): string {
  const sent = new Date(sentAt);
  if (previousSentAt && Date.parse(sentAt) - Date.parse(previousSentAt) < PAUSE_MS) return '';
  const dateStyle = sent.toDateString() === now.toDateString() ? undefined : 'medium';
  return sent.toLocaleString(locale, { dateStyle, timeStyle: 'short' });
}
