from datetime import UTC, date, datetime

from tenring.core.errors import InvalidInputError

ADULT_AGE_YEARS = 18
MIN_ACCOUNT_AGE_YEARS = 13


def calculate_age(date_of_birth: date, day: date) -> int:
    is_before_birthday = (day.month, day.day) < (date_of_birth.month, date_of_birth.day)
    return day.year - date_of_birth.year - int(is_before_birthday)


def require_account_age(date_of_birth: date) -> None:
    age = calculate_age(date_of_birth, datetime.now(UTC).date())
    if age < MIN_ACCOUNT_AGE_YEARS:
        raise InvalidInputError(
            "below_minimum_age",
            f"age={age} is below the minimum of {MIN_ACCOUNT_AGE_YEARS}",
            {"field": "dateOfBirth", "minAge": MIN_ACCOUNT_AGE_YEARS},
        )
