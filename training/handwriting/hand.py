"""A generated writer, who shakes the paths of characters and marks into strokes of their own."""

from random import choice, gauss, random, uniform

import cv2
import numpy as np
from numpy.typing import ArrayLike

from library import LIBRARY, Glyph
from shapes import SHAPES, mark
from style import Style
from wording import Token

# The distance between points of a character's path, in heights of a capital.
STEP = 0.025


def smooth(values: np.ndarray, sigma: float) -> np.ndarray:
    return cv2.GaussianBlur(values.copy(), (1, 0), sigmaX=0.01, sigmaY=sigma, borderType=cv2.BORDER_REPLICATE)


def distances(points: np.ndarray, least_step: float = 1e-3) -> np.ndarray:
    return np.r_[0, np.cumsum(np.hypot(*np.diff(points, axis=0).T) + least_step)]


def resampled(points: np.ndarray, along: np.ndarray, at: np.ndarray) -> np.ndarray:
    return np.c_[np.interp(at, along, points[:, 0]), np.interp(at, along, points[:, 1])]


class Hand:
    def __init__(self, style: Style) -> None:
        self.style = style
        self.latin = choice(LIBRARY.latin_hands)
        self.wide = [choice([{}] * 7 + LIBRARY.chinese_hands), choice(LIBRARY.korean_hands)]
        self.writes_schoolbook_shapes = random() < 0.5
        # Rows of x, y, load of ink (0 while the pen is lifted) and pressure.
        self.paths: list[np.ndarray] = []

    def shape(self, character: str) -> tuple[Glyph, bool]:
        """The strokes of a character, and whether they are in the order of writing."""
        if character in SHAPES and (character not in self.latin or self.writes_schoolbook_shapes):
            return choice(SHAPES[character]), True
        for glyphs in (self.latin, *self.wide, LIBRARY.medians):
            if character in glyphs:
                return glyphs[character], glyphs is LIBRARY.medians
        return choice(SHAPES[choice("0123456789")]), True

    def shaken(self, stroke: np.ndarray, is_ordered: bool, is_wide: bool) -> np.ndarray:
        style = self.style
        if is_wide and is_ordered:
            if len(stroke) > 3 and random() < 0.5:  # a pen makes none of a brush's flourishes
                stroke = stroke[1:]
            to_straight = np.linspace(stroke[0], stroke[-1], len(stroke)) - stroke
            if abs(to_straight).max() < 0.17:
                stroke = stroke + style.stiffness * to_straight
        shake = np.random.randn(3, 2) * style.jitter * (1 if is_ordered else 0.5)
        stroke = stroke + (stroke - stroke.mean(0)) @ (shake[:2] * 0.07) + shake[2] * 0.022
        if style.plumb and np.ptp(stroke[:, 0]) < 0.35 * np.ptp(stroke[:, 1]):
            stroke[:, 0] += style.plumb * (stroke[:, 0].mean() - stroke[:, 0])
        return stroke

    def path_of(self, character: str, is_wide: bool) -> np.ndarray:
        """One path through all the strokes; between them the pen is lifted, or drags lightly."""
        style = self.style
        strokes, is_ordered = self.shape(character)
        strokes = [self.shaken(stroke, is_ordered, is_wide) for stroke in strokes]
        drag = is_ordered * style.joining * (1 if is_wide else 0.3)
        loads = [[uniform(0.8, 1.1)] * (len(stroke) - 1) + [0.6 * (random() < drag)] for stroke in strokes]
        points = np.vstack(strokes)
        along = distances(points, 0.004)
        at = np.arange(0, along[-1] + 2 * STEP, STEP)
        load = np.concatenate(loads)[np.minimum(np.searchsorted(along, at, "right") - 1, len(points) - 2)]
        path = smooth(resampled(points, along, at), style.smoothing * (1 if is_ordered else 0.6))
        for axis in path.T if is_wide and style.squareness else ():
            levels = np.linspace(axis.min(), axis.max() + 1e-3, 5)
            share = np.r_[0, np.cumsum(np.histogram(axis, levels)[0] + len(axis) / 8)]
            spread = np.interp(axis, levels, axis.min() + np.ptp(axis) * share / share[-1])
            axis += style.squareness * (spread - axis)
        waves = np.sin(path @ np.random.randn(2, 3) * 3.5 + np.random.rand(3) * 7)
        path += waves @ np.random.randn(3, 2) * 0.024 * style.jitter * (1 - 0.6 * style.plumb)

        # Each stroke swells and tapers, and downstrokes are heavier.
        ends = np.cumsum([len(stroke) for stroke in strokes])
        first, last = along[np.r_[0, ends[:-1]]], along[ends - 1]
        knots = first[:, None] + (last - first)[:, None] * (0, 0.25, 0.65, 1)
        at_knots = np.random.uniform((0.1, 0.4, 0.35, -0.5), (1.1, 1, 1, 0.9), knots.shape)
        pressure = np.interp(at, knots.ravel(), at_knots.ravel()) + (-0.05 if is_wide else 0.15)
        pressure += 0.2 * (abs(np.gradient(path[:, 1])) / STEP - 0.6)
        for start, end in zip(first, last):
            if end - start < 0.2:  # the pen rests on a dot
                dot = (at > start - 0.02) & (at < end + 0.01)
                load[dot], pressure[dot] = 1, 1
        return np.c_[path, load, pressure * (load > 0.65)]

    def character(self, character: str, x: float, y: float, size: float) -> float:
        """Writes on baseline y, and returns the next x."""
        style, jitter = self.style, self.style.jitter
        is_wide = character > "⺀" and character != "。"
        airiness = 1 if character in "+-×÷=≈<>:" else 0.35 * (character in "().,。")
        air = size * style.air_around_signs * uniform(0.5, 1.3) * airiness
        path = self.path_of(character, is_wide)
        size *= (1.08 if is_wide else style.figure_height) * np.exp(gauss(0, 0.07 * jitter))
        stretch = (
            style.aspect * np.exp(gauss(0, 0.08 * jitter)) * (1 + character.isupper() * uniform(0, 0.25))
        )
        across, down = (path[:, 0] - path[:, 0].min()) * stretch, path[:, 1] - 1
        slant = style.slant + gauss(0, 0.05 * jitter * (1 - 0.6 * style.plumb))
        drop = 0.1 * is_wide + gauss(0, 0.045 * jitter)
        path[:, 0] = x + air + size * (across - (down + 0.5) * slant)
        path[:, 1] = y + size * (down - (across - 0.4) * (style.rise + gauss(0, 0.04 * jitter)) + drop)
        self.paths.append(path)
        gap = style.gap * (1 if is_wide else 0.6) + gauss(0, 0.04 * jitter)
        if character.islower() and random() < style.joining:  # a stroke that leads into the next letter
            right = path[path[:, 0].argmax()]
            self.line([(right[0] - size * 0.1, y), (right[0] + size * (gap + 0.15), y - size * 0.35)])
        return x + 2 * air + size * (max(across.max(), 0.12) + gap) + style.pen_width * 0.6

    def write(self, tokens: list[Token], x: float, y: float, right: float = 1100, scale: float = 1) -> float:
        size, slope = self.style.size * scale, gauss(0, 0.022 * self.style.jitter)
        for token in tokens:
            start = x
            if x > right:
                break
            if isinstance(token, str):
                for character in token:
                    if character == " ":
                        x += size * uniform(0.3, 0.8)
                    elif x < right:
                        x = self.character(character, x, y + slope * (x - start), size)
            elif token[0] == "frac":
                small = scale * uniform(0.7, 0.95)
                parts = zip(token[1:], (y - size * 0.6, y + size * 0.5))
                end = max(self.write([part], x + size * 0.15, at, scale=small) for part, at in parts)
                self.line([(x, y - size * 0.4), (end, y - size * gauss(0.41, 0.05))], 0.5)
                x = end + size * 0.2
            elif token[0] == "root":
                x = self.write([token[1]], x + size * 0.5, y, scale=scale * 0.9)
                hook = np.array([(0, -0.4), (0.2, 0.1), (0.4, -1)]) * size + (start, y)
                self.line([*hook, (x, y - size)])
            else:
                x = self.write([token[1]], x, y - size * 0.55, scale=scale * 0.55)
            y += slope * (x - start)
        return x

    def line(self, through: ArrayLike, wobble: float = 1, taper: float = 0.8) -> None:
        points, size = np.array(through, float), self.style.size
        along = distances(points)
        at = np.linspace(0, along[-1], int(along[-1] / 2) + 4)
        path = resampled(points, along, at)
        for span, height in ((size * 0.6, 0.018), (size * 2.5, 0.07)):
            waves = np.sin(at[:, None] / span * np.random.uniform(1, 4, 2) + np.random.rand(2) * 7)
            path += waves * size * height * wobble * uniform(0.4, 1.3)
        knots = at[-1] * np.array([0, 0.2, 0.6, 1])
        load = np.interp(at, knots, [uniform(0.8, 1.1), 1, 1, taper])
        pressure = np.interp(at, knots, np.random.uniform((0.2, 0.4, 0.3, -0.3), (1, 0.9, 0.8, 0.7)))
        self.paths.append(smooth(np.c_[path, load, pressure], 1))

    def mark(self, kind: str, x: float, y: float, half_width: float, half_height: float) -> None:
        for stroke in mark(kind, half_width / half_height):
            taper = uniform(0.3, 0.9) if kind == "tick" else 0.8
            self.line(stroke * (half_width, half_height) + (x, y), uniform(0.3, 1), taper)

    def ink(self, side: int) -> np.ndarray:
        """The strokes as bytes of coverage: a union of discs, which keeps close strokes apart."""
        if not self.paths:
            return np.zeros((side, side), np.uint8)
        path = np.vstack([np.vstack([path, path[-1:] * (1, 1, 0, 1)]) for path in self.paths])
        step = np.diff(path[:, :2], axis=0)
        spacing = max(0.7, self.style.pen_width / 4)
        count = np.ceil(np.hypot(*step.T) * (path[:-1, 2] > 0) / spacing).astype(int)
        index = np.repeat(np.arange(len(count)), count)
        share = (np.arange(len(index)) - np.repeat(np.cumsum(count) - count, count)) / count[index]
        dots = (path[index] + np.pad(step[index] * share[:, None], ((0, 0), (0, 2)))).astype(np.float32)
        x, y, load, pressure = dots[((dots[:, :2] >= 0) & (dots[:, :2] < side)).all(1)].T
        swell = 1 + (pressure.clip(-0.2, 1.1) - 0.6) * self.style.swell
        rim = np.maximum(0.6, self.style.pen_width * 0.42 * swell) + 0.5
        dark = np.minimum(load * 1.2, 1) * (1 - choice([0, 0.25, 0.5]) * (0.8 - pressure).clip(0, 1))
        reach = int(rim.max(initial=1)) + 1
        cover = np.zeros((side + 2 * reach, side + 2 * reach), np.float32)
        at, across, down = y.astype(int) * len(cover) + x.astype(int), x % 1 + reach, y % 1 + reach
        for row, column in np.ndindex(2 * reach, 2 * reach):
            edge = rim - np.sqrt((column + 1 - across) ** 2 + (row + 1 - down) ** 2)
            np.maximum.at(cover.ravel(), at + (row + 1) * len(cover) + column + 1, edge.clip(0, 1) * dark)
        return (cover[reach:-reach, reach:-reach] * 255).astype(np.uint8)
