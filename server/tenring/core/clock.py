from datetime import UTC, datetime


def clamp_to_now(entered_at: datetime) -> datetime:
    """Keep a phone with a fast clock from winning against every later correction."""
    return min(entered_at, datetime.now(UTC))
