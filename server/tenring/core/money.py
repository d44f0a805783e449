from dataclasses import dataclass
from decimal import Decimal

from babel.numbers import get_currency_precision


@dataclass(frozen=True)
class Money:
    cents: int
    currency: str

    def to_decimal(self) -> Decimal:
        """Return the amount in the major unit: 1050 is 10.50 EUR and 1050 JPY."""
        return Decimal(self.cents).scaleb(-get_currency_precision(self.currency))
