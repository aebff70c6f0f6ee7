/** `ids` in the order that the host gave them; anyone who joined since comes last. */
export function keepOrder(order: readonly string[], ids: readonly string[]): string[] {
  return [...order.filter((id) => ids.includes(id)), ...ids.filter((id) => !order.includes(id))];
}
