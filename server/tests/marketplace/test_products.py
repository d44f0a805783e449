from uuid import uuid4

import pytest

from tenring.clubs.models import MembershipStatus, Role
from tenring.marketplace.catalog import count_active_products
from tenring.marketplace.models import ProductCategory, ProductStatus
from tests.marketplace.factories import ProductFactory
from tests.notifications.queries import list_notification_kinds
from tests.support.factories import (
    AthleteFactory,
    ClubFactory,
    CoachFactory,
    GuestFactory,
    OrganizerFactory,
    SellerFactory,
    UploadFactory,
)


@pytest.fixture
def club(client):
    return ClubFactory()


@pytest.fixture
def seller(club):
    return SellerFactory(club=club)


def build_product_body(club, **overrides):
    return {
        "clubId": club.id,
        "title": "Club cap",
        "description": "Cotton",
        "category": "clothing",
        "priceCents": 1800,
        "stock": 5,
        **overrides,
    }


def create_image_ids(owner, count):
    uploads = UploadFactory.create_batch(count, owner_id=owner.id, content_type="image/jpeg")
    return [str(upload.id) for upload in uploads]


def test_create_product_returns_its_stock(client, club, seller):
    response = client.post("/products", json=build_product_body(club, stock=5), user=seller)

    assert (response.status_code, response.json["availableStock"]) == (201, 5)


def test_replayed_product_is_created_once(client, club, seller):
    body = build_product_body(club, id=uuid4())
    client.post("/products", json=body, user=seller)

    response = client.post("/products", json=body, user=seller)

    assert (response.status_code, count_active_products(club.id)) == (200, 1)


@pytest.mark.parametrize("user_factory", [AthleteFactory, CoachFactory])
def test_create_product_returns_403_without_seller_role(client, club, user_factory):
    response = client.post("/products", json=build_product_body(club), user=user_factory(club=club))

    assert response.status_code == 403


@pytest.mark.parametrize(
    ("field", "value"),
    [("category", "firearms"), ("priceCents", 0), ("stock", -1), ("title", " ")],
)
def test_create_product_names_invalid_field(client, club, seller, field, value):
    body = build_product_body(club, **{field: value})

    response = client.post("/products", json=body, user=seller)

    assert list(response.json["details"]["fields"]) == [field]


def test_create_product_refuses_image_of_another_user(client, club, seller):
    body = build_product_body(club, imageIds=create_image_ids(AthleteFactory(club=club), 1))

    response = client.post("/products", json=body, user=seller)

    assert response.status_code == 404


def test_first_image_becomes_cover_after_update(client, club, seller):
    first_id, second_id = create_image_ids(seller, 2)
    body = build_product_body(club, imageIds=[first_id, second_id])
    product_id = client.post("/products", json=body, user=seller).json["id"]

    response = client.patch(f"/products/{product_id}", json={"imageIds": [second_id]}, user=seller)

    assert [image["id"] for image in response.json["images"]] == [second_id]
    assert second_id in response.json["imageUrl"]


@pytest.mark.parametrize("user_factory", [SellerFactory, OrganizerFactory])
def test_update_product_of_another_seller_returns_403(client, club, user_factory):
    path = f"/products/{ProductFactory(club=club).id}"

    response = client.patch(path, json={"priceCents": 1}, user=user_factory(club=club))

    assert response.status_code == 403


def test_organizer_archives_listing_and_seller_is_notified(client, club):
    product = ProductFactory(club=club)

    client.post(f"/products/{product.id}/archive", user=OrganizerFactory(club=club))

    assert product.status is ProductStatus.ARCHIVED
    assert list_notification_kinds(product.seller) == ["marketplace.archived"]


def test_archive_product_of_another_seller_returns_403(client, club, seller):
    response = client.post(f"/products/{ProductFactory(club=club).id}/archive", user=seller)

    assert response.status_code == 403


def test_seller_restores_own_archived_listing(client, club, seller):
    product = ProductFactory(club=club, seller=seller)
    client.post(f"/products/{product.id}/archive", user=seller)

    response = client.post(f"/products/{product.id}/restore", user=seller)

    assert response.json["status"] == "active"


def test_seller_cannot_restore_listing_archived_by_organizer(client, club, seller):
    product = ProductFactory(club=club, seller=seller)
    client.post(f"/products/{product.id}/archive", user=OrganizerFactory(club=club))

    response = client.post(f"/products/{product.id}/restore", user=seller)

    assert response.json["code"] == "archived_by_organizer"


@pytest.mark.parametrize(
    ("query", "expected_titles"),
    [
        ("", ["Cap", "Targets", "Range bag"]),
        ("sort=price_ascending", ["Targets", "Cap", "Range bag"]),
        ("sort=price_descending", ["Range bag", "Cap", "Targets"]),
        ("category=bags", ["Range bag"]),
        ("search=BAG canvas", ["Range bag"]),
        ("search=%25", ["Cap"]),
    ],
)
def test_product_list_applies_query(client, club, seller, query, expected_titles):
    ProductFactory(
        club=club,
        title="Range bag",
        description="Canvas",
        price_cents=5900,
        category=ProductCategory.BAGS,
    )
    ProductFactory(club=club, title="Targets", price_cents=900)
    ProductFactory(club=club, title="Cap", description="100% cotton", price_cents=1800)

    response = client.get(f"/clubs/{club.id}/products?{query}", user=seller)

    assert [product["title"] for product in response.json["items"]] == expected_titles


@pytest.mark.parametrize(
    "values",
    [
        {"status": ProductStatus.ARCHIVED},
        {"seller__status": MembershipStatus.SUSPENDED},
        {"seller__roles": [Role.ATHLETE]},
    ],
)
def test_product_list_omits_listing_that_is_not_on_sale(client, club, seller, values):
    ProductFactory(club=club, **values)

    response = client.get(f"/clubs/{club.id}/products", user=seller)

    assert response.json["items"] == []


def test_cart_products_omit_those_of_another_club(client, club, seller):
    product = ProductFactory(club=club)
    path = f"/clubs/{club.id}/cart-products?productIds={product.id},{ProductFactory().id}"

    response = client.get(path, user=seller)

    assert [item["id"] for item in response.json] == [str(product.id)]


def test_product_list_returns_403_for_guest(client, club):
    response = client.get(f"/clubs/{club.id}/products", user=GuestFactory(club=club))

    assert response.status_code == 403


def test_product_returns_404_for_member_of_another_club(client, seller):
    response = client.get(f"/products/{ProductFactory().id}", user=seller)

    assert response.status_code == 404


def test_product_list_statement_count_is_constant(client, club, seller):
    ProductFactory(club=club)
    expected_count = client.count_statements(f"/clubs/{club.id}/products", seller)

    ProductFactory.create_batch(5, club=club)

    assert client.count_statements(f"/clubs/{club.id}/products", seller) == expected_count
