export function PurchasesScreen(): null {
  return null;
}
