"""Pages full of what is rare elsewhere and hard to learn: writing that sits inside the print."""

from dataclasses import replace
from random import choice, choices, gauss, randint, random, uniform

import numpy as np

import figures
import questions
from library import LIBRARY, PINYIN
from page import Page, figure_row, finished
from sheet import CIRCLED, SIDE, Sheet
from style import childish_style
from wording import Token, answer, formula, fraction, number, words

NUMERALS = "一二三四五六七八九十甲乙丙个分"


def intricate(sheet: Sheet, length: int) -> list[Token]:
    """Chinese of many strokes, which is a blot when it is written small."""
    if sheet.language != "zh":
        return [words(sheet.language, length)]
    return ["".join(choices(LIBRARY.chinese[-choice([500, 1200, 1900]) :], k=length))]


def filler(sheet: Sheet, x: float, y: float) -> float:
    """A little print, of the simple signs that are easily taken along with the writing beside them."""
    signs = [number(), *("。。，、、" + NUMERALS if sheet.language == "zh" else ".,?")]
    tokens: list[Token] = [*choices(signs, k=randint(0, 3)), words(sheet.language, randint(1, 3))]
    return sheet.text(tokens[:: choice([1, -1])], x, y)


def crowded_blank(sheet: Sheet, x: float, y: float) -> float:
    em, count = sheet.em, choice([1, 2, 2, 3])
    start = sheet.text(["("], filler(sheet, x, y), y)
    end = start + em * (count * uniform(0.9, 1.3) + uniform(0, 0.7))
    text = intricate(sheet, count) if random() < 0.65 else answer(sheet.language)
    for again in range(choices([0, 1, 2], [1.5, 8, 1.5])[0]):
        baseline = y + em * (gauss(0.15, 0.12) - again * uniform(-1, 1.2))
        sheet.hand().write(text, start + em * uniform(-0.3, 0.3), baseline, end)
    return sheet.text([")"], end, y)


def marked_label(sheet: Sheet, x: float, y: float) -> float:
    labels = [choice(CIRCLED)] * 3 + [f"{choice('ABCD')}."] * 2 + [choice("ABCD"), f"{randint(1, 20)}."]
    labels += [f"{choice(NUMERALS[:6])}、"] * (sheet.language == "zh")
    if random() < 0.5:
        questions.choose(sheet, x, y)
    x = sheet.text([choice(labels)], x, y) + sheet.em * 0.3
    option = choice([number(), number(), words(sheet.language, 2), words(sheet.language, 3), fraction()])
    return sheet.text([option], x, y) + sheet.em * uniform(0.5, 2)


def parted_number(sheet: Sheet, x: float, y: float) -> float:
    """Pupils part long numbers with dashes or a stroke."""
    em, start = sheet.em, filler(sheet, x, y)
    end = sheet.text([str(randint(10**3, 10**5) * 10 ** randint(0, 3))], start, y)
    if random() < 0.7:
        at, lean, step = uniform(start, end), gauss(0, 0.1), choice([uniform(0.35, 0.7)] * 3 + [2])
        for top in np.arange(-uniform(0.9, 1.5), uniform(0.1, 0.6), step):
            down = np.array([top, top + step * uniform(0.4, 0.75)]) * em
            sheet.student.line(np.c_[at + lean * down + np.random.randn(2) * em * 0.04, y + down], 0.5)
    return end


def underlined_choice(sheet: Sheet, x: float, y: float) -> float:
    em, x = sheet.em, sheet.text(["("], filler(sheet, x, y), y)
    for _ in range(2):
        syllable = choice([*"bpmdtlgjxwy", "sh", "xi"]) + choice(PINYIN) + choice(["", "n", "ng"])
        start, x = x, sheet.text([choice([syllable, words(sheet.language, 2)])], x, y)
        if random() < 0.45:
            ends = np.array([(start, y), (x, y)]) + (0, em * uniform(0.15, 0.35))
            sheet.student.line(ends + np.random.randn(2, 2) * em * (0.12, 0.06), uniform(0.4, 1))
        x += em * 0.7
    return sheet.text([")"], x - em * 0.7, y)


