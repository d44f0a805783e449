from datetime import UTC, datetime, timedelta
from uuid import uuid4

from seed.club import DemoClub
from seed.files import store_image
from seed.marketplace.canvas import Canvas
from seed.marketplace.listings import LISTINGS, Listing
from seed.marketplace.orders import HISTORY_DAY_COUNT, seed_orders
from seed.marketplace.stock import seed_stock_history
from tenring.extensions import db
from tenring.marketplace.models import Product, ProductImage
from tenring.users.models import User

CLOSE_UP_COUNT = 4


def seed_marketplace(demo: DemoClub) -> None:
    *shop_listings, club_listing = LISTINGS
    products = [
        _add_product(demo, demo.seller, listing, index)
        for index, listing in enumerate(shop_listings)
    ]
    club_product = _add_product(demo, demo.organizer, club_listing, len(products))
    db.session.flush()
    seed_stock_history([*products, club_product], seed_orders(demo, products))


def _add_product(demo: DemoClub, seller: User, listing: Listing, index: int) -> Product:
    canvas = Canvas()
    listing.draw_illustration(canvas)
    images = {"cover.jpg": canvas.render_cover(listing.backdrop_color)}
    if index < CLOSE_UP_COUNT:
        images["close-up.jpg"] = canvas.render_close_up(listing.backdrop_color)
    product = Product(
        id=uuid4(),
        created_at=datetime.now(UTC) - timedelta(days=HISTORY_DAY_COUNT + 2 + index),
        club_id=demo.club.id,
        seller_id=seller.id,
        title=listing.title,
        description=listing.description,
        category=listing.category,
        price_cents=listing.price_cents,
        stock=listing.stock,
        images=[
            ProductImage(position=position, upload=store_image(seller, file_name, image))
            for position, (file_name, image) in enumerate(images.items())
        ],
    )
    db.session.add(product)
    return product
