import type * as api from '@/api/generated';

const CREATED_AT = '2027-01-15T09:00:00Z';
const ADDRESS = {
  governorate: 'hawalli',
  area: 'salmiya',
  block: '10',
  street: '5',
  avenue: null,
  building: '12',
  floor: null,
  apartment: null,
  notes: null,
};

export const PICKUP: api.PickupLocationResponse = {
  ...ADDRESS,
  id: 'pickup-1',
  label: 'Main kitchen',
  contact_phone: '+96555550100',
  lat: null,
  lng: null,
  is_default: true,
};

export const CUSTOMER: api.CustomerResponse = {
  ...ADDRESS,
  id: 'customer-1',
  name: 'Noura Al-Ali',
  phone: '+96555550142',
  lat: null,
  lng: null,
};

export const FEE_QUOTES: api.FeeQuote[] = [
  { vehicle: 'bike', size: 'small', fee_kwd: '1.000', size_surcharge_kwd: '0.000' },
  { vehicle: 'car', size: 'small', fee_kwd: '1.500', size_surcharge_kwd: '0.000' },
  { vehicle: 'any', size: 'small', fee_kwd: '1.250', size_surcharge_kwd: '0.000' },
  { vehicle: 'any', size: 'large', fee_kwd: '1.750', size_surcharge_kwd: '0.500' },
];

export function buildAccount(role: api.MemberRole): api.AccountResponse {
  const business: api.BusinessResponse = {
    id: 'business-1',
    name: 'Saffron Bakery',
    phone: '+96555550100',
    type: 'restaurant',
    created_at: CREATED_AT,
  };
  return {
    email: `${role}@example.com`,
    membership: { member_id: 'member-1', role, business, latest_sequence: 0 },
  };
}

export function buildOrder(number: number, fields: Partial<api.OrderDetail>): api.OrderDetail {
  return {
    ...ADDRESS,
    id: `order-${number}`,
    number,
    external_reference: null,
    status: 'broadcast',
    status_changed_at: CREATED_AT,
    created_at: CREATED_AT,
    updated_at: CREATED_AT,
    expires_at: '2027-01-15T09:30:00Z',
    pickup_id: PICKUP.id,
    pickup: PICKUP,
    customer_id: null,
    customer_name: 'Fahad Salem',
    customer_phone: '+96555550177',
    drop_lat: null,
    drop_lng: null,
    package_desc: null,
    size: 'small',
    vehicle: 'any',
    fee_kwd: '1.250',
    cod_kwd: '0.000',
    cancel_reason: null,
    company_name: null,
    driver_name: null,
    driver_phone: null,
    source: 'app',
    created_by: 'member-1',
    created_by_name: 'owner@example.com',
    events: [{ sequence: 0, status: 'broadcast', at: CREATED_AT }],
    courier_position: null,
    attachments: [],
    tracking_url: 'https://api.example.com/track/token',
    ...fields,
  };
}
