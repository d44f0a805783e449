from tests.access.callers import (
    ATHLETE,
    GUARDIAN,
    MEMBERS,
    ORGANIZER,
    PARTICIPANTS,
    SELLER,
    SELLERS,
)
from tests.access.rule import Rule

PRODUCT = {
    "title": "Club cap",
    "category": "clothing",
    "priceCents": 1500,
    "imageIds": ["$own_image"],
}
ORDER = {"id": "$new_id", "lines": [{"productId": "$product", "quantity": 1}]}
ADJUSTMENT = {"id": "$new_id", "delta": 5, "reason": "restock"}

RULES = [
    Rule("GET /clubs/$club/products", MEMBERS),
    Rule(
        "GET /clubs/$club/cart-products?productIds=$product",
        MEMBERS,
        lenient_placeholders=("product",),
    ),
    Rule("GET /products/$product", MEMBERS),
    Rule("POST /products", SELLERS, PRODUCT | {"clubId": "$club"}),
    Rule("PATCH /products/$product", SELLER, PRODUCT),
    Rule("POST /products/$product/archive", SELLER | ORGANIZER),
    Rule("POST /products/$product/restore", SELLER | ORGANIZER),
    Rule("GET /products/$product/inventory", SELLER),
    Rule("GET /products/$product/stock-adjustments", SELLER),
    Rule("POST /products/$product/stock-adjustments", SELLER, ADJUSTMENT),
    Rule("POST /orders", PARTICIPANTS, ORDER),
    Rule("POST /orders", GUARDIAN | ORGANIZER, ORDER | {"userId": "$junior"}),
    Rule("GET /clubs/$club/orders", MEMBERS),
    Rule("GET /orders/$order", ATHLETE | SELLER | ORGANIZER, is_hidden=True),
    Rule("PATCH /orders/$order", SELLER | ORGANIZER, {"status": "shipped"}),
    Rule("POST /orders/$order/cancel", ATHLETE | SELLER | ORGANIZER, is_hidden=True),
    Rule("GET /clubs/$club/seller/summary", SELLERS),
    Rule("GET /clubs/$club/seller/sales", SELLERS),
    Rule("GET /clubs/$club/seller/orders", SELLERS),
    Rule("GET /clubs/$club/seller/products", SELLERS),
]
