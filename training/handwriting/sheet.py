"""A square of an exam paper, drawn at twice the size that the network sees, and those who write on it."""

from random import choice, choices, randint, random, uniform

import numpy as np
from numpy.typing import ArrayLike
from PIL import Image, ImageDraw

import library
from grain import maybe
from hand import Hand, distances, resampled
from library import WIDE_SIGNS, font
from style import any_style, ordinary_style
from wording import Token

SIDE = 896
ANGLES = np.linspace(0, 2 * np.pi, 65)
CIRCLE = np.c_[np.cos(ANGLES), np.sin(ANGLES)]
SQUARE = np.array([(0, 0), (1, 0), (1, 1), (0, 1), (0, 0)], float)
ACCENTS = [(0, 150, 220), (220, 40, 120), (210, 50, 40), (230, 120, 40), (30, 70, 160), (40, 140, 80)]
CIRCLED = "①②③④⑤"
Colour = tuple[int, ...]


def tint(colour: Colour, strength: float) -> Colour:
    return tuple(int(255 - (255 - value) * strength) for value in colour)


class Sheet:
    def __init__(self) -> None:
        self.em = em = 2 * round(choice([uniform(13, 30), uniform(15, 23)]))
        self.image = Image.new("RGB", (SIDE, SIDE), "white")
        self.draw = ImageDraw.Draw(self.image)
        self.language = choices(["zh", "en", "ko"], [6, 3, 1])[0]
        self.black: Colour = (choice([0, randint(0, 50), randint(20, 80)]),) * 3
        self.accent: Colour = choice([*ACCENTS, (110, 110, 110), self.black, self.black])
        self.rule = em * uniform(0.03, 0.075)
        self.leading = uniform(1.15, 2.1)
        self.tracking = choice([0, uniform(-0.05, 0.1), uniform(0, 0.25)])
        self.air_around_signs = choice([0, 0, uniform(0.05, 0.25)])
        self.student, self.second = Hand(any_style(em)), Hand(any_style(em))
        self.teacher = Hand(ordinary_style(em))
        # How much has been filled in.
        self.busy = choices([0, 0.3, 1], [1.3, 2.2, 7])[0]
        self.restyle()

    def restyle(self) -> None:
        chinese = choices(list(library.CHINESE_FACES), list(library.CHINESE_FACES.values()))[0]
        self.wide_face = choice(library.KOREAN_FACES) if self.language == "ko" else chinese
        usual = library.SANS_FACES[:3] * 6 if self.language == "en" else [self.wide_face] * 12
        self.face = choice(library.LATIN_FACES + library.SERIF_FACES[:6] * 5 + usual)
        self.thickening = maybe(0.1, 0.004, 0.015) * self.em
        self.italic = choice(library.ITALIC_FACES)
        self.colour = self.accent if random() < 0.1 else self.black

    def hand(self) -> Hand:
        return choices([self.student, self.second, self.teacher], [8, 1, 1])[0]

    def writes(self, chance: float) -> bool:
        return random() < chance * self.busy

    def stroke(self, through: ArrayLike, weight: float = 1, dash: float = 0) -> None:
        points, width = np.array(through, float), max(1, round(self.rule * weight))
        if not dash:
            return self.draw.line(points.ravel().tolist(), self.colour, width, "curve" if width > 4 else None)
        along = distances(points)
        starts = np.arange(0, along[-1], dash)
        for ends in np.c_[resampled(points, along, starts), resampled(points, along, starts + dash * 0.55)]:
            self.draw.line(ends.tolist(), self.colour, width)

    def fill(self, corners: ArrayLike, colour: Colour) -> None:
        self.draw.polygon(np.ravel(corners).tolist(), colour)

    def arrow(self, through: ArrayLike, weight: float = 1) -> None:
        points = np.array(through, float)
        self.stroke(points, weight)
        along = points[-1] - points[-2]
        along *= self.em * uniform(0.35, 0.7) / (np.hypot(*along) + 1e-6)
        across, tip = along[::-1] * (1, -1) * uniform(0.22, 0.45), points[-1] + along * 0.1
        head = [tip - along + across, tip, tip - along - across]
        if random() < 0.2:
            return self.stroke(head, weight)
        self.fill([*head, tip - along * choice([1, 0.75])], self.colour)

    def circled(self, digit: str, x: float, y: float, em: int) -> None:
        radius, middle = em * uniform(0.44, 0.5), (x + em / 2, y - em * 0.36)
        self.stroke(CIRCLE * radius + middle, min(1, em * 0.05 / self.rule))
        self.draw.text(middle, digit, self.colour, font(self.face, round(em * 0.78)), anchor="mm")

    def letters(self, text: str, x: float, y: float, em: int) -> float:
        if text[0] > "⺀" or text[0] in WIDE_SIGNS:
            face = font(self.wide_face if text[0] > "⺀" else "NotoSerifCJK-Regular", em)
            for character in text:
                if character in CIRCLED and self.em % 4:
                    self.circled(str(CIRCLED.index(character) + 1), x, y, em)
                else:
                    self.draw.text(
                        (x, y), character, self.colour, face, anchor="ls", stroke_width=self.thickening
                    )
                x += em * (0.35 if character == " " else 1 + self.tracking)
            return x
        is_sign = text in "+-×÷=<>≈"
        name = self.italic if len(text) == 1 and text.isalpha() and self.em % 3 else self.face
        if is_sign or max(text) > "ƀ":
            name = choice(["STIXGeneral-Regular", "NotoSerifCJK-Regular" if text in "+=×÷" else "DejaVuSans"])
        text, air = text.replace("-", "−") if is_sign else text, em * self.air_around_signs * is_sign
        self.draw.text((x + air, y), text, self.colour, font(name, em), anchor="ls")
        return x + font(name, em).getlength(text) + 2 * air

    def text(self, tokens: list[Token], x: float, y: float, scale: float = 1) -> float:
        """Prints on baseline y, and returns the next x."""
        em = 2 * round(self.em * scale / 2)
        for token in filter(None, tokens):
            if x > SIDE:
                break
            if isinstance(token, str):
                x = self.letters(token, x, y, em)
            elif token[0] == "frac":
                small, rise = scale * choice([0.8, 0.9, 1, 1]), uniform(0.5, 0.7)
                half = max(map(len, token[1:])) * self.em * small * 0.26 + em * uniform(0.03, 0.25)
                for part, at in zip(token[1:], (y - rise * em, y + rise * em)):
                    self.text([part], x + half - len(part) * self.em * small * 0.26, at, small)
                self.stroke([(x, y - em * 0.33), (x + 2 * half, y - em * 0.33)], 0.8)
                x += 2 * half + em * uniform(0.03, 0.2)
            elif token[0] == "root":
                hook = np.array([(0, -0.3), (0.12, -0.4), (0.3, 0.1), (0.55, -0.9)]) * em + (x, y)
                x = self.text([token[1]], x + em * 0.6, y, scale)
                self.stroke([*hook, (x, y - em * 0.9)], 0.8)
            else:
                x = self.text([token[1]], x, y + em * choice([-0.4, -0.4, 0.2]), scale * 0.65)
        return x

    def bold(self, text: str, x: float, y: float) -> float:
        face, self.face = self.face, choice(library.BOLD_FACES)
        x = self.text([text], x, y)
        self.face = face
        return x
