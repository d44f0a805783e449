from seed.marketplace.canvas import Canvas

BLACK, CHARCOAL, SLATE, STEEL = "#15171C", "#282C35", "#414754", "#A9B1BF"
GOLD, PALE_GOLD, DARK_GOLD = "#FFCC00", "#FFE066", "#D9A400"
WHITE, CREAM, SAND = "#FFFFFF", "#FBF3DF", "#E6D9B8"
NAVY, BLUE, PALE_BLUE = "#1B2C52", "#2B4680", "#4869B0"
RED, DARK_RED = "#D8402F", "#A92C20"
GREEN, DARK_GREEN = "#3F6B4F", "#2D4F3A"


def draw_hoodie(canvas: Canvas) -> None:
    canvas.draw_polygon(BLACK, (38, 25, 24, 31, 12, 72, 22, 75, 34, 46))
    canvas.draw_polygon(BLACK, (62, 25, 76, 31, 88, 72, 78, 75, 66, 46))
    canvas.draw_polygon(GOLD, (13, 70, 23, 73, 21.5, 78, 12.5, 75.5))
    canvas.draw_polygon(GOLD, (87, 70, 77, 73, 78.5, 78, 87.5, 75.5))
    canvas.draw_box(BLACK, (31, 76, 69, 85), 2)
    canvas.draw_polygon(CHARCOAL, (40, 24, 60, 24, 71, 30, 70, 81, 30, 81, 29, 30), 0.04)
    canvas.draw_polygon(SLATE, (41, 11, 59, 11, 68, 27, 50, 39, 32, 27), 0.22)
    canvas.draw_polygon(BLACK, (43, 16, 57, 16, 61, 25, 50, 35, 39, 25), 0.22)
    canvas.draw_line(CREAM, (45, 34, 44.5, 42), 0.9)
    canvas.draw_line(CREAM, (55, 34, 55.5, 40), 0.9)
    canvas.draw_crest(GOLD, 50, 49.5, 6.5)
    canvas.draw_text(GOLD, 50, 60, "NORTHGATE", 4)
    canvas.draw_polygon(SLATE, (40, 66, 60, 66, 65, 77, 35, 77))


def draw_jacket(canvas: Canvas) -> None:
    canvas.draw_polygon(WHITE, (36, 20, 22, 26, 11, 74, 22, 77, 34, 42))
    canvas.draw_polygon(WHITE, (64, 20, 78, 26, 89, 74, 78, 77, 66, 42))
    canvas.draw_polygon(CHARCOAL, (17.5, 46, 27, 48, 22, 65, 13.5, 63), 0.2)
    canvas.draw_polygon(CHARCOAL, (82.5, 46, 73, 48, 78, 65, 86.5, 63), 0.2)
    canvas.draw_polygon(
        BLUE, (41, 17, 59, 17, 71, 23, 68, 55, 71, 86, 29, 86, 32, 55, 29, 23), 0.04
    )
    canvas.draw_polygon(RED, (31.7, 54, 68.3, 54, 68.8, 61, 31.2, 61), 0)
    canvas.draw_polygon(CHARCOAL, (29, 23, 41, 19, 45, 30, 43, 43, 31, 43))
    canvas.draw_polygon(NAVY, (39, 15, 61, 15, 56, 25, 44, 25), 0.2)
    canvas.draw_box(WHITE, (47.5, 24, 52.5, 86), 0.6)
    for y in range(31, 80, 11):
        canvas.draw_circle(CHARCOAL, 50, y, 1.5)
    canvas.draw_crest(GOLD, 61, 35, 4.2)
    canvas.draw_box(NAVY, (34, 67, 44, 79), 1.5)


