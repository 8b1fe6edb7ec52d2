"""The seeded business and its test logins. All names and numbers are made up."""

from typing import TypedDict

from app.core.enums import BusinessType
from app.core.kuwait_areas import AREAS_BY_ID
from app.schemas.businesses import BusinessInput
from app.schemas.pickup_locations import PickupLocationInput


class Point(TypedDict):
    lat: float
    lng: float


KUWAIT_CITY = Point(lat=29.3759, lng=47.9774)

OWNER_EMAIL = "owner@example.com"
STAFF_EMAIL = "staff@example.com"
TEST_PASSWORD = "tarish-dev"
COMPANY_NAME = "Falcon Express"

BUSINESS = BusinessInput(name="Saffron Bakery", phone="55550100", type=BusinessType.RESTAURANT)

PICKUP_LOCATIONS = [
    PickupLocationInput(
        label="Main kitchen",
        area="Shuwaikh",
        block="2",
        street="21",
        building="7",
        contact_phone="55550100",
        lat=29.3545,
        lng=47.9552,
    ),
    PickupLocationInput(
        label="Salmiya branch",
        area="Salmiya",
        block="4",
        street="Salem Al-Mubarak Street",
        building="15",
        contact_phone="55550101",
        lat=29.3402,
        lng=48.0721,
    ),
]

# name, phone, area, block, street, building
CUSTOMERS = [
    ("Noura Al-Ali", "55550142", "salmiya", "10", "5", "12"),
    ("Fahad Salem", "55550177", "jabriya", "3", "104", "21"),
    ("Dana Yousef", "66550123", "mishref", "5", "2", "9"),
    ("Mariam Khaled", "99550118", "salwa", "7", "2", "18"),
    ("Priya Nair", "66550190", "mangaf", "4", "25", "140"),
    ("James Carter", "55550166", "bayan", "6", "1", "33"),
    ("أحمد المطيري", "99550131", "fintas", "2", "14", "6"),
    ("حصة العجمي", "55550155", "qurain", "1", "8", "27"),
    ("عبدالله الكندري", "66550109", "rumaithiya", "9", "91", "4"),
    ("شيخة الرشيدي", "99550184", "khaitan", "3", "30", "11"),
    ("بدر العنزي", "55550127", "adailiya", "2", "22", "16"),
    ("لولوة الشمري", "66550171", "dasma", "4", "43", "2"),
]

DRIVERS = [
    {"driver_name": "Yousef Hassan", "driver_phone": "55550201"},
    {"driver_name": "Ravi Kumar", "driver_phone": "66550202"},
    {"driver_name": "محمود سعيد", "driver_phone": "99550203"},
]

PACKAGE_DESCRIPTIONS = ["2 cake boxes", "Date tarts", "Birthday cake", "صينية كنافة", "قرص عقيلي"]


def get_area_center(area_id: str) -> Point:
    area = AREAS_BY_ID[area_id]
    if area.lat is None or area.lng is None:
        return KUWAIT_CITY
    return Point(lat=area.lat, lng=area.lng)
