import type { ReactNode } from 'react';
import { Circle, Path, Rect } from 'react-native-svg';

import type { Liquid, Silhouette } from '../../domain/artwork';
import { getStrawColor, INK, VESSEL } from './shapes';

type OutlinedStrokeProps = { path: string; color: string; width: number };

function OutlinedStroke({ path, color, width }: OutlinedStrokeProps): ReactNode {
  return (
    <>
      <Path d={path} stroke={INK} strokeWidth={width + 3.8} />
      <Path d={path} stroke={color} strokeWidth={width} />
    </>
  );
}

type BackProps = { silhouette: Silhouette; liquid: Liquid; isSteaming: boolean };

/** What is drawn behind the vessel: a straw, a handle, steam or a lemon slice. */
export function VesselBack({ silhouette, liquid, isSteaming }: BackProps): ReactNode {
  switch (silhouette) {
    case 'cup':
      return <OutlinedStroke path="M35 16l4-12" color={getStrawColor(liquid)} width={3.6} />;
    case 'mug':
      return (
        <>
          <OutlinedStroke path="M46 30h3.5a7.5 7.5 0 0 1 0 15H45" color={VESSEL} width={3} />
          {isSteaming && (
            <Path
              d="M22 8c-3.5 4 3 6.5 0 11M34 8c-3.5 4 3 6.5 0 11"
              stroke="#B79578"
              strokeWidth={2.4}
            />
          )}
        </>
      );
    case 'glass':
      return (
        <>
          <Circle cx={45} cy={18} r={9} fill="#FBD65B" stroke={INK} strokeWidth={2} />
          <Circle cx={45} cy={18} r={5} fill="#FFF0AE" />
          <OutlinedStroke path="M28 18L25 7l-7-2" color="#8FC08A" width={2.4} />
        </>
      );
  }
}

const RIMS = {
  cup: { x: 13, y: 14.5, width: 38, height: 5.5, rx: 2.75 },
  mug: { x: 8, y: 55.5, width: 41, height: 4.5, rx: 2.25 },
  glass: null,
};

/** What is drawn over the vessel: a lid or a saucer. */
export function VesselFront({ silhouette }: { silhouette: Silhouette }): ReactNode {
  const rim = RIMS[silhouette];
  return rim && <Rect {...rim} fill={VESSEL} stroke={INK} strokeWidth={2} />;
}
