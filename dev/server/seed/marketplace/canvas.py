"""A supersampled drawing surface with coordinates from 0 to 100."""

from collections.abc import Sequence
from functools import cache

from PIL import Image, ImageChops, ImageDraw, ImageFilter

from seed.files import load_font

IMAGE_SIZE = 600
SCALE = 2 * IMAGE_SIZE // 100
SMOOTHING_PASS_COUNT = 3
SHADOW_REDUCTION = 10

Point = tuple[float, float]


class Canvas:
    """A `box` is left, top, right, bottom; `points` alternate x and y."""

    def __init__(self) -> None:
        self.layer = Image.new("RGBA", (100 * SCALE, 100 * SCALE))
        self._draw = ImageDraw.Draw(self.layer)

    def draw_box(self, color: str, box: Sequence[float], radius: float = 0) -> None:
        self._draw.rounded_rectangle(_scale_values(box), radius * SCALE, color)

    def draw_ellipse(self, color: str, box: Sequence[float]) -> None:
        self._draw.ellipse(_scale_values(box), color)

    def draw_circle(self, color: str, x: float, y: float, radius: float) -> None:
        self._draw.circle(_scale_values((x, y)), radius * SCALE, color)

    def draw_ring(self, color: str, x: float, y: float, radius: float, width: float) -> None:
        self._draw.circle(_scale_values((x, y)), radius * SCALE, None, color, round(width * SCALE))

    def draw_arc(
        self, color: str, box: Sequence[float], start: float, end: float, width: float
    ) -> None:
        self._draw.arc(_scale_values(box), start, end, color, round(width * SCALE))

    def draw_line(self, color: str, points: Sequence[float], width: float) -> None:
        self._draw.line(_scale_values(points), color, round(width * SCALE))
        for x, y in _pair_values(points):
            self.draw_circle(color, x, y, width / 2)

    def draw_polygon(self, color: str, points: Sequence[float], rounding: float = 0.08) -> None:
        """`rounding` is the fraction of each edge that a corner takes, up to 0.25."""
        corners = _cut_corners(_pair_values(points), rounding)
        for _ in range(SMOOTHING_PASS_COUNT):
            corners = _cut_corners(corners, min(0.25, 2 * rounding))
        self._draw.polygon([(x * SCALE, y * SCALE) for x, y in corners], color)

    def draw_text(self, color: str, x: float, y: float, text: str, size: float) -> None:
        font = load_font(round(size * SCALE), "Bold")
        self._draw.text((x * SCALE, y * SCALE), text, color, font, anchor="mm")

    def draw_crest(self, color: str, x: float, y: float, radius: float) -> None:
        self.draw_ring(color, x, y, radius, radius * 0.2)
        self.draw_ring(color, x, y, radius * 0.62, radius * 0.14)
        self.draw_circle(color, x, y, radius * 0.25)

    def render_cover(self, backdrop_color: str) -> Image.Image:
        return _compose_scene(self.layer.reduce(2), backdrop_color)

    def render_close_up(self, backdrop_color: str) -> Image.Image:
        box = _scale_values((22, 20, 80, 78))
        size = (IMAGE_SIZE, IMAGE_SIZE)
        subject = self.layer.crop(box).resize(size, Image.Resampling.BILINEAR)
        return _compose_scene(subject, backdrop_color)


def _compose_scene(subject: Image.Image, backdrop_color: str) -> Image.Image:
    silhouette = subject.getchannel("A").reduce(SHADOW_REDUCTION).point(lambda alpha: alpha // 3)
    shadow = ImageChops.offset(silhouette, 1, 2).filter(ImageFilter.GaussianBlur(1.6))
    scene = Image.new("RGB", subject.size, backdrop_color)
    scene.paste("black", mask=shadow.resize(subject.size, Image.Resampling.BILINEAR))
    scene.paste(subject, mask=subject)
    return ImageChops.multiply(scene, _create_lighting())


@cache
def _create_lighting() -> Image.Image:
    """A soft spotlight from the upper left."""
    falloff = Image.radial_gradient("L").crop((70, 80, 246, 256))
    return falloff.point(lambda value: 255 - value // 6).resize((IMAGE_SIZE,) * 2).convert("RGB")


def _cut_corners(corners: list[Point], fraction: float) -> list[Point]:
    """One pass of Chaikin's algorithm."""
    return [
        (x + (next_x - x) * share, y + (next_y - y) * share)
        for (x, y), (next_x, next_y) in zip(corners, [*corners[1:], corners[0]], strict=True)
        for share in (fraction, 1 - fraction)
    ]


def _pair_values(values: Sequence[float]) -> list[Point]:
    return list(zip(values[::2], values[1::2], strict=True))


def _scale_values(values: Sequence[float]) -> tuple[int, ...]:
    return tuple(round(value * SCALE) for value in values)
