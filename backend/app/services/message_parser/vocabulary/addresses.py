"""Labels of address parts, and the words that introduce landmarks."""

from itertools import product

from app.services.message_parser.tokens import Kind, Term


def combine_spellings(*segments: str) -> str:
    """Return every word made of one "|"-separated alternative from each of `segments`."""
    return ",".join(map("".join, product(*(segment.split("|") for segment in segments))))


# Latin spellings of قطعة (qit3a, ge63ah), عمارة (3omara) and شقة (sha2a, shigga).
ARABIZI_BLOCK_LABELS = combine_spellings("q|g|k|8|2", "|a|e|i", "t|6", "3a|3ah|3h|3e|aa")
ARABIZI_BUILDING_LABELS = combine_spellings("3|3a|3e|3i|3o|e|i", "mar", "a|ah")
ARABIZI_APARTMENT_LABELS = combine_spellings("sh", "a|e|i", "q|qq|g|gg|8|2|22", "a|ah")

# An ambiguous label takes a number but never a name: "بيت 5" is an address, "بيت أمي" is not.
ADDRESS_TERMS = {
    Term(Kind.PART_LABEL, "block"): f"""
        قطعة, قطعا, قطع, قط, قطة, جطعة, قظعة, ق, block, blk, blok, bloc, blck, bolck, bock, bl, bk,
        q, g, qita, qeta, qata, gita, geta, gata, qitah, qi6a, qe6a, gi6a, ge6a, ga6a, qitta, gitta,
        gatta, qatta, kitta, katta, 2ot3a, blook, bloack, blc,
        {ARABIZI_BLOCK_LABELS}""",
    Term(Kind.PART_LABEL, "block", rank=1): "b, بلوك",
    Term(Kind.PART_LABEL, "street"): """
        شارع, ش, street, st, str, stret, streat, steet, sh, shara, sharea, shari, share3, shari3,
        shar3, share, shara3, sharia, sharaa, shaari3""",
    Term(Kind.PART_LABEL, "street", rank=1): "طريق, road, rd, highway, expressway, hwy",
    Term(Kind.PART_LABEL, "street", rank=1, is_ambiguous=True): "s",
    Term(Kind.PART_LABEL, "avenue"): """
        جادة, ج, avenue, ave, av, jadda, jada, jaddah, jadah, jadeh, j, lane, ln""",
    Term(Kind.PART_LABEL, "building", is_ambiguous=True): """
        منزل, بيت, فيلا, فيلة, فلة, م, ع, house, hse, home, villa, h, m, manzel, manzil, mnzl,
        bait, bayt, beit""",
    Term(Kind.PART_LABEL, "building"): f"""
        مبنى, بناية, عمارة, building, bldg, bld, blg, bldng, bulding, buiding, binaya, bnaya,
        bilding, bineye, benaya, {ARABIZI_BUILDING_LABELS}""",
    Term(Kind.PART_LABEL, "building", rank=1, is_ambiguous=True): """
        قسيمة, شاليه, مزرعة, جاخور, plot, parcel, qaseema, qasima, gaseema, kasima, chalet, farm""",
    Term(Kind.PART_LABEL, "floor"): """
        دور, طابق, د, ط, floor, flor, flr, fl, level, dor, dour, tabe2, tabeq""",
    Term(Kind.PART_LABEL, "apartment"): f"""
        شقة, مكتب, محل, وحدة, flat, apartment, appartment, apt, appt, office, shop, unit, suite,
        {ARABIZI_APARTMENT_LABELS}""",
    Term(
        Kind.PART_LABEL, "apartment", rank=1
    ): "غرفة, معرض, room, rm, showroom, door no, door number",
    Term(Kind.FLOOR_NAME, "ground"): "أرضي, ground, gf, grnd, ardi, ardhi",
    Term(Kind.FLOOR_NAME, "mezzanine"): "ميزانين, ميزان, mezzanine, mezanine, mezz",
    Term(Kind.FLOOR_NAME, "basement"): "سرداب, basement, sirdab, serdab",
    Term(Kind.COMPLEX): """
        مجمع, برج, أبراج, مول, complex, tower, towers, mall, plaza, center, centre, mujamma""",
    Term(Kind.LANDMARK, "landmark"): """
        مقابل, جنب, بجنب, بجانب, جانب, بجوار, جوار, قرب, بالقرب من, بالقرب, قريب من, قريب, يم, خلف,
        ورا, وراء, أمام, جدام, قدام, قبال, مجابل, صوب, عند, تقاطع, near, near to, nearby, nr,
        opposite, opposite to, opp, behind, beside, next to, close to, in front of, infront of,
        across from, facing, landmark, yam, wara, mgabel, 3ind, 3end, 3nd, janb, ganb""",
    Term(Kind.VENUE): """
        جمعية, مسجد, مستشفى, مستوصف, مدرسة, حديقة, مخفر, دوار, سوق, نادي, مطعم, صيدلية, محطة, بنك,
        فرع, شركة, فندق, جامعة, كلية, مركز, جسر, إشارة, صالون, صالة, مخبز, coop, co op, mosque,
        masjid, hospital, clinic, school, park, garden, police, roundabout, market, supermarket,
        club, restaurant, pharmacy, station, bank, branch, company, hotel, university, college,
        bridge, signal, salon, bakery, palace""",
}
