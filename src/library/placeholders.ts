export const PLACEHOLDERS = ['customer', 'agent'] as const;

/** `customer` is null while the customer has only a generated name. */
export interface Names {
  customer: string | null;
  agent: string;
}

/** Takes the name out together with the space or comma that only served it. */
function withoutCustomer(text: string): string {
  return text
    .replace(
      /(^|[.!?] |[。！？])\{customer\}[,，、:：!！ ]*(.?)/gim,
      (_, before: string, next: string) => before + next.toUpperCase(),
    )
    .replace(/[,，]? *\{customer\}(?=[,.!?:;，。！？：；～]|$)/gim, '')
    .replace(/\{customer\} ?/gi, '');
}

export function fillPlaceholders(text: string, { customer, agent }: Names): string {
  return (customer === null ? withoutCustomer(text) : text).replace(
    /\{(customer)\}|\{agent\}/gi,
    (_, isCustomer?: string) => (isCustomer ? (customer ?? '') : agent),
  );
}
