"""Drawings that take the role of fault photos in the demo hospital."""

from collections.abc import Callable
from io import BytesIO

from PIL import Image
from PIL.ImageDraw import ImageDraw

DrawPhoto = Callable[[ImageDraw], None]

PHOTO_SIZE = (1200, 900)
STEEL_COLOR = "#9aa3ad"
CASING_COLOR = "#f4f5f2"
OUTLINE_COLOR = "#b4bac0"
WATER_COLOR = "#6db3e6"


def render_photo(draw_photo: DrawPhoto) -> bytes:
    image = Image.new("RGB", PHOTO_SIZE)
    draw_photo(ImageDraw(image))
    output = BytesIO()
    image.save(output, "JPEG", quality=90)
    return output.getvalue()


def draw_tiled_wall(draw: ImageDraw, color: str) -> None:
    width, height = PHOTO_SIZE
    for left in range(0, width, 150):
        for top in range(0, height, 150):
            draw.rectangle((left, top, left + 150, top + 150), color, "#eef1f2", 2)


def draw_casing(draw: ImageDraw, box: tuple[int, int, int, int]) -> None:
    draw.rounded_rectangle([value + 14 for value in box], 40, "#a9b4b8")
    draw.rounded_rectangle(box, 40, CASING_COLOR, OUTLINE_COLOR, 4)


def draw_water_drops(draw: ImageDraw, *centers: tuple[int, int]) -> None:
    for x, y in centers:
        draw.polygon([(x, y - 40), (x - 15, y - 6), (x + 15, y - 6)], WATER_COLOR)
        draw.circle((x, y), 16, WATER_COLOR)


def draw_infusion_pump(draw: ImageDraw) -> None:
    draw_tiled_wall(draw, "#d5e3e1")
    draw.rectangle((580, 0, 620, 900), STEEL_COLOR)
    draw_casing(draw, (280, 200, 920, 700))
    draw.rounded_rectangle((520, 180, 680, 215), 14, "#ef4444")
    draw.rounded_rectangle((335, 260, 865, 530), 16, "#111c26")
    draw.rectangle((355, 285, 845, 380), "#dc2626")
    draw.text((600, 333), "OCCLUSION", "white", anchor="mm", font_size=64)
    draw.text((600, 455), "0.0 ml/h", "#8be9c0", anchor="mm", font_size=84)
    for index, color in enumerate(["#22a06b", STEEL_COLOR, STEEL_COLOR, "#f2b632", "#dc4446"]):
        draw.circle((390 + index * 105, 615), 38, color)


def draw_pump_label(draw: ImageDraw) -> None:
    draw.rectangle((0, 0, *PHOTO_SIZE), "#dfe2df")
    draw_casing(draw, (200, 200, 1000, 700))
    draw.text((600, 300), "BM-0412", "#1f2933", anchor="mm", font_size=88)
    for index in range(34):
        left = 280 + index * 19
        draw.rectangle((left, 390, left + 3 + index * index % 11, 550), "#1f2933")
    draw.text((600, 620), "SN 7731-20958", "#52606d", anchor="mm", font_size=52)


def draw_leaking_sink(draw: ImageDraw) -> None:
    draw_tiled_wall(draw, "#cfdde8")
    draw.rectangle((0, 760, 1200, 900), "#b9b4aa")
    draw.line([(600, 190), (600, 70), (700, 70), (700, 110)], STEEL_COLOR, 34, "curve")
    draw.line([(600, 340), (600, 540), (720, 540), (720, 450), (1200, 450)], "#87919b", 56, "curve")
    draw.rounded_rectangle((558, 440, 642, 480), 8, "#5f6b76")
    draw.chord((280, 20, 920, 380), 0, 180, CASING_COLOR, OUTLINE_COLOR, 4)
    draw.rounded_rectangle((250, 175, 950, 220), 20, "white", OUTLINE_COLOR, 4)
    draw_water_drops(draw, (600, 635), (606, 725))
    draw.ellipse((380, 785, 860, 875), WATER_COLOR)


def draw_air_conditioner(draw: ImageDraw) -> None:
    draw_tiled_wall(draw, "#e4ddcf")
    draw.ellipse((700, 380, 960, 860), "#cfc3a8")
    draw_casing(draw, (170, 190, 1030, 500))
    for top in range(395, 470, 26):
        draw.rounded_rectangle((220, top, 980, top + 14), 7, "#5f6b76")
    draw.rounded_rectangle((820, 245, 970, 335), 12, "#111c26")
    draw.text((895, 290), "E5", "#fb923c", anchor="mm", font_size=68)
    draw_water_drops(draw, (800, 590), (870, 670), (815, 770))


def draw_burnt_socket(draw: ImageDraw) -> None:
    draw_tiled_wall(draw, "#dde3d3")
    draw_casing(draw, (340, 190, 860, 710))
    draw.circle((600, 450), 190, "#e3e4df", OUTLINE_COLOR, 6)
    for radius, color in [(125, "#cdbfa5"), (92, "#8f7553"), (60, "#45362a")]:
        draw.ellipse((685 - radius * 0.75, 450 - radius * 1.5, 685 + radius * 0.75, 510), color)
    for x in (515, 685):
        draw.circle((x, 450), 28, "#16181b")
    for top in (262, 598):
        draw.rectangle((582, top, 618, top + 40), STEEL_COLOR)
