import type {BannerView} from '../platform/bannerView';

export type VideoResult = 'completed' | 'failed';

/** Shows the app's own short clip, and resolves to whether it ran to its end. */
export type HouseClip = () => Promise<boolean>;

/** The one seam for an ad vendor: return its version from `createServices`. */
export interface Ads {
  /** A vendor may use `houseClip` when it has no video to show. */
  showRewarded(houseClip: HouseClip): Promise<VideoResult>;
  /** Takes the place of the house banner. */
  Banner?: BannerView;
}

/** House ads, which need no network. */
export const createLocalAds = (): Ads => ({
  showRewarded: async houseClip =>
    (await houseClip()) ? 'completed' : 'failed',
});
