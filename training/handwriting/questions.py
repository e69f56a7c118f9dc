"""Rows of a paper: questions with blanks, options, headings, and the student's working.

Each takes the left edge and the top, and returns its bottom.
"""

from random import choice, choices, gauss, randint, random, uniform

import numpy as np

import library
from library import PINYIN, SIGNS
from pictures import picture
from sheet import ACCENTS, CIRCLE, CIRCLED, SIDE, SQUARE, Sheet, tint
from wording import UNITS, Token, answer, code, formula, fraction, number, sentence, words

SMALL_MARKS = ["tick", "tick", "tick", "ring", "ring", "slash", "cross"]
LONG_MARKS = ["ring", "under", "under", "under", "strike", "scribble", "wave", "dashes", "dashes"]


def blank(sheet: Sheet, x: float, y: float) -> float:
    """Brackets, a line, a box or a character's square, usually filled in. Returns the next x."""
    em, kind = (
        sheet.em,
        choices(["()", "_", "...", "box", "ring", "square", "none"], [8, 3, 1, 1, 1, 1, 1])[0],
    )
    width = em * {"box": 1.2, "ring": 1.3, "square": 2}.get(kind, choice([uniform(1.2, 2.6), uniform(2, 5)]))
    if kind == "()":
        pair = choice(["()", "（）"]) if sheet.language == "zh" else "()"
        x = sheet.text([pair[0]], x, y)
        sheet.text([pair[1]], x + width, y)
    elif kind in ("_", "..."):
        sheet.stroke([(x, y + em * 0.15), (x + width, y + em * 0.15)], 1, em * 0.2 * (kind == "..."))
    elif kind != "none":
        corner = (x, y - em * 0.35 - width / 2)
        sheet.stroke((CIRCLE / 2 + 0.5 if kind == "ring" else SQUARE) * width + corner)
        for ends in [[(0, 0.5), (1, 0.5)], [(0.5, 0), (0.5, 1)]] * (kind == "square"):
            sheet.stroke(np.array(ends) * width + corner, 0.6, em * 0.2)
    if sheet.writes(0.85):
        start, baseline = x + uniform(-0.12, 0.35) * width, y + em * gauss(0.03, 0.13)
        for _ in range(choices([1, 2], [9, 1])[0]):  # sometimes gone over again
            sheet.hand().write(answer(sheet.language), start, baseline, x + width * uniform(0.6, 1))
    elif random() < 0.15:
        sheet.text(answer(sheet.language)[:1], x + width * 0.2, y)
    return x + width + em * 0.6 * (kind == "()")


def choose(sheet: Sheet, x: float, y: float) -> None:
    """Marks the option whose label starts at x."""
    em, kind = sheet.em, choice(SMALL_MARKS + ["scribble"] * (random() < 0.3))
    size = em * (uniform(0.5, 1.3) if kind == "tick" else uniform(0.45, 0.85))
    x, y = x + em * gauss(0.4, 0.13), y - em * gauss(0.36, 0.12)
    if kind == "tick":
        x, y = x + size * uniform(0.1, 0.7), y - size * uniform(0.2, 0.8)
    sheet.hand().mark(kind, x, y, size * uniform(0.85, 1.2), size)


def oddity(sheet: Sheet) -> list[Token]:
    """Print that is easily taken for an answer."""
    syllable = choice([*"bpmdtlgjxwy", "sh", "zh"]) + choice(PINYIN) + choice(["", "n", "ng"])
    marks = {"zh": "分", "ko": "점", "en": " marks"}[sheet.language]
    return choice([
        ["(", str(randint(1, 12)), marks, ")"], ["(", words(sheet.language, randint(1, 3)), number(), ")"],
        [fraction()], [fraction()], ["".join(choices(CIRCLED, k=randint(1, 3)))], [choice(SIGNS)],
        [choice(SIGNS), choice("ABCx2")], [choice("○□△☆▲●") * randint(1, 3)], [choice("<>?|{}[]/")],
        [choice("aijnx"), ("sup", choice(["ij", "k", "2"]))], [f"({syllable}  {syllable})"], ["...... "],
        [f"[{randint(1, 6)}]"], [words("en", 2)], [number(), " ", choice(UNITS)], [choice("ABCD")],
        [str(randint(1, 10**4) * 10 ** randint(1, 4))], [f"({syllable}  ", syllable[::-1], ")"],
    ])  # fmt: skip


