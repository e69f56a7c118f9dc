"""Science papers, whose slanted sans-serif symbols and smooth lines come nearest to a pen's."""

from random import choice, choices, randint, random, uniform

import cv2
import numpy as np
from numpy.typing import ArrayLike
from PIL import Image

import figures
import questions
import science
from drills import line_graphs
from library import ITALIC_FACES, SANS_FACES
from page import Page, backdrop, figure_row, finished
from sheet import SIDE, SQUARE, Sheet
from wording import UNITS, number


class TypesetSheet(Sheet):
    def __init__(self) -> None:
        super().__init__()
        self.language, self.busy = choices(["en", "zh"], [4, 1])[0], choice([0, 0.3, 0.3, 1])
        self.lines = np.zeros((SIDE, SIDE), np.uint8)
        self.restyle()
        self.colour = self.black
        if random() < 0.65:
            self.face = choice(SANS_FACES[:3])
            self.italic = choice(["LiberationSans-Italic"] * 3 + ["Carlito-Italic", choice(ITALIC_FACES)])

    def stroke(self, through: ArrayLike, weight: float = 1, dash: float = 0) -> None:
        """Without the steps of a plain sheet's lines, which would give them away as print."""
        if dash:
            return super().stroke(through, weight, dash)
        sixteenths = (np.array(through, float) * 16).astype(np.int32)
        width = max(1, round(self.rule * weight - 0.8))
        cv2.polylines(self.lines, [sixteenths], False, 255, width, cv2.LINE_AA, 4)


def symbol(sheet: Sheet, x: float, y: float) -> float:
    for letter in choices("abcdefghikmnpqrstuvwxyzABCEFIKLMNPQRTVWXY", k=choice([1, 1, 1, 2, 3])):
        face, sheet.face = sheet.face, sheet.italic
        x, sheet.face = sheet.text([letter], x, y), face
        if random() < 0.35:
            x = sheet.text([("sup", choice([*"22230ABXY", "-1", "-2"]))], x, y)
    return x


def equation(sheet: Sheet, x: float, y: float) -> float:
    x = symbol(sheet, x, y)
    for _ in range(choice([0, 1, 1, 2, 3])):
        x = sheet.text([choice([" = ", " = ", " + ", " / ", " - "])], x, y)
        x = symbol(sheet, x, y) if random() < 0.7 else sheet.text([f"{number()} {choice(UNITS)}"], x, y)
    return x


def equations(sheet: Sheet, left: float, y: float) -> float:
    is_displayed = random() < 0.5
    for _ in range(randint(1, 3)):
        x, y = left, y + sheet.em * uniform(1.3, 2.6)
        while x < SIDE:
            if sheet.writes(0.1):
                x = questions.blank(sheet, x, y)
            x = x + sheet.em * uniform(1.5, 6) if is_displayed else questions.phrase(sheet, x, y)
            x = equation(sheet, x, y) + sheet.em * 0.3
    return y + sheet.em * 0.6


def mechanism(sheet: Sheet, left: float, y: float) -> float:
    """Rods and blocks at any angle, with their labels on long leader lines."""
    em, height = sheet.em, sheet.em * uniform(5, 11)
    for _ in range(randint(2, 4)):
        at = np.array([uniform(left, SIDE), y + height * uniform(0.3, 0.7)])
        rod, block = (
            (SQUARE - 0.5) * (uniform(4, 16), choice([0, 0.25, 0.45])),
            (SQUARE - 0.5) * uniform(1, 5),
        )
        pivot = np.array([(0, 0), (0.5, 1), (-0.5, 1), (0, 0)])
        sheet.stroke(
            choice([rod, rod, block, pivot]) @ figures.turn(uniform(-0.8, 0.8)) * em + at, uniform(1, 1.6)
        )
        tip = at + np.random.uniform(-1, 1, 2) * (em * 5, height * 0.3)
        choice([sheet.stroke, sheet.stroke, sheet.arrow])([at, tip], uniform(0.5, 1))
        if random() < 0.5:
            symbol(sheet, tip[0] + em * 0.2, tip[1])
        else:
            figures.label(sheet, tip + (em * 0.5, 0))
    if random() < 0.4:
        ground = np.arange(0, em * uniform(4, 12), em * uniform(0.3, 0.5)) + uniform(0, SIDE / 2)
        sheet.stroke([(ground[0], y + height), (ground[-1], y + height)])
        for x in ground:
            sheet.stroke([(x, y + height), (x - em * 0.45, y + height + em * 0.45)], 0.7)
    choice([science.apparatus, science.forces, science.graph])(
        sheet, uniform(0, SIDE), y, height * 1.4, height
    )
    return y + height + em


ROWS = {
    equations: 4, mechanism: 2.5, figure_row: 2, line_graphs: 0.7, questions.prose: 1, questions.options: 0.6,
    questions.working: 1.2,
}  # fmt: skip


def make_typeset() -> Page:
    sheet, y = TypesetSheet(), 0.0
    while y < SIDE:
        y = choices(list(ROWS), list(ROWS.values()))[0](sheet, uniform(-2, 3) * sheet.em, y)
    sheet.image.paste(sheet.black, mask=Image.fromarray(sheet.lines))
    if random() < 0.3:
        backdrop(sheet)
    return finished(sheet)
