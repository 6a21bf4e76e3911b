import type { Recipe } from '../schema/recipe';
import { agitate } from './sequences';

type Times = Partial<Pick<Recipe, 'table' | 'speeds' | 'reusePercent'>>;

/** The makers' times away from the standard temperature, box speed and fresh developer, by recipe. */
// prettier-ignore
export const makersTimes: Readonly<Record<string, Times>> = {
  'hp5-id11': {
    speeds: [[400, 450], [800, 630], [1600, 840]],
    reusePercent: 10,
  },
  'hp5-ddx': {
    table: { maker: 'Ilford', times: [[20, 540], [24, 420]] },
    speeds: [[400, 540], [800, 600], [1600, 780], [3200, 1200]],
    reusePercent: 10,
  },
  'fp4-id11': {
    speeds: [[50, 480], [125, 660], [200, 900]],
  },
  'panf-id11': {
    speeds: [[25, 360], [50, 510]],
  },
  'delta100-ddx': {
    table: { maker: 'Ilford', times: [[20, 630], [24, 450]] },
    speeds: [[50, 480], [100, 630], [200, 750]],
    reusePercent: 10,
  },
  'delta400-ddx': {
    speeds: [[200, 360], [400, 480], [500, 570], [800, 630], [1600, 810], [3200, 1080]],
    reusePercent: 10,
  },
  'delta3200-ddx': {
    table: { maker: 'Ilford', times: [[20, 570], [24, 420]] },
    speeds: [[400, 360], [800, 420], [1600, 480], [3200, 570], [6400, 750], [12500, 1020]],
    reusePercent: 10,
  },
  'kentmere400-ilfosol3': {
    speeds: [[400, 390], [800, 900]],
  },
  'trix-d76': {
    speeds: [[400, 405], [800, 405], [1600, 570], [3200, 660]],
  },
  'tmax100-hc110': {
    table: {
      maker: 'Kodak',
      times: [[18, 390], [20, 360], [21, 330], [22, 300], [24, 240]],
    },
    speeds: [[100, 360], [200, 360], [400, 690]],
  },
  'tmax400-xtol': {
    speeds: [[400, 555], [800, 555], [1600, 735]],
  },
  'foma100-r09': {
    table: {
      maker: 'Foma',
      times: [[16, 783], [18, 648], [19, 594], [20, 540], [21, 486], [22, 459], [23, 432], [24, 405], [26, 324]],
    },
  },
  'foma400-r09': {
    table: {
      maker: 'Foma',
      times: [[16, 1044], [18, 864], [19, 792], [20, 720], [21, 648], [22, 612], [23, 576], [24, 540], [26, 432]],
    },
  },
  'c41-cs41': {
    table: {
      maker: 'CineStill',
      times: [[22, 3000], [24, 2100], [27, 1260], [29.5, 780], [32, 510], [35, 345], [39, 210]],
      trustedC: { min: 22, max: 40 },
      agitation: {
        stepIds: ['c41-cs41-1', 'c41-cs41-2'],
        rows: [[22, agitate(60, 120, 10)], [29.5, agitate(30, 60, 10)], [35, agitate(10, 30, 10)]],
      },
    },
    reusePercent: 2,
  },
};
