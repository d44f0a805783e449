from tests.bookings.factories import create_booking_with_due_payment
from tests.marketplace.factories import ProductFactory, create_due_order, create_paid_order
from tests.payments.factories import RefundDueFactory, top_up_balance


def add_orders(records):
    records.product = ProductFactory(club=records.club, seller=records.seller)
    records.shipping_address = "14 Orchard Row, Northgate"
    records.order = create_paid_order(
        records.product, buyer=records.athlete, shipping_address=records.shipping_address
    )
    records.due_order_payment = create_due_order(records.product, buyer=records.athlete).payment


def add_payments(records):
    club, athlete = records.club, records.athlete
    records.payment = records.booking.payment
    records.due_payment = create_booking_with_due_payment(
        lane=records.lane, user=athlete, start="2027-03-06T10:00Z"
    ).payment
    records.due_refund = RefundDueFactory(club=club, payer=athlete)
    records.balance_cents = top_up_balance(club, athlete, 73_915_246).balance_cents
    top_up_balance(club, records.junior, 5000)
