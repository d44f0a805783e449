from tests.access.callers import (
    ATHLETE,
    GUARDIAN,
    GUEST,
    MEMBERS,
    ORGANIZER,
    SELLER,
)
from tests.access.rule import Rule
from tests.payments.factories import build_settings_body

PAYMENT = {"id": "$new_id", "purpose": "booking", "method": "balance"}
TOP_UP = {"id": "$new_id", "kind": "top_up", "amountCents": 1000}

RULES = [
    Rule("GET /checkout?purpose=booking&referenceId=$held_booking", ATHLETE | ORGANIZER),
    Rule("GET /checkout?purpose=registration&referenceId=$guest_entry", GUEST | ORGANIZER),
    Rule("GET /checkout?purpose=order&referenceId=$order", ATHLETE | ORGANIZER),
    Rule("POST /payments", ATHLETE | ORGANIZER, PAYMENT | {"referenceId": "$held_booking"}),
    Rule("POST /payments", GUARDIAN | ORGANIZER, PAYMENT | {"referenceId": "$junior_booking"}),
    Rule("GET /payments/$payment", ATHLETE | ORGANIZER, is_hidden=True),
    Rule("GET /payments/$guest_payment", GUEST | ORGANIZER, is_hidden=True),
    Rule("GET /payments/$due_order_payment", ATHLETE | SELLER | ORGANIZER, is_hidden=True),
    Rule("POST /payments/$due_payment/capture", ORGANIZER),
    Rule("POST /payments/$due_order_payment/capture", SELLER | ORGANIZER),
    Rule("POST /payments/$payment/refund", ORGANIZER),
    Rule("POST /payments/$due_refund/repayment", ORGANIZER),
    Rule("GET /clubs/$club/payments", ORGANIZER),
    Rule("GET /clubs/$club/payments?userId=$athlete", ATHLETE | ORGANIZER),
    Rule("GET /clubs/$club/payments?userId=$own_id", MEMBERS | GUEST),
    Rule("GET /clubs/$club/payment-totals", ORGANIZER),
    Rule("GET /clubs/$club/balances", ORGANIZER),
    Rule("GET /clubs/$club/balances/$athlete", ATHLETE | ORGANIZER),
    Rule("GET /clubs/$club/balances/$junior", GUARDIAN | ORGANIZER),
    Rule("GET /clubs/$club/balances/$athlete/entries", ATHLETE | ORGANIZER),
    Rule("POST /clubs/$club/balances/$athlete/entries", ORGANIZER, TOP_UP),
    Rule("GET /clubs/$club/payment-settings", ORGANIZER),
    Rule("PUT /clubs/$club/payment-settings", ORGANIZER, build_settings_body()),
]
