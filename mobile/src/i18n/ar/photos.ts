export const photos = {
  kinds: {
    package_photo: 'صورة الشحنة',
    label: 'الملصق المطبوع',
    proof_photo: 'إثبات التسليم',
  },
  add: 'إضافة صورة للشحنة',
  change: 'تغيير صورة الشحنة',
  take: 'التقاط صورة',
  choose: 'اختيار من الصور',
  remove: 'إزالة الصورة',
  uploading: 'جارٍ رفع الصورة…',
  uploadFailed: 'لم يتم رفع الصورة',
  orderUnaffected: 'تم إرسال طلبك',
  cameraDenied: 'اسمح باستخدام الكاميرا',
  cameraDeniedMessage: 'فعّل الكاميرا لطارش من إعدادات الهاتف.',
};
