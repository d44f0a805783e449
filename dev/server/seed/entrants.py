from dataclasses import dataclass
from datetime import UTC, datetime, timedelta
from uuid import uuid4

from seed.club import DemoClub
from tenring.clubs.models import Membership, MembershipStatus, Role
from tenring.extensions import db
from tenring.payments.models import Payment, PaymentMethod, PaymentPurpose, PaymentStatus
from tenring.payments.service import generate_transfer_reference
from tenring.tournaments.models import Registration, RegistrationStatus, Tournament
from tenring.users.models import User

DIVISIONS = ["Women", "Men", "Juniors"]
FIRST_START_NUMBER = 101
WOMEN_FIRST_NAMES = (
    "Elena Mira Anika Sofia Yuki Amara Inès Priya Greta Hannah Nora Lucia Chloé Freya "
    "Maximiliane Eva Marta"
)
GUEST_NAMES = {
    ("Lakeside", "Women"): ["Katrin Vogel", "Alba Serrano", "Ingrid Solberg", "Maja Nowak"],
    ("Lakeside", "Men"): ["Stefan Roth", "Luca Bianchi", "Arjun Mehta"],
    ("Lakeside", "Juniors"): ["Emil Winter", "Sara Lind"],
    ("Harbour", "Women"): ["Camille Dubois", "Tess de Vries"],
    ("Harbour", "Men"): ["Owen Gallagher", "Marek Dvořák", "Rafael Pinto"],
    ("Harbour", "Juniors"): ["Jule Hansen", "Nico Ferrari"],
}


@dataclass(frozen=True)
class Entrant:
    user: User
    division: str
    home_club: str = "Northgate"


def list_member_entrants(demo: DemoClub) -> list[Entrant]:
    return [build_member_entrant(demo, user) for user in [*demo.adults, *demo.juniors]]


def build_member_entrant(demo: DemoClub, user: User) -> Entrant:
    if user in demo.juniors:
        return Entrant(user, "Juniors")
    return Entrant(user, "Women" if user.name.split()[0] in WOMEN_FIRST_NAMES.split() else "Men")


def add_guest_entrants(demo: DemoClub) -> list[Entrant]:
    return [
        Entrant(_add_guest(demo, name, division), division, home_club)
        for (home_club, division), names in GUEST_NAMES.items()
        for name in names
    ]


def add_confirmed_entries(
    demo: DemoClub, tournament: Tournament, entrants: list[Entrant], unpaid_count: int = 0
) -> list[Registration]:
    """The last `unpaid_count` entrants still owe their fee."""
    entries = [
        add_entry(demo, tournament, entrant, RegistrationStatus.CONFIRMED) for entrant in entrants
    ]
    for index, entry in enumerate(entries):
        entry.start_number = FIRST_START_NUMBER + index
        if entry.fee_cents:
            entry.payment = _build_payment(demo, entry, is_paid=index < len(entries) - unpaid_count)
    return entries


def add_entry(
    demo: DemoClub, tournament: Tournament, entrant: Entrant, status: RegistrationStatus
) -> Registration:
    latest_time = min(tournament.registration_deadline, datetime.now(UTC))
    entry = Registration(
        id=uuid4(),
        created_at=latest_time - timedelta(hours=demo.random.randint(24, 500)),
        tournament=tournament,
        user=entrant.user,
        created_by_id=entrant.user.id,
        status=status,
        division=entrant.division if tournament.divisions else None,
        home_club=entrant.home_club,
        fee_cents=tournament.fee_cents,
    )
    db.session.add(entry)
    return entry


def _add_guest(demo: DemoClub, name: str, division: str) -> User:
    age = 16 if division == "Juniors" else demo.random.randint(20, 55)
    user = User(id=uuid4(), name=name, date_of_birth=demo.club.today - timedelta(days=age * 366))
    db.session.add(
        Membership(
            club=demo.club,
            user=user,
            roles=[Role.ATHLETE],
            status=MembershipStatus.GUEST,
            member_since=demo.club.today - timedelta(days=120),
        )
    )
    return user


def _build_payment(demo: DemoClub, entry: Registration, *, is_paid: bool) -> Payment:
    return Payment(
        created_at=entry.created_at,
        club=demo.club,
        payer=entry.user,
        created_by=entry.user,
        purpose=PaymentPurpose.REGISTRATION,
        reference_id=entry.id,
        title=entry.tournament.name,
        amount_cents=entry.fee_cents,
        currency=demo.club.currency,
        method=PaymentMethod.MANUAL,
        status=PaymentStatus.CAPTURED if is_paid else PaymentStatus.APPROVED,
        provider_ref=generate_transfer_reference(),
        captured_at=entry.created_at + timedelta(hours=20) if is_paid else None,
        captured_by=demo.organizer if is_paid else None,
    )