def draw_cap(canvas: Canvas) -> None:
    canvas.draw_ellipse(GOLD, (53, 23, 61, 28))
    canvas.draw_polygon(
        CHARCOAL, (28, 62, 30, 36, 46, 25, 70, 25, 85, 40, 87, 64, 84, 66, 55, 68), 0.25
    )
    canvas.draw_polygon(BLACK, (60, 25, 71, 26, 85, 40, 87, 64, 84, 66, 68, 68, 71, 44), 0.25)
    canvas.draw_polygon(DARK_GOLD, (31, 55, 8, 69, 12, 75, 28, 72, 50, 81, 73, 66, 52, 58), 0.22)
    canvas.draw_polygon(GOLD, (31, 53, 8, 67, 12, 73, 28, 70, 50, 79, 73, 65, 52, 56), 0.22)
    canvas.draw_crest(GOLD, 48, 42, 8)
    canvas.draw_ring(SLATE, 76, 41, 1.2, 0.5)


def draw_glove(canvas: Canvas) -> None:
    for x, top, lean in ((39, 23, -2), (49, 18, 0), (59, 21, 2), (68, 30, 4)):
        canvas.draw_line(BLUE, (x + lean, top, x, 48), 9)
    canvas.draw_line(BLUE, (21, 47, 29, 57, 40, 64), 10)
    canvas.draw_polygon(BLUE, (34, 40, 74, 42, 70, 76, 37, 76), 0.12)
    canvas.draw_polygon(CHARCOAL, (37, 41, 71, 43, 68, 69, 39, 69), 0.16)
    for row_index in range(6):
        for column_index in range(7 - row_index % 2):
            x = 42.5 + 3.7 * column_index + 1.85 * (row_index % 2)
            canvas.draw_circle(STEEL, x, 47 + 3.4 * row_index, 0.6)
    canvas.draw_box(NAVY, (36, 72, 71, 86), 3)
    canvas.draw_box(GOLD, (36, 77, 71, 80))


def draw_target_card(canvas: Canvas, black_radius: float, ring_width: float) -> None:
    canvas.draw_polygon(SAND, (14, 24, 77, 14, 87, 77, 24, 87), 0.01)
    canvas.draw_box(CREAM, (18, 18, 82, 82), 1)
    canvas.draw_circle(BLACK, 50, 50, black_radius)
    for index in range(1, 10):
        radius = index * ring_width
        canvas.draw_ring(CREAM if radius < black_radius else BLACK, 50, 50, radius, 0.3)


def draw_rifle_targets(canvas: Canvas) -> None:
    draw_target_card(canvas, black_radius=18, ring_width=3)
    canvas.draw_circle(CREAM, 50, 50, 0.5)
    canvas.draw_box(GOLD, (58, 72, 88, 83), 2)
    canvas.draw_text(BLACK, 73, 77.5, "250 ×", 7)


def draw_pistol_targets(canvas: Canvas) -> None:
    draw_target_card(canvas, black_radius=13, ring_width=3.25)
    canvas.draw_ring(CREAM, 50, 50, 1.3, 0.3)
    canvas.draw_box(RED, (58, 72, 88, 83), 2)
    canvas.draw_text(WHITE, 73, 77.5, "100 ×", 7)


def draw_ear_defenders(canvas: Canvas) -> None:
    canvas.draw_arc(STEEL, (22, 17, 78, 81), 170, 10, 2)
    canvas.draw_arc(CHARCOAL, (20, 14, 80, 80), 205, 335, 7.5)
    canvas.draw_arc(SLATE, (21, 15, 79, 79), 230, 310, 1.5)
    for shell_left, cushion_left in ((13, 29), (65, 59)):
        canvas.draw_box(DARK_GOLD, (shell_left, 47, shell_left + 22, 82), 10)
        canvas.draw_box(GOLD, (shell_left, 47, shell_left + 22, 78), 10)
        canvas.draw_box(BLACK, (cushion_left, 44, cushion_left + 12, 85), 5.5)
        canvas.draw_line(SLATE, (cushion_left + 4, 51, cushion_left + 4, 76), 1.2)
    for x in (22.5, 77.5):
        canvas.draw_line(CHARCOAL, (x, 45, x, 62), 3)
        canvas.draw_circle(CHARCOAL, x, 63, 3.4)
        canvas.draw_circle(STEEL, x, 63, 1.3)