def phrase(sheet: Sheet, x: float, y: float) -> float:
    em, start = sheet.em, x
    wording = words(sheet.language, randint(2, 9))
    x = sheet.bold(wording, x, y) if random() < 0.08 else sheet.text([wording], x, y)
    if sheet.language == "zh" and random() < 0.6:
        x = sheet.text([choice([choice("，，，。。。、、？：；《》！“”一二七八九十甲乙"), number()])], x, y)
    decoration, along = random(), np.linspace(start, x, 120)
    if decoration < 0.06:
        sheet.stroke([(start, y + em * 0.25), (x, y + em * 0.25)], 1, choice([0, 0, em * 0.3]))
    elif decoration < 0.075:
        sheet.stroke(np.c_[along, y + em * (0.3 + 0.06 * np.sin(along / em * uniform(10, 18)))])
    elif decoration < 0.11:
        sheet.draw.circle((start + em / 2, y + em * 0.35), em * 0.08, sheet.colour)
    return x


def line(sheet: Sheet, x: float, y: float, right: float, maths: float) -> None:
    em = sheet.em
    if random() < 0.35:
        label = choice([f"{randint(1, 30)}. ", f"({randint(1, 6)}) ", f"({choice('abc')})  "])
        if sheet.writes(0.2):
            choose(sheet, x, y)
        x = sheet.bold(label, x, y) if random() < 0.5 else sheet.text([label], x, y)
    is_drill = maths < 0.5 and random() < 0.15
    blanks = choice([0, 0.15, 0.28])
    while x < right:
        start, kind = x, random()
        if is_drill:
            x = sheet.text([words(sheet.language, randint(1, 3))], x, y)
            x = blank(sheet, x, y) + em * choice([0, uniform(0, 2)])
        elif kind < blanks:
            x = blank(sheet, x, y)
        elif kind < blanks + maths:
            if random() < 0.08:
                x = sheet.text([choice("∫∑{([")], x, y + em * 0.3, uniform(1.5, 2.4))
            x = sheet.text(formula(randint(1, 4)), x, y)
            if maths > 0.5:
                x = sheet.text(["="], x, y)
                x = sheet.hand().write(formula(1), x, y + em * gauss(0, 0.1)) if sheet.writes(0.7) else x
                x += em * uniform(0.5, 4)
        elif kind < blanks + maths + 0.15:
            x = sheet.text(oddity(sheet), x + em * choice([0, uniform(0, 2)]), y)
        elif kind > 0.97:
            size = em * uniform(1, 1.8)
            picture(sheet, x, y - size * 0.8, size, size)
            x += size * 1.2
        else:
            x = phrase(sheet, x, y)
        if sheet.writes(0.04):  # a note or a correction, across the print
            notes: list[list[Token]] = [[words(sheet.language, randint(1, 5))], formula(randint(1, 2))]
            note = choice(notes)
            choice([sheet.student, sheet.second, sheet.teacher]).write(note, start, y + em * gauss(0, 0.5))
        if sheet.writes(0.1):
            is_long = random() < 0.65
            half = min(x - start, em * 6) / 2 + 1 if is_long else em * uniform(0.5, 0.9)
            mark = choice(LONG_MARKS if is_long else SMALL_MARKS)
            sheet.hand().mark(mark, start + half * 0.8, y - em * 0.35, half, em * uniform(0.5, 0.8))


def prose(sheet: Sheet, left: float, y: float) -> float:
    for _ in range(randint(1, 4)):
        y += sheet.em * sheet.leading
        line(sheet, left, y, SIDE * choice([1, 1, uniform(0.3, 0.9)]), choice([0, 0.03, 0.2]))
    return y + sheet.em * 0.3


def sums(sheet: Sheet, left: float, y: float) -> float:
    for _ in range(randint(1, 2)):
        y += sheet.em * uniform(2, 2.6)
        line(sheet, left, y, SIDE, 0.8)
    return y + sheet.em * 0.5


