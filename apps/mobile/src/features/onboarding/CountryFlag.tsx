import { Text } from '@/ui';

const REGIONAL_INDICATOR_OFFSET = 0x1f1e6 - 'A'.charCodeAt(0);

/** The flag emoji of an ISO country code. */
export function CountryFlag({ code }: { code: string }) {
  const codePoints = [...code].map((letter) => letter.charCodeAt(0) + REGIONAL_INDICATOR_OFFSET);
  return (
    <Text variant="title2" aria-hidden>
      {String.fromCodePoint(...codePoints)}
    </Text>
  );
}
