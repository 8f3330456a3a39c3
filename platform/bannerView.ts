import type {ComponentType} from 'react';

/** An ad vendor's banner. */
export type BannerView = ComponentType;
