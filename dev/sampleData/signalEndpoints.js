import { CORN_ENDPOINTS } from './signals/cornEndpoints';
import { DATAMART_ENDPOINTS } from './signals/datamartEndpoints';
import { LRP_ENDPOINTS } from './signals/lrpEndpoints';
import { SHARE_ENDPOINTS } from './signals/shareEndpoints';

export const SIGNAL_ENDPOINTS = [
  ...SHARE_ENDPOINTS,
  ...LRP_ENDPOINTS,
  ...CORN_ENDPOINTS,
  ...DATAMART_ENDPOINTS,
];
