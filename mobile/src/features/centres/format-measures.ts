export function formatKilometres(distanceM: number, locale: string): string {
  const options = { minimumFractionDigits: 1, maximumFractionDigits: 1 };
  return `${(distanceM / 1000).toLocaleString(locale, options)} km`;
}

/** Uses metres, rounded to 10, below 1 km. */
export function formatStepDistance(distanceM: number, locale: string): string {
  const roundedM = Math.max(10, Math.round(distanceM / 10) * 10);
  return roundedM < 1000 ? `${roundedM} m` : formatKilometres(distanceM, locale);
}

export function formatDuration(durationS: number): string {
  const totalMinutes = Math.max(1, Math.round(durationS / 60));
  const hours = Math.floor(totalMinutes / 60);
  const minutes = totalMinutes % 60;
  return [hours > 0 && `${hours} h`, minutes > 0 && `${minutes} min`].filter(Boolean).join(' ');
}
