import { account } from './account';
import { addresses } from './addresses';
import { alerts } from './alerts';
import { auth } from './auth';
import { business } from './business';
import { common } from './common';
import { customerImport } from './customerImport';
import { customers } from './customers';
import { errors } from './errors';
import { fieldErrors } from './fieldErrors';
import { integrations } from './integrations';
import { map } from './map';
import { newOrder } from './newOrder';
import { orderDetail } from './orderDetail';
import { orders } from './orders';
import { photos } from './photos';
import { pickups } from './pickups';
import { printing } from './printing';
import { reports } from './reports';
import { settings } from './settings';
import { team } from './team';
import { time } from './time';
import { wallet } from './wallet';

export const ar = {
  account,
  addresses,
  alerts,
  auth,
  business,
  common,
  customerImport,
  customers,
  errors,
  fieldErrors,
  integrations,
  map,
  newOrder,
  orderDetail,
  orders,
  photos,
  pickups,
  printing,
  reports,
  settings,
  team,
  time,
  wallet,
};
