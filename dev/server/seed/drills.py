import math
from datetime import UTC, datetime, timedelta

from PIL import Image, ImageDraw

from seed.club import DemoClub
from seed.files import load_font, store_image
from tenring.extensions import db
from tenring.training.models import Drill, DrillAssignment, DrillImage
from tenring.users.models import User

# Drawn at twice the stored size, because Pillow does not antialias shapes.
CANVAS_SIZE = (1600, 1000)
CARD_COLOR = "#F3EBD8"
INK_COLOR = "#111111"
RING_COLOR = "#77746C"
GOLD_COLOR = "#FFCC00"

HOLD_HTML = (
    "<p>Train a <strong>quiet hold</strong> without thinking about the score.</p>"
    "<h2>Three rounds of ten</h2>"
    "<ol><li>Build your position with your eyes closed.</li>"
    "<li>Open them and correct with your <em>feet</em>, not your arms.</li>"
    "<li>Hold inside the nine ring for ten seconds, without firing.</li></ol>"
    "<p>Rest for two minutes between rounds.</p>"
)
SIGHT_HTML = (
    "<p>Keep an <strong>even ring of light</strong> around the aiming mark.</p>"
    "<ul><li>Fire 20 shots from a rest.</li><li>Call each shot before you look at the screen.</li>"
    "<li>Note how many calls were right.</li></ul>"
)
BREATHING_HTML = (
    "<p>Take two calm breaths, let half of the third out, and release the shot within "
    "<strong>eight seconds</strong>. If it takes longer, put the rifle down and start again.</p>"
)


def seed_drills(demo: DemoClub) -> None:
    squad, juniors = demo.adults[:8], demo.juniors
    breathing = _add_drill(demo, "Breathing rhythm", BREATHING_HTML)
    sight_picture = _add_drill(
        demo, "Sight picture and shot calling", SIGHT_HTML, _draw_sight_picture()
    )
    hold = _add_drill(demo, "Hold stability drill", HOLD_HTML, _draw_hold_trace())
    hold.video_url = "https://www.youtube.com/results?search_query=air+rifle+holding+drill"

    _assign_drill(demo, breathing, squad, due_in_days=-12, open_athletes=[])
    _assign_drill(
        demo, sight_picture, squad + juniors, due_in_days=-3, open_athletes=[squad[6], juniors[2]]
    )
    _assign_drill(
        demo, hold, [*squad, demo.junior], due_in_days=3, open_athletes=[*squad[::2], demo.junior]
    )


def _add_drill(
    demo: DemoClub, title: str, body_html: str, image: Image.Image | None = None
) -> Drill:
    drill = Drill(club_id=demo.club.id, author=demo.coach, title=title, body_html=body_html)
    if image:
        upload = store_image(demo.coach, "diagram.jpg", image.reduce(2))
        drill.images = [DrillImage(upload=upload, position=0)]
    db.session.add(drill)
    return drill


def _assign_drill(
    demo: DemoClub,
    drill: Drill,
    athletes: list[User],
    *,
    due_in_days: int,
    open_athletes: list[User],
) -> None:
    done_at = datetime.now(UTC) + timedelta(days=min(due_in_days, 0) - 1)
    db.session.add_all(
        DrillAssignment(
            drill=drill,
            user=athlete,
            coach=demo.coach,
            due_on=demo.club.today + timedelta(days=due_in_days),
            done_at=None if athlete in open_athletes else done_at,
        )
        for athlete in athletes
    )


def _draw_hold_trace() -> Image.Image:
    image = Image.new("RGB", CANVAS_SIZE, CARD_COLOR)
    draw = ImageDraw.Draw(image)
    draw.circle((800, 500), 440, fill=INK_COLOR)
    for radius in range(110, 1000, 110):
        draw.circle((800, 500), radius, outline=RING_COLOR, width=4)
    trace = []
    for step in range(400):
        amplitude = 45 + 370 * math.exp(-step / 110)
        trace.append((800 + amplitude * math.sin(step / 11), 500 - amplitude * math.cos(step / 15)))
    draw.line(trace, fill=GOLD_COLOR, width=9, joint="curve")
    return image


def _draw_sight_picture() -> Image.Image:
    image = Image.new("RGB", CANVAS_SIZE, INK_COLOR)
    draw = ImageDraw.Draw(image)
    for x, label, offset in ((300, "Too high", 34), (800, "Centred", 0), (1300, "Too low", -34)):
        color = CARD_COLOR if offset else GOLD_COLOR
        draw.circle((x, 450), 210, fill=color)
        draw.circle((x, 450), 125, outline=INK_COLOR, width=26)
        draw.circle((x, 450 + offset), 58, fill=INK_COLOR)
        draw.text((x, 770), label, fill=color, font=load_font(64, "SemiBold"), anchor="mm")
    return image