def draw_glasses(canvas: Canvas) -> None:
    canvas.draw_line(SLATE, (13, 45, 30, 27, 36, 27, 40, 32), 3)
    canvas.draw_line(SLATE, (87, 45, 70, 27, 64, 27, 60, 32), 3)
    canvas.draw_polygon("#FFAE1F", (11, 43, 51, 45, 42, 71, 14, 67), 0.18)
    canvas.draw_polygon("#FFAE1F", (89, 43, 49, 45, 58, 71, 86, 67), 0.18)
    for x in (21, 62):
        canvas.draw_line(PALE_GOLD, (x + 7, 51, x, 62), 3)
        canvas.draw_line(PALE_GOLD, (x + 12, 52, x + 6, 62), 1)
    canvas.draw_polygon(BLACK, (9, 41, 50, 42, 91, 41, 89, 48, 50, 48, 11, 48))
    canvas.draw_line(BLACK, (45, 59, 48, 49, 52, 49, 55, 59), 2.6)
    canvas.draw_line(GOLD, (13, 44.5, 18, 44.5), 1.2)
    canvas.draw_line(GOLD, (82, 44.5, 87, 44.5), 1.2)


def draw_range_bag(canvas: Canvas) -> None:
    canvas.draw_arc(BLACK, (34, 19, 66, 57), 180, 0, 2.6)
    canvas.draw_box(BLACK, (9, 46, 91, 74), 6)
    canvas.draw_polygon(CHARCOAL, (18, 35, 82, 35, 87, 79, 13, 79), 0.1)
    canvas.draw_line(STEEL, (21, 41, 79, 41), 0.7)
    canvas.draw_box(BLACK, (15, 73, 85, 80), 3)
    canvas.draw_arc(GOLD, (29, 23, 71, 67), 180, 0, 3.5)
    canvas.draw_box(GOLD, (29, 44.5, 32.5, 73))
    canvas.draw_box(GOLD, (67.5, 44.5, 71, 73))
    canvas.draw_box(BLACK, (42, 22, 58, 28), 2.5)
    canvas.draw_box(SLATE, (36, 49, 64, 70), 3)
    canvas.draw_line(STEEL, (39, 52.5, 61, 52.5, 61, 55), 0.6)
    canvas.draw_crest(GOLD, 50, 61.5, 5.5)


def draw_backpack(canvas: Canvas) -> None:
    canvas.draw_arc(BLACK, (42, 11, 58, 29), 180, 0, 2.2)
    canvas.draw_box(DARK_GREEN, (19, 53, 81, 82), 5)
    canvas.draw_box(GREEN, (26, 19, 74, 70), 19)
    canvas.draw_box(GREEN, (26, 45, 74, 87), 7)
    canvas.draw_arc(DARK_GREEN, (30, 23, 70, 62), 175, 5, 1)
    canvas.draw_crest(CREAM, 50, 41, 7)
    canvas.draw_box(DARK_GREEN, (32, 56, 68, 80), 4)
    canvas.draw_line(SAND, (35, 62, 65, 62), 0.8)
    canvas.draw_line(GOLD, (60, 62, 60, 68), 1.6)
    canvas.draw_box("#8A5A34", (26, 82, 74, 88), 2.8)


