"""The random steps of a simulation. A step that has no effect raises `NotApplicableError`."""

from contextlib import suppress
from datetime import UTC, datetime, timedelta
from uuid import uuid4

from tenring.bookings.models import Booking
from tenring.bookings.tasks import expire_booking_holds
from tenring.marketplace.models import Order
from tenring.marketplace.tasks import expire_orders
from tenring.payments.models import Payment, PaymentMethod
from tenring.tournaments.models import ACTIVE_STATUSES, Registration, Tournament
from tenring.tournaments.tasks import expire_registrations
from tests.bookings.factories import build_block_body, build_booking_body
from tests.invariants.simulation import NotApplicableError
from tests.marketplace.factories import build_order_body
from tests.member_admin.factories import get_membership_path
from tests.support.factories import AthleteFactory
from tests.tournaments.factories import TournamentFactory

IMMEDIATE_PAYMENT_PROBABILITY = 0.7
MODEL_BY_PURPOSE = {"booking": Booking, "registration": Registration, "order": Order}


def advance_clock(simulation):
    """The steps pass the expiry of holds, unpaid entries, refund cutoffs and waitlist offers."""
    minutes = simulation.random.choice([5, 11, 31, 23 * 60, 49 * 60])
    simulation.clock.shift(timedelta(minutes=minutes))


def run_expiry_task(simulation):
    task = simulation.random.choice([expire_booking_holds, expire_orders, expire_registrations])
    task.run()


def replace_athlete(simulation):
    athlete = simulation.athletes.pop(0)
    simulation.athletes.append(AthleteFactory(club=simulation.club))
    if simulation.random.random() < 0.5:
        simulation.send_request("POST", "/users/me/deletion", athlete, {})
    else:
        path = f"{get_membership_path(simulation.club, athlete)}?allowRemainingBalance=true"
        simulation.send_request("DELETE", path, athlete)


def create_purchase(simulation, purpose, body):
    athlete = simulation.choose_athlete()
    simulation.send_request("POST", f"/{purpose}s", athlete, body)
    if simulation.random.random() < IMMEDIATE_PAYMENT_PROBABILITY:
        with suppress(NotApplicableError):
            send_payment(simulation, athlete, purpose, body["id"])


def send_payment(simulation, payer, purpose, purchase_id):
    method = simulation.random.choice(list(PaymentMethod))
    body = {"id": uuid4(), "purpose": purpose, "referenceId": purchase_id, "method": method}
    simulation.send_request("POST", "/payments", payer, body)


def create_booking(simulation):
    start, end = simulation.choose_period(simulation.choose_day())
    lane = simulation.random.choice(simulation.lanes)
    body = build_booking_body(lane, start.isoformat(), end.isoformat())
    create_purchase(simulation, "booking", body)


def cancel_booking(simulation):
    booking = simulation.choose_record(Booking)
    actor = simulation.choose_actor(booking.user)
    simulation.send_request("POST", f"/bookings/{booking.id}/cancel", actor)


def set_no_show(simulation):
    booking = simulation.choose_record(Booking, Booking.start < datetime.now(UTC))
    body = {"isNoShow": simulation.random.random() < 0.5}
    simulation.send_request("PUT", f"/bookings/{booking.id}/no-show", simulation.organizer, body)


def block_lane(simulation):
    day = simulation.choose_day()
    start, end = simulation.choose_period(day)
    body = build_block_body(
        simulation.random.choice(simulation.lanes),
        firstDate=day.isoformat(),
        startsAt=f"{start:%H:%M}",
        endsAt=f"{end:%H:%M}",
        cancelBookings=True,
    )
    path = f"/clubs/{simulation.club.id}/lane-blocks"
    simulation.send_request("POST", path, simulation.organizer, body)


def choose_open_tournament(simulation):
    is_open = Tournament.status.in_(ACTIVE_STATUSES) & (
        Tournament.registration_deadline > datetime.now(UTC)
    )
    try:
        return simulation.choose_record(Tournament, is_open)
    except NotApplicableError:
        return TournamentFactory(
            club=simulation.club,
            capacity=2,
            fee_cents=simulation.random.choice([0, 900, 900]),
            start_date=simulation.club.today + timedelta(days=simulation.random.choice([2, 5])),
        )


def create_registration(simulation):
    body = {"id": uuid4(), "tournamentId": choose_open_tournament(simulation).id}
    create_purchase(simulation, "registration", body)


def add_guest_entry(simulation):
    path = f"/tournaments/{simulation.choose_record(Tournament).id}/entries"
    simulation.send_request("POST", path, simulation.organizer, {"id": uuid4(), "guestName": "Ida"})


