import type { Language, OrderDetail } from '@/api/generated';
import { formatAddressLine } from '@/features/addresses/formatAddress';
import { findArea } from '@/features/addresses/kuwaitAreas';
import { formatOrderNumber } from '@/features/orders/orderStatus';
import { containsArabic, getLanguage, i18n } from '@/i18n/i18n';
import { useSignInState } from '@/store/signInState';
import { formatNumericTimestamp } from '@/utils/kuwaitTime';
import { convertToFils, formatKwd } from '@/utils/money';
import { formatPhoneNumber } from '@/utils/phoneNumbers';

/** The finished texts of a label. Drivers read either language, so its fixed words are in both. */
export type LabelContent = {
  orderId: string;
  businessName: string;
  number: string;
  vehicle: string;
  createdAt: string;
  /** The language of the recipient's block, which decides its alignment. */
  language: Language;
  customerName: string;
  phone: string;
  area: string;
  addressLines: string[];
  cod: string;
};

type LabeledOrder = Pick<
  OrderDetail,
  | 'id'
  | 'number'
  | 'vehicle'
  | 'created_at'
  | 'customer_name'
  | 'customer_phone'
  | 'cod_kwd'
  | 'area'
  | 'block'
  | 'street'
  | 'avenue'
  | 'building'
  | 'floor'
  | 'apartment'
  | 'notes'
>;

// About as many characters as fit on one line of the label.
const MAX_AREA_LINE_LENGTH = 26;

function formatBilingualArea(areaId: string): string {
  const area = findArea(areaId);
  if (!area) return areaId;
  const line = `${area.name_en} · ${area.name_ar}`;
  return line.length <= MAX_AREA_LINE_LENGTH ? line : `${area.name_en}\n${area.name_ar}`;
}

export function buildLabelContent(order: LabeledOrder): LabelContent {
  const inEnglish = i18n.getFixedT('en');
  const inArabic = i18n.getFixedT('ar');
  const language = containsArabic(order.customer_name) ? 'ar' : getLanguage();
  const addressLines = [
    formatAddressLine(order, ['block', 'street', 'avenue'], language),
    formatAddressLine(order, ['building', 'floor', 'apartment'], language),
    order.notes ?? '',
  ];
  return {
    orderId: order.id,
    businessName: useSignInState.getState().account?.membership?.business.name ?? '',
    number: formatOrderNumber(order.number),
    vehicle: [inEnglish, inArabic].map((t) => t(`orders.vehicles.${order.vehicle}`)).join(' · '),
    createdAt: formatNumericTimestamp(order.created_at),
    language,
    customerName: order.customer_name,
    phone: formatPhoneNumber(order.customer_phone),
    area: formatBilingualArea(order.area),
    addressLines: addressLines.filter((line) => line !== ''),
    cod:
      convertToFils(order.cod_kwd) > 0
        ? `${formatKwd(order.cod_kwd)} ${inEnglish('common.currency')}`
        : inEnglish('printing.labelNoCod'),
  };
}

/** The label of the preview and the test print. */
export function buildSampleLabel(): LabelContent {
  return buildLabelContent({
    id: '00000000-0000-4000-8000-00000000abcd',
    number: 1048,
    vehicle: 'car',
    created_at: new Date().toISOString(),
    customer_name: i18n.t('printing.sampleName'),
    customer_phone: '+96550000000',
    cod_kwd: '12.500',
    area: 'salmiya',
    block: '10',
    street: '5',
    avenue: '2',
    building: '12',
    floor: '3',
    apartment: null,
    notes: null,
  });
}
