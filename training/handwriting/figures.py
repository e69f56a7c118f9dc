"""Tables, geometry and pictures. Each fills the box at (x, y), and may be written on."""

from random import choice, gauss, randint, random, uniform

import numpy as np
from PIL import Image, ImageDraw

from library import font
from pictures import picture
from shapes import spline
from sheet import CIRCLE, SIDE, SQUARE, Sheet, tint
from wording import UNITS, answer, number, words


def turn(angle: float) -> np.ndarray:
    return np.array([(np.cos(angle), np.sin(angle)), (-np.sin(angle), np.cos(angle))])


def label(sheet: Sheet, at: np.ndarray) -> None:
    text = choice([*"ABCDEFOPQRXxyθα0", number(), f"{number()} {choice(UNITS)}", words(sheet.language, 2)])
    sheet.text([text], at[0] - sheet.em * 0.3, at[1] + sheet.em * 0.3, uniform(0.65, 1.1))
    if sheet.writes(0.15):
        x, y = at + np.random.randn(2) * sheet.em * 1.5
        sheet.hand().write([number()], x, y)


def shade(sheet: Sheet, corners: np.ndarray) -> None:
    if random() < 0.7:
        return sheet.fill(corners, tint(choice([sheet.black, sheet.accent]), uniform(0.12, 0.85)))
    area, hatching = Image.new("L", (SIDE, SIDE)), Image.new("L", (SIDE, SIDE))
    ImageDraw.Draw(area).polygon(corners.ravel().tolist(), 255)
    lean, pen = choice([-SIDE, SIDE]), ImageDraw.Draw(hatching)
    for x in range(-SIDE, 2 * SIDE, randint(8, 20)):
        pen.line((x, 0, x + lean, SIDE), 255, round(sheet.rule * 0.8))
    sheet.image.paste(sheet.colour, mask=Image.composite(hatching, area, area))


def grid(
    sheet: Sheet, x: float, y: float, cell: tuple[float, float], count: tuple[int, int], weight: float
) -> None:
    dash = sheet.em * 0.25 * (weight < 1 and random() < 0.3)
    right, bottom = x + count[0] * cell[0], y + count[1] * cell[1]
    for at in np.linspace(x, right, count[0] + 1):
        sheet.stroke([(at, y), (at, bottom)], weight, dash)
    for at in np.linspace(y, bottom, count[1] + 1):
        sheet.stroke([(x, at), (right, at)], weight, dash)


def table(sheet: Sheet, x: float, y: float, width: float, height: float) -> None:
    em = sheet.em
    across, down = em * uniform(1.6, 6), em * uniform(1.3, 2.4)
    count = max(1, int(width / across)), max(1, int(height / down))
    if random() < 0.25:
        sheet.fill(SQUARE * (count[0] * across, down) + (x, y), tint(sheet.accent, uniform(0.1, 0.3)))
    grid(sheet, x, y, (across, down), count, 1)
    for column, row in np.ndindex(count):
        left, baseline = x + column * across + em * 0.4, y + (row + 0.5) * down + em * 0.35
        if column and row and sheet.writes(0.5):
            sheet.student.write(answer(sheet.language), left, baseline, left + across * 0.6)
        elif random() < 0.1:
            picture(sheet, left, y + (row + 0.1) * down, across * 0.7, down * 0.8)
        elif random() < 0.85:
            wording = words(sheet.language, 2)[: int(across / em - 0.5) * (1 + (sheet.language == "en"))]
            sign = choice("一二三四五六七八九十甲乙丙" if sheet.language == "zh" else "ABCDxy")
            sheet.text([choice([number(), wording, sign, sign])], left, baseline, 0.9)


def outlines(aspect: float) -> tuple[list[np.ndarray], np.ndarray]:
    """The lines of a shape within about -1 to 1, and the places of its labels."""
    angles = np.sort(np.random.rand(randint(3, 6))) * 6.28
    corners, kind = np.c_[np.cos(angles), np.sin(angles)], randint(0, 8)
    if kind < 3:
        chords = [corners[[0, 2]], np.array([corners[1], (0, 0)]), CIRCLE[:12] * 0.2 + corners[0]]
        return [np.vstack([corners, corners[:1]]), *chords, *[CIRCLE] * (kind == 2)], corners
    if kind == 3:  # a cylinder or a cone
        radius, top = uniform(0.4, 1), choice([0, 1, 1])
        sides = [np.array([(u * radius * top, -0.75), (u * radius, 0.75)]) for u in (-1, 1)]
        ends = [CIRCLE * (radius, 0.22) + (0, 0.75), CIRCLE * (radius * top, 0.22 * top) - (0, 0.75)]
        return ends + sides, corners[:2]
    if kind == 4:  # a cuboid
        front = SQUARE * (uniform(0.8, 1.5), uniform(0.6, 1.3)) - (1, 0.4)
        edges = [np.array([corner, corner + (0.4, -0.4)]) for corner in front[:4]]
        return [front, front + (0.4, -0.4), *edges], front[:4]
    if kind == 5:  # a number line under a brace
        ticks = [np.array([(u, 0), (u, -0.12)]) for u in np.linspace(-aspect, aspect, randint(5, 22))]
        brace = np.c_[np.array([-1, -0.95, -0.05, 0, 0.05, 0.95, 1]) * aspect, [1, 2, 2, 3, 2, 2, 1]] / (1, 9)
        return [np.array([(-aspect, 0), (aspect, 0)]), brace, *ticks], np.array([(0, 0.5)])
    if kind == 6:  # a pie
        return [CIRCLE, *[np.array([(0, 0), corner]) for corner in corners]], corners * 0.5
    if kind == 7:  # a speech bubble
        bubble = np.sign(CIRCLE) * abs(CIRCLE) ** uniform(0.3, 1) * (aspect, 0.55)
        return [np.vstack([bubble[:14], [(0.6, 0.9)], bubble[16:]])], np.array([(-0.5, 0), (0.2, 0)])
    blob = spline(CIRCLE[::8] * np.random.uniform(0.6, 1.1, (9, 1)), 80)
    return [np.vstack([blob, blob[:1]])], corners[:2]


