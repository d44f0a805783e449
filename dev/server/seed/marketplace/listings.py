from collections.abc import Callable
from typing import NamedTuple

from seed.marketplace import illustrations
from seed.marketplace.canvas import Canvas
from tenring.marketplace.models import ProductCategory

YELLOW, BLUE, GREEN, PEACH, GREY = "#FFE9A3", "#D5E6FA", "#D6ECDC", "#FFDFCC", "#E6E9F0"


class Listing(NamedTuple):
    title: str
    description: str
    category: ProductCategory
    price_cents: int
    # The stock that remains after the seeded orders.
    stock: int
    draw_illustration: Callable[[Canvas], None]
    backdrop_color: str


# Newest first.
LISTINGS = (
    Listing(
        "Club hoodie",
        "Heavy brushed cotton with the embroidered crest. Sizes XS to XXL: add yours as a note.",
        ProductCategory.CLOTHING,
        price_cents=4500,
        stock=14,
        draw_illustration=illustrations.draw_hoodie,
        backdrop_color=YELLOW,
    ),
    Listing(
        "Ear defenders",
        "Slim cups that clear the cheek piece, with soft gel cushions. Rated at 27 dB.",
        ProductCategory.PROTECTION,
        price_cents=3490,
        stock=9,
        draw_illustration=illustrations.draw_ear_defenders,
        backdrop_color=BLUE,
    ),
    Listing(
        "Air rifle targets",
        "250 match cards for 10 m, on short-fibre board that leaves clean holes.",
        ProductCategory.TARGETS,
        price_cents=950,
        stock=42,
        draw_illustration=illustrations.draw_rifle_targets,
        backdrop_color=GREEN,
    ),
    Listing(
        "Range bag",
        "60 l. Takes jacket, trousers and boots, with a padded pocket for glasses.",
        ProductCategory.BAGS,
        price_cents=6900,
        stock=2,
        draw_illustration=illustrations.draw_range_bag,
        backdrop_color=PEACH,
    ),
    Listing(
        "Safety glasses",
        "Wraparound amber lenses that lift contrast indoors. Anti-fog coated.",
        ProductCategory.PROTECTION,
        price_cents=1990,
        stock=17,
        draw_illustration=illustrations.draw_glasses,
        backdrop_color=GREY,
    ),
    Listing(
        "Club cap",
        "Six panels, an adjustable strap and a peak that keeps the range lights out.",
        ProductCategory.CLOTHING,
        price_cents=1800,
        stock=23,
        draw_illustration=illustrations.draw_cap,
        backdrop_color=BLUE,
    ),
    Listing(
        "Training diary",
        "120 sessions, with shot plots, sight settings and room for your coach's notes.",
        ProductCategory.TRAINING_AIDS,
        price_cents=1250,
        stock=31,
        draw_illustration=illustrations.draw_diary,
        backdrop_color=PEACH,
    ),
    Listing(
        "Enamel mug",
        "350 ml, for the long wait between relays. Dishwasher safe.",
        ProductCategory.MERCHANDISE,
        price_cents=1200,
        stock=26,
        draw_illustration=illustrations.draw_mug,
        backdrop_color=YELLOW,
    ),
    Listing(
        "Shooting glove",
        "Padded support glove with a high-grip back. Fits the left hand.",
        ProductCategory.CLOTHING,
        price_cents=3800,
        stock=6,
        draw_illustration=illustrations.draw_glove,
        backdrop_color=GREY,
    ),
    Listing(
        "Air pistol targets",
        "100 match cards for 10 m, 17 × 17 cm.",
        ProductCategory.TARGETS,
        price_cents=790,
        stock=35,
        draw_illustration=illustrations.draw_pistol_targets,
        backdrop_color=BLUE,
    ),
    Listing(
        "Kneeling roll",
        "Canvas with a cork filling, laced so that you can adjust its firmness.",
        ProductCategory.TRAINING_AIDS,
        price_cents=2900,
        stock=0,
        draw_illustration=illustrations.draw_kneeling_roll,
        backdrop_color=GREY,
    ),
    Listing(
        "Team backpack",
        "24 l, with a laptop sleeve and two bottle pockets.",
        ProductCategory.BAGS,
        price_cents=3900,
        stock=8,
        draw_illustration=illustrations.draw_backpack,
        backdrop_color=YELLOW,
    ),
    Listing(
        "Match timer",
        "Silent countdown with presets for preparation and match time.",
        ProductCategory.TRAINING_AIDS,
        price_cents=2400,
        stock=3,
        draw_illustration=illustrations.draw_timer,
        backdrop_color=GREEN,
    ),
    Listing(
        "Steel bottle",
        "Insulated, 500 ml. Opens with one hand.",
        ProductCategory.MERCHANDISE,
        price_cents=1650,
        stock=19,
        draw_illustration=illustrations.draw_bottle,
        backdrop_color=PEACH,
    ),
    Listing(
        "Junior jacket",
        "Canvas jacket in size 38 from the club's loan stock. Worn for two seasons.",
        ProductCategory.CLOTHING,
        price_cents=8500,
        stock=1,
        draw_illustration=illustrations.draw_jacket,
        backdrop_color=GREEN,
    ),
)
