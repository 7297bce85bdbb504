import type { ReactNode } from 'react';
import Svg, { G, Path } from 'react-native-svg';

import { LIQUID_COLORS, parseImageKey } from '../../domain/artwork';
import { findOption } from '../../domain/options';
import type { Entry, Ice, Serving } from '../../domain/types';
import {
  DEFAULT_IMAGES,
  ICE_CUBE_PATHS,
  INK,
  JELLY_PATH,
  PEARLS_PATH,
  VESSEL,
  VESSEL_SHAPES,
} from './shapes';
import { VesselBack, VesselFront } from './VesselParts';

/** An `Entry` fits this type. Without `imageKey`, the type's own artwork is drawn. */
export type DrawnDrink = Pick<Entry, 'type' | 'imageKey'> & Partial<Serving>;

type Props = { drink: DrawnDrink; size: number | '100%' };

const ICE_CUBE_COUNTS: Record<Ice, number> = { hot: 0, warm: 0, no_ice: 0, less: 1, normal: 2 };
const JELLY_COLOR = '#FFE9A8';

export function CupArtwork({ drink, size }: Props): ReactNode {
  const { type, imageKey, ice = 'hot', milkBase = 'none', addOnIds = [] } = drink;
  const { silhouette, liquid } = (imageKey && parseImageKey(imageKey)) ?? DEFAULT_IMAGES[type];
  const shape = VESSEL_SHAPES[silhouette];
  const toppings = addOnIds.map(id => findOption(id)?.shape);
  const hasPearls = toppings.includes('pearls');
  const hasFoam = toppings.includes('foam') || (silhouette === 'mug' && milkBase !== 'none');
  const icePath = ICE_CUBE_PATHS.slice(0, ICE_CUBE_COUNTS[ice]).join('');

  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 64 64">
      <G fill="none" strokeLinecap="round" strokeLinejoin="round">
        <VesselBack
          silhouette={silhouette}
          liquid={liquid}
          isSteaming={ice === 'hot' || ice === 'warm'}
        />
        <Path d={shape.body} fill={VESSEL} />
        <Path d={shape.liquid} fill={LIQUID_COLORS[liquid]} />
        {hasFoam && <Path d={shape.foam} fill="#FFF1D6" />}
        <G transform={shape.contentsTransform}>
          {icePath !== '' && (
            <Path d={icePath} fill="#FFFFFF" stroke="#FFFFFF" strokeWidth={3.8} opacity={0.55} />
          )}
          {toppings.includes('jelly') && (
            <Path
              d={JELLY_PATH}
              fill={JELLY_COLOR}
              stroke={JELLY_COLOR}
              strokeWidth={2}
              transform={hasPearls ? 'translate(0 -10)' : undefined}
            />
          )}
          {hasPearls && <Path d={PEARLS_PATH} fill="#3B2114" />}
        </G>
        <Path d={shape.body} stroke={INK} strokeWidth={2} />
        <VesselFront silhouette={silhouette} />
      </G>
    </Svg>
  );
}