def change_registration(simulation):
    registration = simulation.choose_record(Registration)
    action = simulation.random.choice(["accept", "admit", "withdraw", "withdraw"])
    actor = simulation.choose_actor(registration.user)
    simulation.send_request("POST", f"/registrations/{registration.id}/{action}", actor, {})


def change_capacity(simulation):
    path = f"/tournaments/{simulation.choose_record(Tournament).id}"
    body = {"capacity": simulation.random.randint(1, 3)}
    simulation.send_request("PATCH", path, simulation.organizer, body)


def schedule_relays(simulation):
    tournament = simulation.choose_record(Tournament)
    start, end = simulation.choose_period(tournament.start_date)
    body = {
        "laneIds": [lane.id for lane in simulation.lanes],
        "windows": [{"start": start.isoformat(), "end": end.isoformat()}],
        "durationMinutes": 30,
        "cancelBookings": True,
    }
    simulation.send_request(
        "POST", f"/tournaments/{tournament.id}/schedule", simulation.organizer, body
    )


def cancel_tournament(simulation):
    path = f"/tournaments/{simulation.choose_record(Tournament).id}/cancel"
    simulation.send_request("POST", path, simulation.organizer)


def create_order(simulation):
    products = simulation.random.sample(simulation.products, simulation.random.randint(1, 2))
    body = build_order_body(*products, quantity=simulation.random.randint(1, 2))
    create_purchase(simulation, "order", body)


def advance_order(simulation):
    path = f"/orders/{simulation.choose_record(Order).id}"
    body = {"status": simulation.random.choice(["shipped", "delivered"])}
    simulation.send_request("PATCH", path, simulation.seller, body)


def cancel_order(simulation):
    order = simulation.choose_record(Order)
    actor = simulation.choose_actor(order.buyer, order.seller)
    simulation.send_request("POST", f"/orders/{order.id}/cancel", actor)


def adjust_stock(simulation):
    path = f"/products/{simulation.random.choice(simulation.products).id}/stock-adjustments"
    body = {
        "id": uuid4(),
        "delta": simulation.random.choice([-3, -1, 2, 4]),
        "reason": "correction",
    }
    simulation.send_request("POST", path, simulation.seller, body)


def record_balance_entry(simulation):
    amount_cents = simulation.random.choice([-4000, 500, 3000, 6000])
    body = {
        "id": uuid4(),
        "kind": "top_up" if amount_cents > 0 else "payout",
        "amountCents": abs(amount_cents),
    }
    path = f"/clubs/{simulation.club.id}/balances/{simulation.choose_athlete().id}/entries"
    simulation.send_request("POST", path, simulation.organizer, body)
    simulation.cash_cents_by_event["entry", body["id"]] = amount_cents


def pay_earlier_purchase(simulation):
    """The purchase may be paid, cancelled or expired by now."""
    purpose = simulation.random.choice(list(MODEL_BY_PURPOSE))
    purchase = simulation.choose_record(MODEL_BY_PURPOSE[purpose])
    payer = purchase.buyer if purpose == "order" else purchase.user
    send_payment(simulation, payer, purpose, purchase.id)


def capture_payment(simulation):
    payment = simulation.choose_record(Payment, Payment.method == PaymentMethod.MANUAL)
    payee = simulation.choose_actor(payment.seller or simulation.organizer)
    simulation.send_request("POST", f"/payments/{payment.id}/capture", payee)
    simulation.cash_cents_by_event["capture", payment.id] = payment.amount_cents


def refund_payment(simulation):
    path = f"/payments/{simulation.choose_record(Payment).id}/refund"
    simulation.send_request("POST", path, simulation.organizer)


def record_repayment(simulation):
    payment = simulation.choose_record(Payment, Payment.refunded_at.is_not(None))
    simulation.send_request("POST", f"/payments/{payment.id}/repayment", simulation.organizer)
    simulation.cash_cents_by_event["repayment", payment.id] = -payment.amount_cents


WEIGHT_BY_OPERATION = {
    advance_clock: 2,
    run_expiry_task: 2,
    replace_athlete: 1,
    create_booking: 8,
    cancel_booking: 2,
    set_no_show: 1,
    block_lane: 1,
    create_registration: 8,
    add_guest_entry: 1,
    change_registration: 4,
    change_capacity: 2,
    schedule_relays: 1,
    cancel_tournament: 1,
    create_order: 5,
    advance_order: 2,
    cancel_order: 2,
    adjust_stock: 2,
    record_balance_entry: 7,
    pay_earlier_purchase: 6,
    capture_payment: 6,
    refund_payment: 2,
    record_repayment: 3,
}
