"""Contact labels, prepositions, greetings and filler."""

from app.services.message_parser.tokens import Kind, Term

# Of several phone numbers, the one with the lowest rank is the customer's. The default rank is 0.
CORRECTION_RANK = -3
RECIPIENT_RANK = -2
CALL_RANK = -1
CHAT_RANK = 1
SECONDARY_RANK = 2

CONVERSATION_TERMS = {
    Term(Kind.NAME_LABEL): """
        اسم, اسمي, اسمها, اسمه, باسم, الاسم الكامل, اسم العميل, اسم العميلة, اسم الزبون,
        اسم الزبونة, عميل, عميلة, زبون, زبونة, name, my name, her name, his name, full name,
        customer, customer name, client, contact name, contact person, attn, attention, ask for,
        esmi, ismi, esmy, 👤""",
    Term(Kind.RECIPIENT_LABEL, rank=RECIPIENT_RANK): """
        مستلم, مستلمة, اسم المستلم, اسم المستلمة, المرسل إليه, recipient, receiver,
        recipient name, receiver name""",
    Term(Kind.SENDER_LABEL): "مرسل, مرسلة, اسم المرسل, رقم المرسل, sender, ordered by",
    Term(Kind.PHONE_LABEL): """
        تلفون, تليفون, هاتف, موبايل, نقال, جوال, ت, للتواصل, تواصل, phone, mobile, mob,
        tel, telephone, ph, cell, contact, raqmi, rakami, ra2ami, تليفوني, موبايلي,
        ra8mi, ragmi, رقمي, تلفوني, 📞, 📱, ☎, 📲""",
    Term(Kind.PHONE_LABEL, rank=RECIPIENT_RANK): """
        رقمها, رقمه, رقمهم, تلفونها, تلفونه, تليفونها, تليفونه, موبايلها, موبايله, نقالها,
        her number, his number, their number, her no, his no, her phone, his phone, her mobile,
        his mobile, her contact, his contact, raqamha, ra8amha, ragamha, raqmha""",
    Term(Kind.PHONE_LABEL, rank=CALL_RANK): "للاتصال, للمكالمات, calling, calls, for calls",
    Term(Kind.PHONE_LABEL, rank=CHAT_RANK): "واتساب, واتس, واتس اب, وتساب, whatsapp, watsapp",
    Term(Kind.SECONDARY_CONTACT, rank=SECONDARY_RANK): """
        حارس, سايق, سائق, خدامة, احتياطي, احتياط, بديل, آخر, إضافي, guard, haris, driver, maid,
        alt, alternate, alternative, backup, other, old number, رقمي القديم, الرقم القديم,
        ما رديت, no answer, not answering, dont call, do not call""",
    Term(Kind.CORRECTION, rank=CORRECTION_RANK): """
        قصدي, أقصد, تصحيح, الرقم الصح, الرقم الصحيح, i mean, i meant, correction, correct number,
        ga9di, qa9di""",
    Term(Kind.NUMBER_LABEL): "رقم, no, number, num, raqam, ra8am",
    Term(Kind.REFERENCE_LABEL): """
        الرقم الآلي, رقم آلي, الآلي, الرقم الآلي للعنوان, الرقم المدني, رقم الطلب, طلب رقم,
        رقم الفاتورة, فاتورة رقم, قطاع, ص ب, الرمز البريدي, باسي, paci, civil id, order no,
        order number, order id, invoice, ref, reference, tracking, sector, po box, p o box, zip""",
    Term(Kind.NOTE_LABEL): "ملاحظة, ملاحظات, note, notes, remarks, 📝",
    Term(Kind.FROM): """
        من, استلام, الاستلام من, عنوان الاستلام, العنوان القديم, from, pickup, pick up,
        collect from, old address, min, mn""",
    Term(Kind.TO): """
        إلى, ل, لي, حق, تسليم, عنوان التوصيل, العنوان الجديد, to, deliver, drop,
        drop off, dropoff, new address, ila, lel, lil""",
    Term(Kind.TO, "delivery"): "توصيل, والتوصيل, delivery",
    Term(Kind.IN): "في, ب, ساكن, ساكنة, ساكنين, in, at, fi, fe, fil, fel, bil, bel, 3ala",
    Term(Kind.AND): "و, and, w",
    Term(Kind.OR): "أو, ولا, or, wala, aw",
    Term(Kind.NEGATION): "مو, مب, مش, ليس, بدل, بدال, not, instead of, mo, mu",
    Term(Kind.GREETING): """
        السلام عليكم, وعليكم السلام, عليكم السلام, ورحمة الله, و رحمة الله, وبركاته, مرحبا, هلا,
        هلا والله, أهلا, هاي, صباح الخير, صباح النور, صباح الورد, مساء الخير, مساء النور, شكرا,
        مشكور, مشكورة, مشكورين, يعطيك العافية, يعطيكم العافية, لو سمحت, لو سمحتي, لو سمحتوا, hi,
        hello, hey, hala, marhaba, good morning, good afternoon, good evening, thanks, thank you,
        thx, salam alaikum, salam alaykum, salam 3alaikum, salam 3alaykom, assalamu alaikum,
        sabah al khair, salam alikom, السلام وعليكم, من فضلك, من فضلكم""",
    Term(Kind.FILLER): """
        أنا, أبي, أبغى, ممكن, هذا, طلب, طلب جديد, وصلوه, وصله, وصلوا, دفع, بدفع, طريقة الدفع,
        وصليه, حبيبتي, تمام, اوكي,
        معاك, معاكم, please, pls, plz, kindly, send, it, is, this, im, i am, my, the,
        ok, order, new order, payment, pay, will pay, ana, po""",
    # Phrases that contain an area name or a label, but mean something else.
    Term(Kind.LITERAL): """
        بعد الظهر, قبل الظهر, صلاة الظهر, أذان الظهر, وقت الظهر, باجر الظهر, اليوم الظهر,
        تغليف هدية, كرت هدية, الطلب هدية, شامل التوصيل, مع التوصيل, including delivery,
        with delivery, b3d, g3d, m3a, s3d, s3r""",
}

# Spellings that normalization would merge with another word: على with علي, سلام with السلام.
EXACT_SPELLINGS = {
    "على": Kind.IN,
    "سلام": Kind.GREETING,
    "آلي": Kind.REFERENCE_LABEL,
}

# Arabic prepositions and the conjunction, which are written attached to the next word.
ATTACHED_PREFIXES = {
    **dict.fromkeys(("لل", "ل", "ولل", "lil", "lel"), Kind.TO),
    **dict.fromkeys(("ب", "ف", "وب", "عال", "bil", "bel", "fil", "fel"), Kind.IN),
    "و": Kind.AND,
}
