export const map = {
  courier: 'خريطة بموقع السائق',
  courierWithoutMap: 'موقع السائق. لم يتم تحميل الخريطة.',
  positionAge: 'آخر تحديث للموقع {{age}}',
  pin: 'الموقع على الخريطة',
  pinHint: 'اختياري، ويسهّل وصول السائق',
  removePin: 'إزالة الموقع',
  pickerHint: 'حرّك الخريطة حتى يكون الدبوس على الباب',
  pickerWithoutMap: 'لم يتم تحميل الخريطة. العنوان يكفي بدونها.',
  useSpot: 'اعتماد هذا الموقع',
  backToAddress: 'العودة إلى العنوان',
};
