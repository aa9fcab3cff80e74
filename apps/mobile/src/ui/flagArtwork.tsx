import type { ReactElement } from 'react';
import { Circle, G, Path, Rect } from 'react-native-svg';

import type { CurrencyCode } from '@/i18n';

const WHITE = '#FFFFFF';
const RED = '#D8232F';
const NAVY = '#16398F';
const GREEN = '#169B4B';
const YELLOW = '#FFD43B';

type Point = [x: number, y: number];

function createStarsPath(centers: Point[], outerRadius: number): string {
  const getVertex = ([x, y]: Point, index: number) => {
    const angle = (index * Math.PI) / 5;
    const distance = index % 2 === 0 ? outerRadius : outerRadius * 0.42;
    return `${x + distance * Math.sin(angle)} ${y - distance * Math.cos(angle)}`;
  };
  return centers
    .map((center) => `M${Array.from({ length: 10 }, (_, i) => getVertex(center, i)).join('L')}Z`)
    .join('');
}

const americanStars = [5, 11.5, 18].flatMap((y) => [5, 11.5, 18].map((x): Point => [x, y]));
const europeanStars = Array.from({ length: 12 }, (_, index): Point => {
  const angle = (index * Math.PI) / 6;
  return [20 + 11.5 * Math.sin(angle), 20 - 11.5 * Math.cos(angle)];
});
const southernCross: Point[] = [
  [29, 11],
  [34.5, 18],
  [24.5, 22],
  [29, 30],
];

const unionJack = (
  <>
    <Rect width={40} height={40} fill={NAVY} />
    <Path d="M0 0L40 40M40 0L0 40" stroke={WHITE} strokeWidth={6.5} />
    <Path d="M0 0L40 40M40 0L0 40" stroke={RED} strokeWidth={2.4} />
    <Path d="M20 0V40M0 20H40" stroke={WHITE} strokeWidth={10.5} />
    <Path d="M20 0V40M0 20H40" stroke={RED} strokeWidth={6} />
  </>
);

/** Flags simplified for a 40 by 40 view box that is clipped to a circle. */
export const flagArtwork: Record<CurrencyCode, ReactElement> = {
  USD: (
    <>
      <Rect width={40} height={40} fill={WHITE} />
      <Path d="M0 2.2H40M0 11.1H40M0 20H40M0 28.9H40M0 37.8H40" stroke={RED} strokeWidth={4.44} />
      <Rect width={22.2} height={22.2} fill={NAVY} />
      <Path d={createStarsPath(americanStars, 2.1)} fill={WHITE} />
    </>
  ),
  EUR: (
    <>
      <Rect width={40} height={40} fill={NAVY} />
      <Path d={createStarsPath(europeanStars, 2.3)} fill={YELLOW} />
    </>
  ),
  GBP: unionJack,
  BRL: (
    <>
      <Rect width={40} height={40} fill={GREEN} />
      <Path d="M20 8L36.5 20L20 32L3.5 20Z" fill={YELLOW} />
      <Circle cx={20} cy={20} r={7} fill={NAVY} />
      <Path d="M13.3 18.2Q21 16.8 26.7 22" stroke={WHITE} strokeWidth={1.6} fill="none" />
    </>
  ),
  MXN: (
    <>
      <Rect width={40} height={40} fill={WHITE} />
      <Rect width={12} height={40} fill="#0B7249" />
      <Rect x={28} width={12} height={40} fill={RED} />
      <Path d="M14.8 20A5.2 5.2 0 0 0 25.2 20" stroke={GREEN} strokeWidth={1.6} fill="none" />
      <Path d="M17 16L19.4 15L20.4 17L23.6 15.4L23 20.4L20 23L17.6 20.4L18.2 17Z" fill="#96592B" />
    </>
  ),
  CAD: (
    <>
      <Rect width={40} height={40} fill={RED} />
      <Rect x={9.5} width={21} height={40} fill={WHITE} />
      <Path
        d="M20 10.5L21.9 14.2L23.8 13.3L23 19L25.4 16.6L26 18.1L28.4 17.8L27.4 21L28.4 21.7L24 25L24.4 26.6L20.6 26.1V30H19.4V26.1L15.6 26.6L16 25L11.6 21.7L12.6 21L11.6 17.8L14 18.1L14.6 16.6L17 19L16.2 13.3L18.1 14.2Z"
        fill={RED}
      />
    </>
  ),
  AUD: (
    <>
      <G transform="translate(2 2) scale(0.46)">{unionJack}</G>
      <Path d="M20.4 0H40V40H0V20.4H20.4Z" fill={NAVY} />
      <Path d={createStarsPath(southernCross, 2.3)} fill={WHITE} />
      <Path d={createStarsPath([[12.5, 29]], 4.2)} fill={WHITE} />
    </>
  ),
  CHF: (
    <>
      <Rect width={40} height={40} fill={RED} />
      <Path d="M20 9.5V30.5M9.5 20H30.5" stroke={WHITE} strokeWidth={6.6} />
    </>
  ),
  JPY: (
    <>
      <Rect width={40} height={40} fill={WHITE} />
      <Circle cx={20} cy={20} r={9} fill={RED} />
    </>
  ),
};
