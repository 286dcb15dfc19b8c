import { CentreScreen } from './detail/centre-screen';
import { CentresScreen } from './list/centres-screen';
import { originChoiceStore } from './origin/origin-store';
import { pointCacheStore } from './points/point-cache';

export const finderComponents = { CentresScreen, CentreScreen };
export const finderStores = [originChoiceStore, pointCacheStore];
