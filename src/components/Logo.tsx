import type { ReactNode } from 'react';
import Svg, { Path, Rect } from 'react-native-svg';

import { LOGO } from '@/theme/logo';
import { colors } from '@/theme/tokens';

interface LogoProps {
  size: number;
}

export const Logo = ({ size }: LogoProps): ReactNode => (
  <Svg aria-hidden width={size} height={size} viewBox={`0 0 ${LOGO.size} ${LOGO.size}`}>
    <Rect width={LOGO.size} height={LOGO.size} rx={LOGO.cornerRadius} fill={colors.primary} />
    <Path
      d={LOGO.gridPath}
      stroke={LOGO.gridColor}
      strokeOpacity={LOGO.gridOpacity}
      strokeWidth={LOGO.gridWidth}
      strokeLinecap="round"
    />
    <Path d={LOGO.cellPath} fill={colors.text} fillRule="evenodd" />
  </Svg>
);
