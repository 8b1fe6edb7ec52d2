export const account = {
  title: 'الحساب',
  changePassword: 'تغيير كلمة المرور',
  currentPassword: 'كلمة المرور الحالية',
  otherPhones: 'سيتم تسجيل خروجك من هواتفك الأخرى.',
  passwordChanged: 'تم تغيير كلمة المرور',
  delete: 'حذف الحساب',
  deleteMessage: 'يُحذف حسابك ويُزال بريدك من الطلبات التي أرسلتها. لا يمكن التراجع عن ذلك.',
  deleteOwnerMessage:
    'يُحذف حسابك وموظفوك وعملاؤك والعناوين والصور، ويبقى سجل المدفوعات فقط. لا يمكن التراجع عن ذلك.',
  deleteForever: 'حذف نهائي',
  forfeitTitle: 'التنازل عن {{amount}} د.ك؟',
  forfeitMessage: 'ما زال في محفظتك رصيد، ولن تتمكن من استخدامه بعد حذف الحساب.',
  forfeit: 'تنازل واحذف الحساب',
  deleted: 'تم حذف حسابك',
};