def geometry(sheet: Sheet, x: float, y: float, width: float, height: float) -> None:
    radius, centre = min(width, height) * 0.45, np.array([x + width / 2, y + height / 2])
    lines, places = outlines(width / radius / 2.2)
    lines = [points * radius + centre for points in lines]
    if sheet.writes(0.14):
        for points in lines:
            sheet.student.line(points, uniform(1, 1.8))
        for at in places[:3] * radius * 1.2 + centre:
            sheet.student.write(answer("en"), at[0], at[1], at[0] + sheet.em)
        return
    if len(lines[0]) > 2 and random() < 0.35:
        shade(sheet, lines[0][: choice([3, 17, 33, 99])])
    weight = uniform(0.8, 2)
    for points in lines:
        sheet.stroke(points, weight, sheet.em * 0.3 * (random() < 0.13))
    for place in places:
        label(sheet, place * (radius + sheet.em * 0.5) + centre)
    if sheet.writes(0.25):  # a line that the student adds
        sheet.student.line([places[0] * radius + centre, centre + np.random.randn(2) * radius / 2], 1.3)


def cubes(sheet: Sheet, x: float, y: float, width: float, height: float) -> None:
    edge = min(height / 3.2, sheet.em * uniform(0.7, 1.5))
    depth = np.array([0.4, -0.4]) * edge
    for column in range(min(4, int(width / edge))):
        for row in range(randint(1, 3)):
            front = SQUARE * edge + (x + column * edge, y + height - (row + 1) * edge)
            sides = [np.array([a, b, b + depth, a + depth, a]) for a, b in (front[:2], front[1:3])]
            for face, darkness in zip([front, *sides], (0, 0.2, 0.45)):
                sheet.fill(face, tint(sheet.accent, darkness * (sheet.em % 3 == 0)))
                sheet.stroke(face)


def cards(sheet: Sheet, x: float, y: float, width: float, height: float) -> None:
    """Numbered cards or balls, lying askew."""
    em, rounding = sheet.em, sheet.em * choice([0, 0.25, 0.25, 1])
    for left in np.arange(x, x + width - em, em * 2.2):
        card = Image.new("L", (3 * em, 3 * em))
        pen = ImageDraw.Draw(card)
        pen.rounded_rectangle((em * 0.8, em * 0.6, em * 2.2, em * 2.4), rounding, 0, 255, round(sheet.rule))
        pen.text((em * 1.5, em * 1.5), choice("0123456789ABC"), 255, font(sheet.face, em), anchor="mm")
        corner = int(left), int(y + uniform(0, 1) * (height - 3 * em))
        sheet.image.paste(sheet.colour, corner, card.rotate(gauss(0, 20), Image.Resampling.BILINEAR))


def illustration(sheet: Sheet, x: float, y: float, width: float, height: float) -> None:
    """One picture or a scene of several, sometimes framed, sometimes labelled on a leader line."""
    count = choice([1, 1, 2, randint(3, 9)])
    for _ in range(count):
        share = uniform(0.5, 1) if count == 1 else uniform(0.3, 0.7)
        left, top = x + uniform(0, 1 - share) * width, y + uniform(0, 1 - share) * height
        picture(sheet, left, top, width * share, height * share)
    if random() < 0.15:
        sheet.stroke(SQUARE * (width, height) + (x, y))
    if random() < 0.4:
        tip = np.array([x + width * uniform(0.7, 1), y + height * uniform(0, 0.3)])
        sheet.stroke([(x + width / 2, y + height / 2), tuple(tip)])
        label(sheet, tip + (sheet.em * 0.4, 0))


def squared(sheet: Sheet, x: float, y: float, width: float, height: float) -> None:
    """Squared paper with a printed shape, and one that the student draws and hatches."""
    cell = sheet.em * uniform(0.7, 1.3)
    count = max(2, int(width / cell)), max(2, int(height / cell))
    grid(sheet, x, y, (cell, cell), count, uniform(0.6, 1.1))
    shapes = [np.random.randint(0, np.add(count, 1), (3, 2))[[0, 1, 2, 0]] * cell + (x, y) for _ in range(2)]
    sheet.stroke(shapes[0], uniform(1, 2))
    if sheet.writes(0.8):
        sheet.student.line(shapes[1])
        for share in np.linspace(0.15, 0.9, choice([0, randint(4, 9)])):
            sheet.student.line(shapes[1][0] + (shapes[1][1:3] - shapes[1][0]) * share)
