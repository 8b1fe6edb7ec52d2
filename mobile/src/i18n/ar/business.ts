export const business = {
  title: 'النشاط التجاري',
  setupTitle: 'عرّفنا بنشاطك',
  setupSubtitle: 'سيظهر هذا الاسم للسائقين ولعملائك.',
  finishSetup: 'متابعة',
  name: 'اسم النشاط',
  phone: 'هاتف النشاط',
  type: 'نوع النشاط',
  types: {
    store: 'متجر',
    restaurant: 'مطعم',
    pharmacy: 'صيدلية',
    retail: 'تجزئة',
    other: 'أخرى',
  },
  roles: {
    owner: 'المالك',
    staff: 'موظف',
  },
  edit: 'بيانات النشاط',
  editSummary: 'الاسم والهاتف والنوع',
  saved: 'تم حفظ بيانات النشاط',
};
