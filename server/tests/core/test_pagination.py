import pytest
from sqlalchemy import select

from tenring.core.errors import InvalidInputError
from tenring.core.pagination import fetch_page
from tenring.users.models import User
from tests.support.factories import UserFactory

pytestmark = pytest.mark.usefixtures("database")


def test_fetch_page_continues_after_cursor_with_equal_sort_values():
    users = UserFactory.create_batch(3, name="Same name")
    first_page = fetch_page(select(User), [User.name, User.id], cursor=None, limit=2)

    last_page = fetch_page(
        select(User), [User.name, User.id], cursor=first_page.next_cursor, limit=2
    )

    assert first_page.items + last_page.items == sorted(users, key=lambda user: user.id)
    assert last_page.next_cursor is None


def test_fetch_page_is_not_shifted_by_insert():
    oldest_user, _ = UserFactory.create_batch(2)
    sort_columns = [User.created_at, User.id]
    cursor = fetch_page(
        select(User), sort_columns, cursor=None, limit=1, descending=True
    ).next_cursor
    UserFactory()

    page = fetch_page(select(User), sort_columns, cursor=cursor, limit=1, descending=True)

    assert page.items == [oldest_user]


def test_fetch_page_rejects_cursor_of_another_list():
    UserFactory.create_batch(2)
    cursor = fetch_page(select(User), [User.name, User.id], cursor=None, limit=1).next_cursor

    with pytest.raises(InvalidInputError):
        fetch_page(select(User), [User.created_at, User.id], cursor=cursor, limit=1)