def overwritten(sheet: Sheet, x: float, y: float) -> float:
    note = choice([intricate(sheet, randint(1, 4)), formula(1), answer(sheet.language)])
    hand = choice([sheet.student, sheet.teacher])
    hand.write(note, x + sheet.em * uniform(0, 3), y + sheet.em * gauss(0.2, 0.6))
    return filler(sheet, questions.phrase(sheet, x, y), y)


def continued(sheet: Sheet, x: float, y: float) -> float:
    """An answer that runs on from the print, in its line."""
    x = filler(sheet, x, y) + sheet.em * uniform(0, 0.8)
    text: list[Token] = [*intricate(sheet, randint(1, 3)), number()]
    return sheet.student.write(text[: randint(1, 2)], x, y)


def drill_rows(sheet: Sheet, left: float, y: float) -> float:
    drills = [crowded_blank, marked_label, parted_number, underlined_choice, overwritten, continued]
    drill = choices(drills, [4, 3.5, 1.2, 1.2, 2.2, 1.5])[0]
    for _ in range(randint(1, 2)):
        x, y = left, y + sheet.em * uniform(1.5, 2.4)
        while x < SIDE:
            x = choice([drill] * 4 + [filler])(sheet, x, y) + sheet.em * choice([0, uniform(0, 2.5)])
    return y + sheet.em * 0.5


def annotate(sheet: Sheet, top: float, bottom: float) -> None:
    for _ in range(randint(0, 5)):
        note = choice([intricate(sheet, randint(1, 4)), answer(sheet.language)])
        choice([sheet.student, sheet.teacher]).write(note, uniform(0, SIDE), uniform(top + sheet.em, bottom))


def annotated_figures(sheet: Sheet, left: float, y: float) -> float:
    annotate(sheet, y, bottom := figure_row(sheet, left, y))
    return bottom


def line_graphs(sheet: Sheet, left: float, y: float) -> float:
    """Straight printed lines, which differ from a slash or a tick only in being straight."""
    em, side = sheet.em, sheet.em * uniform(3, 7)
    for x in np.arange(left + em, SIDE, side * uniform(1.3, 2)).tolist():
        origin, cells = np.array([x, y + em / 2 + side]), randint(4, 8)
        for tip in ((side, 0), (0, -side)):
            sheet.arrow([origin, origin + tip])
        if random() < 0.45:
            figures.grid(sheet, x, y + em / 2, (side / cells,) * 2, (cells, cells), uniform(0.6, 1))
        knots = np.sort(np.random.uniform(0.25, 1, (choice([1, 1, 2]), 2)), 0) * (side, -side)
        sheet.stroke([origin - (0, choice([0, 0, side * random()])), *(origin + knots)], uniform(0.7, 1.6))
        figures.label(sheet, origin + (-em / 2, em / 2))
    return y + side + em


def wide_table(sheet: Sheet, left: float, y: float) -> float:
    height = sheet.em * uniform(2.4, 5)
    figures.table(sheet, left, y + sheet.em * 0.3, SIDE, height)
    annotate(sheet, y, y + height)
    return y + height + sheet.em * 0.3


ROWS = {
    drill_rows: 9, questions.prose: 2.5, questions.working: 3.2, questions.sums: 0.7, wide_table: 1,
    annotated_figures: 1.6, line_graphs: 0.35,
}  # fmt: skip


def make_drill() -> Page:
    sheet = Sheet()
    sheet.busy, sheet.language = 1, choices(["zh", "en", "ko"], [7, 1.5, 1.5])[0]
    for hand in (sheet.student, sheet.teacher):
        if random() < 0.45:
            size, gap = sheet.em * uniform(1, 1.6), uniform(-0.1, 0.06)
            hand.style = replace(childish_style(sheet.em), size=size, gap=gap, aspect=uniform(0.65, 1))
    y = uniform(-1.5, 0) * sheet.em
    sheet.restyle()
    while y < SIDE:
        sheet.colour = sheet.black
        y = choices(list(ROWS), list(ROWS.values()))[0](sheet, uniform(-2, 3) * sheet.em, y)
        if random() < 0.3:
            sheet.restyle()
    return finished(sheet)
