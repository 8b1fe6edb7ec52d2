import path from 'node:path';

export const PHOTO_PATH = path.join(__dirname, '../../../mobile/assets/icon.png');

export const CHAT_MESSAGE = 'سلوى ق٤ ش٢ ج٣ م١٥ نورة ٥٥٥٥٠١٤٢ كاش ١٢٫٥';

export const CUSTOMER_FILE = {
  name: 'customers.csv',
  mimeType: 'text/csv',
  buffer: Buffer.from(
    [
      'الاسم;الهاتف;العنوان;Birthday',
      'حصة العجمي;55550155;القرين ق1 ش8 م27;',
      'Dana Yousef;66550123;Mishref block 5 street 2;',
      'Fahad Salem;2555;Jabriya block 3 street 104;',
    ].join('\r\n'),
  ),
};

export const LONG_LABEL_ORDERS = {
  arabic: {
    customer_name: 'نورة العلي عبدالرحمن عبدالعزيز المطيري وإخوانها للتجارة العامة',
    area: 'sabah-al-ahmad-sea-city',
    block: '12',
    street: 'شارع عبدالله المبارك الصباح',
    avenue: '2',
    floor: '3',
    apartment: '7',
    notes: 'الباب الجانبي، اتصل قبل الوصول',
    cod_kwd: '1250.5',
    vehicle: 'any',
  },
  english: {
    customer_name: 'Abdulrahman Abdulaziz Mohammed Al-Mutairi and Brothers Trading',
    area: 'jleeb-al-shuyoukh',
    street: 'Salem Al-Mubarak Street',
    building: 'Olympia Tower B',
    floor: '14',
    apartment: '1402',
  },
};

export const FILE_WITHOUT_PHONES = {
  name: 'newsletter.csv',
  mimeType: 'text/csv',
  buffer: Buffer.from('Name,Email\nDana,dana@example.com'),
};
