function folded(name: string): string {
  return name
    .normalize('NFKD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase();
}

/** Rows whose customer's name holds every word typed, whatever the case, width or accents. */
export function matchingName<Row extends { customerName: string }>(
  rows: Row[],
  query: string,
): Row[] {
  const words = folded(query).split(/\s+/).filter(Boolean);
  if (words.length === 0) return rows;
  return rows.filter(({ customerName }) => {
    const name = folded(customerName);
    return words.every((word) => name.includes(word));
  });
}
