"""Lays out one generated page, as layers that camera.py prints, inks and photographs."""

from random import choice, choices, gauss, randint, random, uniform

import numpy as np
from PIL import Image, ImageChops, ImageDraw

import figures
import questions
import science
from grain import noise
from library import font
from sheet import ACCENTS, CIRCLE, SIDE, Sheet, tint
from wording import formula, number, words

# The print in colour, and the ink of three writers.
Page = tuple[np.ndarray, list[np.ndarray]]

FIGURES = {
    figures.table: 2, figures.geometry: 3, figures.cubes: 0.4, figures.cards: 0.5, figures.squared: 0.6,
    figures.illustration: 7, science.graph: 2.8, science.circuit: 1.2, science.apparatus: 2.6,
    science.forces: 1.3,
}  # fmt: skip


def figure_row(sheet: Sheet, left: float, y: float) -> float:
    em = sheet.em
    height = em * choice([uniform(2.6, 4.5), uniform(3, 6), uniform(4, 11)])
    while left < SIDE * 0.85:
        draw = choices(list(FIGURES), list(FIGURES.values()))[0]
        width = height * (uniform(1.5, 4) if draw is figures.table else uniform(0.9, 1.8))
        if sheet.writes(0.12):
            sheet.hand().write(formula(3), left, y + height / 2, left + width)
        else:
            draw(sheet, left, y + em * 0.5, width, height)
        left += width + em * choice([uniform(0.3, 2), uniform(1, 4)])
    return y + height + em * 0.8


def gap(sheet: Sheet, left: float, y: float) -> float:
    """Room to work in, with a lone number that is printed or written."""
    height = sheet.em * uniform(2, 8)
    write = sheet.hand().write if sheet.writes(0.7) else sheet.text
    write([choice([number(), choice("ABCDPQ")])], uniform(left, SIDE), y + height * 0.7)
    return y + height


ROWS = {
    questions.prose: 4.5, questions.sums: 1.2, questions.options: 2.4, questions.working: 4.5,
    figure_row: 3.4, questions.column_sums: 0.3, questions.listing: 0.15, questions.heading: 0.6,
    questions.matching: 0.25, gap: 0.4,
}  # fmt: skip


def margin(sheet: Sheet) -> None:
    """A margin or a rule between columns, sometimes with sideways print."""
    em, x = sheet.em, uniform(0, SIDE)
    if random() < 0.4:
        strip = Image.new("RGB", (SIDE, 2 * em), "white")
        text = "_______".join(words(sheet.language, 2) for _ in range(8))
        ImageDraw.Draw(strip).text((0, em / 3), text, sheet.colour, font(sheet.wide_face, em))
        sheet.image.paste(strip.transpose(Image.Transpose.ROTATE_90), (int(x) - 2 * em, 0))
    sheet.stroke([(x, 0), (x, SIDE)], uniform(1, 2), choice([0, em * 0.3]))


def backdrop(sheet: Sheet) -> None:
    """What lies behind the print: a watermark, a notebook's ruling, or highlighter."""
    em, kind = sheet.em, random()
    layer = Image.new("RGB", (SIDE, SIDE), "white")
    pen, colour = ImageDraw.Draw(layer), tint(choice([*ACCENTS, sheet.black]), uniform(0.08, 0.35))
    if kind < 0.45:
        face = font(sheet.wide_face, em * randint(1, 4))
        for x, y in np.random.rand(randint(1, 6), 2) * SIDE:
            pen.text(
                (x, y), words(choice(["zh", "en"]), 4), colour, face, anchor="mm", stroke_width=randint(0, 2)
            )
        pen.line((CIRCLE * em * uniform(2, 5) + np.random.rand(2) * SIDE).ravel().tolist(), colour, em // 5)
        layer = layer.rotate(uniform(-45, 45), Image.Resampling.BILINEAR, fillcolor="white")
    elif kind < 0.8:
        for at in range(0, SIDE, round(em * uniform(0.8, 2))):
            pen.line((0, at, SIDE, at), colour, 2)
            pen.line((at, 0, at, SIDE * (kind < 0.6)), colour, 2)
    else:
        for x, y in np.random.rand(3, 2) * SIDE:
            ink = choice([(255, 245, 110), (255, 190, 120), (170, 245, 150), (255, 180, 215)])
            pen.line((x, y, x + em * uniform(3, 12), y + gauss(0, 5)), ink, em)
    sheet.image.paste(ImageChops.multiply(sheet.image, layer))


def desk(sheet: Sheet) -> None:
    """The edge of the page, and what lies beyond it."""
    width = randint(10, 200)
    grain = np.sum([noise(224, blob) * uniform(0, 20) for blob in (2, 8, 40)], 0)
    colours = grain[..., None] + uniform(30, 230) + np.random.randn(3) * 20
    surface = Image.fromarray(colours.clip(0, 255).astype(np.uint8))
    box = choice([(0, 0, width, SIDE), (SIDE - width, 0, SIDE, SIDE), (0, SIDE - width, SIDE, SIDE)])
    sheet.image.paste(surface.resize((box[2] - box[0], box[3] - box[1])), box)


def marking(sheet: Sheet) -> None:
    """A tick, a score or a note, anywhere."""
    (x, y), size, kind = np.random.rand(2) * SIDE, sheet.em * uniform(0.8, 3), random()
    hand = choice([sheet.teacher] * 3 + [sheet.student])
    if kind < 0.2:
        sheet.hand().write([words(sheet.language, randint(2, 7))], x, y)
    elif kind < 0.4:
        hand.write([choice(["-", "+", ""]) + number()], x, y, scale=uniform(1, 3))
    else:
        mark = choice(["tick"] * 5 + ["cross", "ring", "slash", "doodle"])
        hand.mark(mark, x, y, size * uniform(1, 1.6), size * 0.8)


def make_page() -> Page:
    sheet = Sheet()
    only = choices([None, questions.working, figure_row], [17, 1.5, 1.5])[0]
    y = uniform(-1, 0.5) * sheet.em
    while y < SIDE:
        if random() < 0.3:
            sheet.restyle()
        row = only or choices(list(ROWS), list(ROWS.values()))[0]
        y = row(sheet, uniform(-2, 4) * sheet.em, y)
    return finished(sheet)


def finished(sheet: Sheet) -> Page:
    for extra, share in ((margin, 0.2), (backdrop, 0.2), (desk, 0.1)):
        if random() < share:
            extra(sheet)
    for _ in range(round(randint(0, 5) * sheet.busy)):
        marking(sheet)
    inks = [hand.ink(SIDE) for hand in (sheet.student, sheet.second, sheet.teacher)]
    return np.array(sheet.image), inks