def options(sheet: Sheet, left: float, y: float) -> float:
    em = sheet.em
    letters = [[f"{letter}{end}" for letter in "ABCD"] for end in (". ", ". ", "   ")]
    labels = choice([*letters, *[list(CIRCLED)] * 2, [f"({letter}) " for letter in choice(["abcd", "ABCD"])]])
    labels = list(CIRCLED) if sheet.language == "ko" else labels
    across, is_bold, kind = choice([1, 2, 5, 5]), random() < 0.3, choice(["words", "number", "fraction"])
    for index, label in enumerate(labels):
        if index % across == 0:
            y += em * (uniform(2.2, 2.5) if kind == "fraction" else sheet.leading)
        x = left + em + index % across * max(em * 4, SIDE * 0.9 / across)
        if sheet.writes(0.45):
            choose(sheet, x, y)
        x = (sheet.bold(label, x, y) if is_bold else sheet.text([label], x, y)) + em * 0.25
        wording = fraction() if kind == "fraction" else words(sheet.language, randint(1, 10 // across))
        x = sheet.text(formula(1) if kind == "number" else [wording], x, y)
        if sheet.writes(0.12):
            sheet.hand().mark(choice(["tick", "cross"]), x + em * 0.8, y - em * 0.4, em * 0.5, em * 0.5)
    return y + em * 0.8


def working(sheet: Sheet, left: float, y: float) -> float:
    """Written lines, sometimes on printed rules. Some are print that is set as loosely."""
    em, hand, maths = sheet.em, sheet.hand(), choice([0.1, 0.4, 0.85])
    size, is_ruled, dots = hand.style.size, random() < 0.3, choice([0, 0, em * 0.2])
    left, y = left + uniform(0, 0.35) * SIDE, y - em * uniform(0, 0.4)
    if random() < 0.12:
        side = em * uniform(1.8, 3.5)
        picture(sheet, left - side * 1.1, y, side, side)
    for _ in range(randint(1, 3)):
        tokens = formula(randint(2, 7)) if random() < maths else sentence(sheet.language)
        tokens = [code()] if sheet.language == "en" and random() < 0.15 else tokens
        is_tall = any(token[0] == "frac" for token in tokens)
        y += size * (uniform(1, 1.6) + 0.5 * is_tall)
        if is_ruled:
            sheet.stroke([(0, y + em * 0.15), (SIDE, y + em * 0.15)], 1, dots)
        x = left + gauss(0, em * 0.5)
        if random() < (0.08 if sheet.busy else 0.6):
            x = sheet.text(tokens, x, y) + em
        while x < SIDE * 0.85 and sheet.writes(1.5):
            end = hand.write(tokens, x, y + em * gauss(0, 0.1), SIDE)
            if random() < 0.18:
                hand.mark(
                    choice(LONG_MARKS), uniform(x, end), y - size * 0.4, size * uniform(0.6, 3), size / 2
                )
            x, tokens = end + em * uniform(2, 10), formula(randint(1, 5))
        y += size * 0.4 * is_tall
    return y


def column_sums(sheet: Sheet, left: float, top: float) -> float:
    """Long division and the like, with ruled strokes; now and then printed."""
    hand, size = sheet.student, sheet.student.style.size * 0.9
    for x in np.arange(left + size, SIDE, size * uniform(5, 10)).tolist():
        is_written = sheet.writes(0.9)
        for row in range(1, 5):
            y, digits = top + row * size * 1.15, str(randint(1, 10 ** randint(1, 3)))
            (hand.write if is_written else sheet.text)([digits], x + size * uniform(0, 1), y)
            if row % 2:
                rule = [(x - size * 0.4, y + size * 1.2)] * (row == 1) + [(x, y + size * 0.2)]
                (hand.line if is_written else sheet.stroke)([*rule, (x + size * 3, y + size * 0.2)], 0.8)
    return top + size * 5


def listing(sheet: Sheet, left: float, y: float) -> float:
    sheet.face, scale = choice(library.CODE_FACES), uniform(0.7, 1)
    for _ in range(randint(2, 4)):
        y += sheet.em * scale * 1.25
        sheet.text([code()], left + sheet.em * 2 * randint(0, 2), y, scale)
    sheet.restyle()
    return y + sheet.em * 0.4


def heading(sheet: Sheet, left: float, y: float) -> float:
    em, scale = sheet.em, uniform(1, 2.2)
    y += em * (scale + 0.8)
    sheet.face = choice(library.LATIN_FACES)
    if random() < 0.5:
        box = (left - em * 0.3, y - em * scale * 1.1, left + em * scale * uniform(1.2, 7), y + em * 0.4)
        colour, is_solid = choice([sheet.accent, *ACCENTS]), random() < 0.5
        ground = colour if is_solid else tint(colour, choice([0, 0.3]))
        sheet.draw.rounded_rectangle(box, em * uniform(0, 0.7), ground, colour, round(sheet.rule))
        sheet.colour = (255, 255, 255) if is_solid else sheet.colour
    sheet.text([choice([words(sheet.language, randint(2, 8)), number()])], left, y, scale)
    sheet.restyle()
    return y + em * 0.5


def matching(sheet: Sheet, left: float, y: float) -> float:
    """Two columns, joined by hand."""
    em, right = sheet.em, left + SIDE * uniform(0.35, 0.7)
    for row in range(1, 4):
        start = sheet.text([words(sheet.language, 2)], left, y + row * em * 1.7)
        sheet.text([words(sheet.language, 2)], right, y + row * em * 1.7)
        if sheet.writes(1):
            sheet.student.line(
                [(start, y + row * em * 1.6), (right, y + randint(1, 3) * em * 1.6)], uniform(0.5, 2)
            )
    return y + em * 5.5
