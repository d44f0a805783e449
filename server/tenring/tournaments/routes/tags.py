"""Cache tags. Entries, schedule and settings show one another's data, so they share one tag."""

TOURNAMENT_TAGS = ["tournaments"]
PAYMENT_TAGS = [*TOURNAMENT_TAGS, "payments"]
RESERVATION_TAGS = [*PAYMENT_TAGS, "bookings"]
