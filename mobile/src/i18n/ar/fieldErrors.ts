import type { FieldErrorCode } from '@/api/generated';

export const fieldErrors = {
  required: 'مطلوب',
  invalid: 'راجع هذه القيمة',
  unknown_field: 'حدّث التطبيق لإرسال هذه الخانة',
  too_long: 'النص أطول من المسموح',
  invalid_character: 'يحتوي على رمز مخفي. اكتبه من جديد',
  invalid_email: 'أدخل بريداً مثل name@example.com',
  email_taken: 'هذا البريد مسجّل من قبل',
  password_too_short: 'استخدم 8 خانات أو أكثر',
  wrong_email_or_password: 'البريد أو كلمة المرور غير صحيحة',
  invalid_mobile: 'أدخل 8 أرقام تبدأ بـ 5 أو 6 أو 9',
  invalid_business_phone: 'أدخل رقماً كويتياً: نقال أو أرضي أو يبدأ بـ 18',
  phone_taken: 'هذا الرقم محفوظ لعميل آخر',
  invalid_block: 'من رقم إلى 3 أرقام',
  unknown_area: 'اختر المنطقة من القائمة',
  invalid_amount: 'أدخل مبلغاً مثل 12.500، بثلاث خانات عشرية كحد أقصى',
  ambiguous_amount: 'استخدم النقطة للفلوس مثل 12.500، بدون فاصلة',
  cod_too_large: 'الحد الأقصى للتحصيل 10,000 د.ك',
  top_up_out_of_range: 'أدخل مبلغاً بين 5 و1,000 د.ك',
  large_needs_car: 'الشحنات الكبيرة تحتاج سيارة أو أي مركبة',
} satisfies Record<FieldErrorCode, string>;
