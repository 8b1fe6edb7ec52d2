import { addresses } from './addresses';
import { auth } from './auth';
import { business } from './business';
import { common } from './common';
import { customers } from './customers';
import { errors } from './errors';
import { fieldErrors } from './fieldErrors';
import { newOrder } from './newOrder';
import { orderDetail } from './orderDetail';
import { orders } from './orders';
import { pickups } from './pickups';
import { settings } from './settings';
import { time } from './time';
import { wallet } from './wallet';

export const ar = {
  addresses,
  auth,
  business,
  common,
  customers,
  errors,
  fieldErrors,
  newOrder,
  orderDetail,
  orders,
  pickups,
  settings,
  time,
  wallet,
};
