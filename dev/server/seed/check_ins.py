from datetime import UTC, datetime, timedelta

from sqlalchemy import select
from sqlalchemy.orm import joinedload

from seed.club import DemoClub
from tenring.bookings.models import Booking, BookingStatus, CheckIn
from tenring.check_in.scope import build_range_scope
from tenring.clubs.models import Membership, MembershipStatus
from tenring.eligibility.gate import Activity, list_ineligibility_reasons
from tenring.eligibility.models import SignatureMethod, WaiverSignature, WaiverTemplate
from tenring.extensions import db
from tenring.tournaments.models import Registration
from tenring.users.models import User


def seed_check_ins(demo: DemoClub, bookings: list[Booking]) -> None:
    _record_guest_waivers(demo)
    check_ins = [*_build_booking_check_ins(demo, bookings), *_build_entrant_check_ins(demo)]
    # A person has one check-in per day.
    db.session.add_all({(row.user_id, row.day): row for row in check_ins}.values())
    db.session.flush()


def _record_guest_waivers(demo: DemoClub) -> None:
    """All visiting athletes but one have signed on paper at the desk."""
    guests = db.session.scalars(
        select(User)
        .join(Membership)
        .where(Membership.club_id == demo.club.id, Membership.status == MembershipStatus.GUEST)
        .order_by(User.name)
    ).all()
    templates = db.session.scalars(
        select(WaiverTemplate).filter_by(club_id=demo.club.id, is_required=True)
    ).all()
    db.session.add_all(
        WaiverSignature(
            template_id=template.id,
            version=template.version,
            user=guest,
            signer=demo.organizer,
            method=SignatureMethod.PAPER,
            signed_name=guest.name,
            signed_on=demo.club.today,
            pdf_sha256=template.versions[0].file.sha256,
        )
        for template in templates
        for guest in guests[:-1]
    )


def _build_booking_check_ins(demo: DemoClub, bookings: list[Booking]) -> list[CheckIn]:
    return [
        _build_check_in(
            demo, booking.start, user_id=booking.user_id, lane_names=[booking.lane.name]
        )
        for booking in bookings
        if booking.status is BookingStatus.CONFIRMED and booking.start <= datetime.now(UTC)
    ]


def _build_entrant_check_ins(demo: DemoClub) -> list[CheckIn]:
    """Check in today's eligible entrants whose relay has begun."""
    entries = db.session.scalars(
        select(Registration)
        .options(joinedload(Registration.assignment))
        .where(build_range_scope(demo.club).build_entry_filter())
        .order_by(Registration.start_number)
    ).all()
    activities = [Activity(entry.user_id, demo.club.today) for entry in entries]
    reason_lists = list_ineligibility_reasons(demo.club.id, activities)

    check_ins = []
    for entry, reasons in zip(entries, reason_lists, strict=True):
        if not reasons and entry.assignment and entry.assignment.relay.start <= datetime.now(UTC):
            check_in = _build_check_in(
                demo,
                entry.assignment.relay.start,
                user_id=entry.user_id,
                lane_names=[entry.assignment.lane.name],
                tournament_names=[entry.tournament.name],
            )
            entry.checked_in_at = check_in.created_at
            check_ins.append(check_in)
    return check_ins


def _build_check_in(demo: DemoClub, start: datetime, **values: object) -> CheckIn:
    arrival = start - timedelta(minutes=demo.random.randint(4, 25))
    day = arrival.astimezone(demo.club.zone).date()
    return CheckIn(club=demo.club, day=day, created_at=arrival, created_by=demo.organizer, **values)
