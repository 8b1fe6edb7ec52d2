"""Evidence for and against reading unlabelled words as a person's name."""

# A title is evidence of a name after it, and is not part of that name.
TITLES = "mr, mrs, ms, miss, dr, eng, سيدة, أستاذ, أستاذة, دكتور, دكتورة"

# "Mother of" and "father of", which are part of the name.
KUNYA_PREFIXES = "أم, أبو, بو, um, umm, om, abu, bu, bo"

# An unlisted name is still found beside the phone number.
FIRST_NAMES = """
    محمد, أحمد, علي, حسن, حسين, خالد, فهد, سعد, سعود, بدر, حمد, ناصر,
    يوسف, عمر, سالم, جاسم, مشاري, طلال, فيصل, مبارك, جابر, صالح, سلمان, نواف, مشعل, محمود, إبراهيم,
    مصطفى, وليد, راشد, عبدالله, عبدالعزيز, عبدالرحمن, نورة, نورا, نور, سارة, مريم, فاطمة, دلال, هيا,
    شيخة, منيرة, حصة, لولوة, دانة, ريم, هند, شهد, نوف, زينب, عائشة, أمل, منى, هدى, مها, ليلى, سلمى,
    فرح, روان, لطيفة, إيمان, أسماء, حنان, غدير, عبير, بشاير, العنود, جنى, أبرار, خلود, سلوى, زهراء,
    mohammed, mohammad, mohamed, muhammad, ahmed,
    ahmad, ali, hassan, hussain, khaled, khalid, fahad, saad, bader, hamad, nasser, yousef, omar,
    salem, faisal, abdullah, abdulla, abdallah, abdalla, noura, nora, noor, sara, sarah, maryam,
    mariam, fatma, fatima, dalal, dana, reem, hind, aisha, mona, huda, layla, salma, salima, samia,
    samiya, farah, john, joseph, maria, mary, david, priya, anna"""

NON_NAME_WORDS = """
    لا, ما, بس, مع, عن, إذا, قبل, بعد, اليوم, باجر, بكرة, الحين, الساعة, الصبح, العصر, المغرب,
    بالليل, مساء, صباحا, اتصل, اتصلوا, اتصال, دق, دقوا, كلموني, ضروري, مستعجل, عاجل, بسرعة, رجاء,
    الباب, الجرس, يمين, يسار, زاوية, مدخل, ملحق, ديوانية, بوكس, كيك, كيكة, ورد, عطر, عباية, حبة,
    حبات, علبة, كرتون, كيلو, عدد, مقاس, لون, أبيض, أسود, كبير, صغير, نفس, جديد, فقط, كم, متى, وين,
    شلون, أطلب, طلبي, أختي, أمي, أخوي, زوجي, رفيجتي, غلط, آسف, آسفة, كل, الرابط, الجمعة, السبت,
    الليل, الخميس, ريلي, زوجتي, أرسل, أرسلوا, أرسلي, أرسلولي, دز, دزوا, دزلي, دزولي, طرش, طرشوا,
    طرشولي, ابعت, ابعتوا, ييب, ييبوه, جيبوا, خلوه, حطوه, بلغوا, بلغوني, كلمني, اتصلي, دقي, عطوه,
    بدي, بدنا, عايز, عايزة, نبي, أريد, يرجى,
    i, me, you, we, her, his, a, an, of, for, on, by, with, if, do, dont, can, will, want, need,
    call, ring, knock, leave, text, before, after, today, tomorrow, tonight, now, morning, evening,
    noon, am, pm, urgent, asap, fragile, door, bell, gate, left, right, side, corner, box, boxes,
    cake, gift, flowers, size, large, small, black, white, red, same, new, only, yes, sorry, how,
    what, when, where, link, pin, pcs, abi, aby, are, was, be, has, have, bring, wait, come, mine,
    confirm, message, reach, outside, reception, dig, dug, diz, dizli, abgha, 3ayez, 3ayza, baddi"""
