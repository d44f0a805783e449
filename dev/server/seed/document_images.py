"""Draws the demo club's waivers, license cards and signatures."""

import math
import textwrap
from random import Random

from PIL import Image, ImageDraw

from seed.files import load_font

INK = "#111111"
MUTED_INK = "#5F6368"
GOLD = "#FFCC00"


def draw_waiver(club_name: str, title: str, version: int, clauses: list[str]) -> Image.Image:
    image = Image.new("RGB", (760, 1075), "white")
    draw = ImageDraw.Draw(image)
    draw.text((60, 60), club_name.upper(), MUTED_INK, load_font(20, "SemiBold"))
    draw.text((700, 60), f"Version {version}", MUTED_INK, load_font(20), anchor="ra")
    draw.text((60, 96), title, INK, load_font(46, "Bold"))
    draw.rectangle((60, 168, 150, 174), GOLD)
    y = 206
    for number, clause in enumerate(clauses, start=1):
        draw.text((60, y), f"{number}.", INK, load_font(26, "Bold"))
        for line in textwrap.wrap(clause, 50):
            draw.text((100, y), line, INK, load_font(26))
            y += 35
        y += 22
    return image


def draw_card(heading: str, color: str, details: dict[str, str]) -> Image.Image:
    image = Image.new("RGB", (660, 380), "#F4F1EA")
    draw = ImageDraw.Draw(image)
    draw.rectangle((0, 0, 660, 78), color)
    draw.text((32, 39), heading.upper(), "white", load_font(25, "Bold"), anchor="lm")
    for radius in range(20, 130, 26):
        draw.circle((570, 270), radius, outline="#E0DACB", width=3)
    draw.rounded_rectangle((32, 112, 192, 330), 12, "#D5D9E0")
    draw.circle((112, 195), 38, "#9AA3AF")
    draw.pieslice((46, 250, 178, 410), 180, 360, "#9AA3AF")
    for index, (label, value) in enumerate(details.items()):
        draw.text((224, 114 + index * 76), label.upper(), MUTED_INK, load_font(16, "SemiBold"))
        draw.text((224, 134 + index * 76), value, INK, load_font(29, "SemiBold"))
    return image


def draw_signature(random: Random) -> Image.Image:
    image = Image.new("L", (660, 300), "white")
    phase = random.uniform(0, math.tau)
    points = []
    for step in range(460):
        angle = step / 9
        height = 22 + 60 * math.exp(-(step % 230) / 45) + 12 * math.sin(angle / 2.3 + phase)
        points.append((90 + step + 24 * math.cos(angle), 160 - height * math.sin(angle + 0.5)))
    ImageDraw.Draw(image).line(points, "black", width=4, joint="curve")
    return image
