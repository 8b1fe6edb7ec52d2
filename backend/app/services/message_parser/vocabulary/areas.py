"""Words around area names. The names themselves come from app/core/areas.json."""

from app.services.message_parser.tokens import Kind, Term

AREA_CONTEXT_TERMS = {
    Term(Kind.AREA_LABEL, "area"): "منطقة, اسم المنطقة, area, mantaqa, manteqa, man6aqa, man6e8a",
    Term(Kind.AREA_LABEL): """
        ضاحية, مدينة, عنوان, عنواني, عنوانها, عنوانه, موقع, لوكيشن, اللوكيشن, district, city,
        dahiya, address, my address, addr, location, 3nwan, 3enwan, 3nwani, 3enwani, 📍, 🏠, 🏡""",
    Term(Kind.AREA_QUALIFIER): """
        صناعية, سكنية, حرفية, زراعية, بحرية, إدارية, صحية, تعليمية, مخازن, industrial, residential,
        herafiya, agricultural, administrative, chalets""",
    Term(Kind.GOVERNORATE_LABEL): "محافظة, governorate, governate, gov",
    Term(Kind.REGION): "الكويت, دولة الكويت, العاصمة, kuwait, state of kuwait, kw, capital, asimah",
    Term(Kind.DIRECTION): """
        جنوب, شمال, غرب, south, north, west, east, janoub, janoob, jnoob, junoob, shamal, gharb""",
}

# Spellings that occur in messages but do not belong in the app's area search.
EXTRA_AREA_ALIASES = {
    "abdullah-al-mubarak": "عبدالله مبارك الصباح",
    "abu-fatira": "bu ftaira",
    "abu-halifa": "bu halifa",
    "ardiya-herafiya": "ardiya ind, ardiya crafts, صناعية العارضية, حرفية العارضية",
    "free-trade-zone": "free zone, shuwaikh free trade zone, الشويخ المنطقة الحرة, الشويخ الحرة",
    "jleeb-al-shuyoukh": "jleeb shuwaikh, جليب الشويخ",
    "maidan-hawalli": "hawalli square",
    "mubarak-al-abdullah": "gharb mishref, mishref west, مبارك العبدالله الجابر",
    "north-west-sulaibikhat": "غرب الصليبيخات, غرب الصليبخات",
    "qortuba": "qrtba",
    "sabah-al-ahmad-sea-city": "sabah al ahmad al bahriya",
    "shuwaikh-industrial": "shuwaikh indl, shuwaikh sinaiya, industrial shuwaikh",
    "south-abdullah-al-mubarak": "janoub abdullah al mubarak",
    "south-khaitan": "khaitan south, خيطان الجنوبية",
    "west-abdullah-al-mubarak": "gharb abdullah al mubarak, غرب عبدالله",
    "zahra": "الزهرة",
}

# Areas that people write beside a wider name, other than a governorate or a prefix of their id.
PARENT_AREA_IDS = {"sabah-al-ahmad-sea-city": "khiran", "free-trade-zone": "shuwaikh"}

# A bare number after one of these areas is a sector, not a block: "Shuwaikh Industrial 2".
SECTORED_AREA_IDS = frozenset(
    {
        *("shuwaikh", "shuwaikh-industrial", "sulaibiya-industrial", "mutlaa"),
        *("sabah-al-ahmad", "south-sabah-al-ahmad", "south-saad-al-abdullah"),
    }
)

# Words that begin several area names and identify none.
INCOMPLETE_AREA_NAMES = "صباح, عبدالله, جابر, مبارك, sabah, abdullah, jaber, mubarak"

# Area names that are also ordinary words. They count only beside other parts of an address.
WORD_LIKE_AREA_NAMES = """
    السلام, هدية, الظهر, الضهر, الصديق, شرق, القصر, الري, الشعب, العيون, الواحة, الروضة, النهضة,
    الرقة, القبلة, الوسطى, كبد, جبد, الصبية, البدع, الديرة, النزهة, الزهرة, salam, rai"""

# Area names that are also names of people. The same condition applies.
PERSON_LIKE_AREA_NAMES = """
    سلوى, سلوا, بيان, الزهراء, رحاب, نعيم, نسيم, فردوس, تيماء, مشرف, السالمي, الحساوي, فهد الأحمد,
    جابر العلي, جابر الأحمد, عبدالله السالم, عبدالله المبارك, سعد العبدالله, مبارك العبدالله,
    حصة المبارك, salwa, bayan, zahra, zahraa, rehab, rihab, naeem, naim, naseem, nasim, firdous,
    ferdous, taima, hadiya, hadia, rabia, rabiya, rawda, siddiq, daher, subhan, sabiya, salmi,
    doha, fahad al ahmad, fahad al ahmed, jaber al ali, abdullah al salem, abdullah al mubarak,
    saad al abdullah, hessa al mubarak"""
