import type { Address } from '@homebell/domain';

/** A house's label is the start of its address, which needn't be read twice. */
export function restOfAddress({
  label,
  addressText,
}: Pick<Address, 'label' | 'addressText'>): string {
  const repeated = `${label}, `;
  return addressText.startsWith(repeated) ? addressText.slice(repeated.length) : addressText;
}
