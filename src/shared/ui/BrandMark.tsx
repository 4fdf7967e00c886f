import type {ReactElement} from 'react';
import Svg, {Path, Rect} from 'react-native-svg';
import {useColors} from './theme';

const FENCE_PATH =
  'M11 16l3.5-5 3.5 5v21h-7zM20.5 13l3.5-5 3.5 5v24h-7zM30 16l3.5-5 3.5 5v21h-7zM7 20h34v3H7zM7 29h34v3H7z';

export function BrandMark({size}: {size: number}): ReactElement {
  const colors = useColors();
  return (
    <Svg width={size} height={size} viewBox="-4 -5 56 56" aria-hidden>
      <Rect x={-4} y={-5} width={56} height={56} rx={15} fill={colors.brand} />
      <Path d={FENCE_PATH} fill={colors.onFilled} />
    </Svg>
  );
}