def draw_kneeling_roll(canvas: Canvas) -> None:
    canvas.draw_arc(BLACK, (34, 24, 58, 46), 180, 0, 2.2)
    canvas.draw_ellipse(CHARCOAL, (11, 34, 31, 72))
    canvas.draw_box(CHARCOAL, (21, 34, 28, 72))
    canvas.draw_ellipse(RED, (18, 34, 38, 72))
    canvas.draw_box(RED, (28, 34, 77, 72))
    canvas.draw_line("#EE7060", (29, 41, 66, 41), 2.4)
    canvas.draw_line(DARK_RED, (28, 69, 76, 69), 5.6)
    canvas.draw_text(WHITE, 44, 54, "NORTHGATE", 5.4)
    canvas.draw_ellipse(BLACK, (65, 34, 89, 72))
    canvas.draw_ellipse(SLATE, (68, 37, 87, 69))
    canvas.draw_line(GOLD, (75, 44, 80, 48, 75, 53, 80, 58, 75, 62), 0.9)


def draw_diary(canvas: Canvas) -> None:
    canvas.draw_polygon(RED, (32, 80, 37, 80, 37, 92, 34.5, 89.5, 32, 92), 0)
    canvas.draw_box(NAVY, (21, 16, 71, 86), 3)
    canvas.draw_box(CREAM, (23, 16, 69.5, 84), 2)
    canvas.draw_box(BLUE, (20, 13, 68, 82), 3)
    canvas.draw_box(NAVY, (20, 13, 26, 84), 2)
    canvas.draw_box(GOLD, (61, 13, 63.5, 82))
    canvas.draw_crest(GOLD, 43.5, 39, 10)
    canvas.draw_text(WHITE, 43.5, 58, "TRAINING", 5.5)
    canvas.draw_text(WHITE, 43.5, 64.5, "DIARY", 5.5)
    canvas.draw_polygon(SAND, (77, 74, 82, 74, 79.5, 84), 0)
    canvas.draw_box(GOLD, (77, 26, 82, 74))
    canvas.draw_box(BLACK, (77, 21, 82, 28), 1)


def draw_timer(canvas: Canvas) -> None:
    canvas.draw_box(RED, (26, 22, 40, 30), 2)
    canvas.draw_box(CHARCOAL, (62, 23, 74, 30), 2)
    canvas.draw_box(DARK_GOLD, (15, 28, 85, 79), 9)
    canvas.draw_box(GOLD, (15, 26, 85, 75), 9)
    canvas.draw_box(BLACK, (21, 32, 79, 58), 4.5)
    canvas.draw_text("#7DF5AE", 50, 45, "75:00", 17)
    for x in (33, 50, 67):
        canvas.draw_box(CHARCOAL, (x - 6, 63, x + 6, 69), 2.8)


def draw_mug(canvas: Canvas) -> None:
    canvas.draw_ring(CREAM, 69, 51, 16, 5)
    canvas.draw_box(WHITE, (20, 27, 69, 72))
    canvas.draw_ellipse(WHITE, (20, 63, 69, 81))
    canvas.draw_ellipse(BLACK, (19, 20, 70, 34))
    canvas.draw_ellipse(GOLD, (21, 21.5, 68, 32.5))
    canvas.draw_ellipse("#5A3620", (24, 25.5, 65, 32.5))
    canvas.draw_crest(BLACK, 44.5, 52, 11.5)
    canvas.draw_circle(DARK_GOLD, 44.5, 52, 3)
    canvas.draw_text(BLACK, 44.5, 69.5, "NORTHGATE", 4.8)


def draw_bottle(canvas: Canvas) -> None:
    canvas.draw_ring(BLACK, 50, 14, 6, 1.8)
    canvas.draw_box(STEEL, (43, 22, 57, 30))
    canvas.draw_box(BLACK, (41, 15, 59, 24), 2.5)
    canvas.draw_box(BLUE, (35, 27, 65, 70), 12)
    canvas.draw_box(STEEL, (35, 74, 65, 91), 5)
    canvas.draw_box(BLUE, (35, 44, 65, 85))
    canvas.draw_line(PALE_BLUE, (38.8, 40, 38.8, 80), 1.8)
    canvas.draw_crest(GOLD, 51, 55, 8)
    canvas.draw_text(WHITE, 51, 69, "10.9", 6.5)
