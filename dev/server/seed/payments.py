from datetime import timedelta

from seed.club import DemoClub
from tenring.payments.ledger import append_entries
from tenring.payments.models import BalanceEntry, BalanceEntryKind
from tenring.payments.settings import save_settings

# (age in days, base amount in cents, note). They precede every purchase of the later seeds.
TOP_UPS = ((160, 10_000, "Bank transfer"), (120, 6000, "Cash"))


def seed_payments(demo: DemoClub) -> None:
    club = demo.club
    save_settings(
        club.id,
        {
            "is_manual_enabled": True,
            "account_holder": club.name,
            "account_number": "DE89 3704 0044 0532 0130 00",
            "bank_name": "Northgate Savings Bank",
            "instructions": "Cash or card, whenever the range is open.",
        },
    )
    append_entries(
        [
            BalanceEntry(
                club_id=club.id,
                user_id=user.id,
                kind=BalanceEntryKind.TOP_UP,
                amount_cents=base_cents + 1000 * (index * 5 % 8),
                note=note,
                created_by_id=demo.organizer.id,
                created_at=club.get_day_start(club.today - timedelta(days=age_days))
                + timedelta(hours=18, minutes=20),
            )
            for index, user in enumerate((demo.organizer, demo.coach, *demo.adults, *demo.juniors))
            for age_days, base_cents, note in TOP_UPS
        ]
    )
