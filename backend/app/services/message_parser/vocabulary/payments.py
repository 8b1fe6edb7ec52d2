"""Currencies, labels of amounts, and the phrases that rule out cash."""

from app.services.message_parser.tokens import Kind, Term

BALANCE_RANK = 0
CASH_RANK = 1
TOTAL_RANK = 2
# The result of an addition: "4 kd + 1 kd = 5 kd".
SUM_RANK = 3
PRICE_RANK = 4
# An amount with this rank is never the cash to collect.
EXCLUDED_RANK = 5

# The value of a currency, fraction or fixed amount is in dinars.
PAYMENT_TERMS = {
    Term(Kind.CURRENCY, "1"): """
        دك, د ك, دينار, دنانير, دينار كويتي, kd, k d, kwd, kds, dinar, dinars, dnanir, dananeer""",
    Term(Kind.CURRENCY, "0.001"): "فلس, fils",
    Term(Kind.FRACTION, "0.5"): "ونص, و نص, ونصف, و نصف, and a half, and half, w nus, w nos",
    Term(Kind.FRACTION, "0.25"): "وربع, و ربع",
    Term(Kind.FRACTION, "-0.25"): "إلا ربع",
    Term(Kind.FIXED_AMOUNT, "2"): "دينارين, ديناران",
    Term(Kind.FIXED_AMOUNT, "0.5"): "نص دينار, نصف دينار",
    Term(Kind.FIXED_AMOUNT, "0.25"): "ربع دينار",
    Term(Kind.AMOUNT_LABEL, rank=BALANCE_RANK): "باقي, متبقي, remaining, balance, rest",
    Term(Kind.AMOUNT_LABEL, rank=CASH_RANK): """
        كاش, نقدا, نقدي, تحصيل, عند الاستلام, عند التوصيل, عند التسليم, غير مدفوع, مو مدفوع,
        لم يتم الدفع, ما دفعت, ما دفع, خذ منها, خذ منه, خذوا منها, خذوا منه,
        cash, kash, cod, c o d, cash on delivery, on delivery,
        collect, to collect, not paid, unpaid""",
    Term(Kind.AMOUNT_LABEL, rank=TOTAL_RANK): """
        مبلغ, مطلوب, مجموع, إجمالي, حساب, توتال, عليه, عليها, total, amount, amt, bill,
        due, 7sab, 7isab, 💵, 💰""",
    Term(Kind.AMOUNT_LABEL, rank=PRICE_RANK): "سعر, قيمة, قيمة الطلب, price, subtotal",
    Term(Kind.AMOUNT_LABEL, rank=EXCLUDED_RANK): """
        رسوم التوصيل, سعر التوصيل, خردة, فكة, صرف, خصم, عربون, delivery fee, delivery charge,
        change, change for, discount, deposit""",
    Term(Kind.PREPAID): """
        مدفوع, مدفوعة, تم الدفع, دفعت, دافع, دافعة, حولت, تم التحويل, تحويل, خالص, كي نت, كنت لينك,
        كينت, ومض, أونلاين, بالرابط, باللينك, رابط الدفع, الدفع رابط, الدفع لينك, بدون تحصيل,
        مو كاش, بدون كاش, paid, prepaid, knet, k net, online, wamd, transferred, payment link,
        by link, by card, no cash, no cod, not cash, dont collect, do not collect, madfoo3""",
}

# A number before one of these is not money, even after a label: "total 3 boxes".
ITEM_UNITS = """
    حبة, حبات, قطع, بوكس, بوكسات, علب, كيلو, جرام, غرام, لتر, box, boxes, items, pcs, pieces, kg,
    gram, grams, km, am, pm"""
