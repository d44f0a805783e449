from datetime import date

import pytest

from tenring.users.models import User
from tests.auth.factories import PASSWORD_HASH, AccountFactory


def test_current_user_has_profile_but_no_password_hash(client):
    user = AccountFactory(phone="+49 30 1234")

    response = client.get("/users/me", user=user)

    assert (response.json["id"], response.json["phone"]) == (str(user.id), "+49 30 1234")
    assert PASSWORD_HASH not in response.text


def test_current_user_takes_one_statement(client):
    assert client.count_statements("/users/me", AccountFactory()) == 1


@pytest.mark.parametrize(
    ("date_of_birth", "day", "expected"),
    [
        (date(2009, 3, 1), date(2027, 2, 28), True),
        (date(2009, 3, 1), date(2027, 3, 1), False),
        (date(2008, 2, 29), date(2026, 2, 28), True),
        (date(2008, 2, 29), date(2026, 3, 1), False),
        (None, date(2027, 3, 1), True),
    ],
)
def test_person_is_minor_until_18th_birthday(date_of_birth, day, expected):
    assert User(date_of_birth=date_of_birth).is_minor_on(day) is expected
