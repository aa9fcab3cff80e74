import type { Country } from '@/api';

const CODES_BY_ALIAS: Record<string, string> = { uk: 'GB', usa: 'US', uae: 'AE', turkey: 'TR' };

function normalizeText(text: string): string {
  return text
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase()
    .trim();
}

/**
 * Returns the countries that match `searchText`, ignoring case and accents. A match by code or
 * alias comes first, or `deviceCode` while there is no text.
 */
export function searchCountries(
  countries: readonly Country[],
  searchText: string,
  deviceCode: string | null,
): Country[] {
  const term = normalizeText(searchText);
  const firstCode = term ? (CODES_BY_ALIAS[term] ?? term.toUpperCase()) : deviceCode;
  return [
    ...countries.filter(({ code }) => code === firstCode),
    ...countries.filter(
      ({ code, name }) => code !== firstCode && normalizeText(name).includes(term),
    ),
  ];
}
