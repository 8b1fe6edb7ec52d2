"""The wallet's rules in integer fils. It shares no code with the server and keeps no totals."""

from dataclasses import dataclass, field

FEES_FILS = {
    ("bike", "small"): 1000,
    ("any", "small"): 1250,
    ("car", "medium"): 1750,
    ("car", "large"): 2000,
}
NEXT_STATUSES = {
    "broadcast": "accepted",
    "accepted": "picked_up",
    "picked_up": "in_transit",
    "in_transit": "delivered",
}
BROADCAST_LIFETIME_MINUTES = 30


def format_fils(amount_fils):
    return f"{amount_fils // 1000}.{amount_fils % 1000:03}"


@dataclass
class ModelOrder:
    id: str
    fee_fils: int
    status: str = "broadcast"
    age_minutes: int = 0
    is_refunded: bool = False

    @property
    def is_active(self):
        return self.status in NEXT_STATUSES

    @property
    def is_charged(self):
        return self.status == "delivered" and not self.is_refunded


@dataclass
class WalletModel:
    paid_top_ups_fils: list[int] = field(default_factory=list)
    orders: list[ModelOrder] = field(default_factory=list)

    @property
    def balance_fils(self):
        charged_fils = sum(order.fee_fils for order in self.orders if order.is_charged)
        return sum(self.paid_top_ups_fils) - charged_fils

    @property
    def held_fils(self):
        return sum(order.fee_fils for order in self.orders if order.is_active)

    @property
    def available_fils(self):
        return self.balance_fils - self.held_fils

    def advance_time(self, minutes):
        for order in self.orders:
            order.age_minutes += minutes
            if order.status == "broadcast" and order.age_minutes >= BROADCAST_LIFETIME_MINUTES:
                order.status = "expired"
