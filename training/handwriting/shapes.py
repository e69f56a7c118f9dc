"""Pen paths that no font gives: schoolbook digits and signs, and ticks, rings and scribbles."""

from random import choice, gauss, randint, random, uniform

import numpy as np
from scipy.interpolate import make_interp_spline

from library import Glyph

# Variants of each character, as spline knots in tenths of a capital's height; ";" lifts the pen.
KNOTS = {
    "0": ["3,1 0,4 0,8 3,10 6,7 6,3 3,1", "3,0 0,4 1,9 4,9 5,4 3,0 2,1", "3,2 0,5 2,10 5,8 5,3 2,2"],
    "1": ["1,0 0,10", "0,0 0,5 0,10", "0,0 0,10", "0,3 3,0;3,0 3,10", "0,2 2,0;2,0 2,10;0,10 4,10"],
    "2": [
        "1,1 3,0 5,3 3,7 0,10;0,10 6,10", "0,2 3,0 5,3 0,10 2,9 7,10", "0,1 3,0 4,3 1,9 3,10 7,9",
        "0,1 4,1 3,5 0,9 1,10 7,9",
    ],
    "3": ["0,1 3,0 5,2 2,5;2,5 5,6 4,9 0,9", "0,1 4,0 4,3 2,4 5,6 4,9 0,10", "0,1 3,0 3,2 1,4 4,5 4,8 1,11"],
    "4": ["3,0 0,7;0,7 7,7;4,1 4,11", "3,0 0,6 2,7 7,6;4,1 4,11", "1,0 0,5 2,6 6,5;4,0 3,11"],
    "5": [
        "1,0 1,4;1,4 4,4 6,7 3,10 0,9;1,1 6,1", "1,0 0,4 3,4 5,7 3,10 0,9;1,1 6,0",
        "2,0 1,4 4,5 4,9 0,10;2,2 7,1",
    ],
    "6": ["4,0 1,4 0,8 3,10 5,7 3,5 0,7", "2,-1 0,6 1,10 5,8 4,6 1,7"],
    "7": ["0,0 6,0;6,0 3,10", "0,1 4,0 5,1 3,6 2,11", "0,0 4,0 5,1 4,6 4,12", "0,0 6,0;6,0 2,10;1,5 6,5"],
    "8": ["5,1 2,0 1,2 4,7 2,10 0,8 3,4 6,1", "3,0 1,2 3,4 5,2 3,0;3,4 0,7 3,10 6,7 3,4"],
    "9": ["5,1 2,0 0,3 2,5 5,1 4,5 3,11", "4,0 1,1 0,4 3,4 5,0 4,6 2,12"],
    "+": ["0,5 6,5;3,2 3,9"],
    "-": ["0,5 5,5"],
    "=": ["0,4 6,4;0,7 6,7", "0,4 4,4;0,7 5,6"],
    "×": ["0,2 6,9;6,2 0,9"],
    "÷": ["0,5 7,5;3,2 4,2;3,8 4,8"],
    ".": ["0,9 1,10"],
    "x": ["0,3 2,3 3,6 0,10;6,3 4,6 4,9 7,9", "0,3 2,3 5,9 7,9;6,2 0,10"],
    "π": ["0,3 2,2 8,2;3,2 1,10;5,2 5,9 8,9", "0,1 9,1;3,1 2,10;6,1 6,9 9,10 10,7"],
    "(": ["3,-1 0,5 2,11"],
    ")": ["0,-1 3,5 0,11"],
    "。": ["1,7 0,9 2,10 3,8 1,7"],
    ":": ["0,3 1,4;0,8 1,9"],
    "≈": ["0,4 2,3 4,4 6,3;0,7 2,6 4,7 6,6"],
    "√": ["0,6 2,10 3,5 4,0 6,0 12,0"],
    "∴": ["3,2 4,3;0,8 1,9;6,8 7,9"],
    "A": [
        "4,0 0,10;4,0 7,10;1,6 7,6", "3,0 2,5 0,11;3,0 5,4 6,10;0,6 6,5", "0,10 2,5 4,0;4,0 6,10;1,6 8,6",
        "0,10 2,2 4,0 5,4 6,10;6,9 2,6 0,6 7,5",
    ],
    "C": [
        "6,1 3,0 0,5 2,10 7,8", "5,0 1,2 0,7 3,10 7,9", "7,2 4,0 1,2 0,6 3,10 7,8",
        "4,2 4,0 1,3 0,8 2,10 6,8",
    ],
    "B": [
        "1,0 0,10;0,1 4,0 5,2 2,5 6,6 5,9 1,10", "1,0 1,11;1,1 5,1 2,4 7,7 1,9",
        "1,0 1,10;1,0 5,1 5,3 1,5;1,5 6,6 6,9 1,10", "1,1 0,10;0,1 4,0 6,2 3,5 6,7 5,9 2,10",
    ],
    "D": [
        "1,0 1,10;0,0 5,1 7,5 4,9 0,10", "1,0 0,11;1,1 6,3 6,7 1,9", "1,0 1,10;1,0 5,1 7,5 5,9 1,10",
        "2,1 1,10;0,1 4,0 7,3 5,8 0,10",
    ],
    "<": ["6,2 0,6;0,6 6,9"],
    ">": ["0,2 6,6;6,6 0,9"],
    "°": ["1,0 0,1 1,2 2,1 1,0"],
    "∵": ["0,2 1,3;6,2 7,3;3,8 4,9"],
    "→": ["0,5 10,5;7,3 10,5;10,5 7,7"],
    "△": ["4,1 0,9;0,9 8,9;8,9 4,1"],
    "∠": ["6,2 0,9;0,9 8,9"],
}  # fmt: skip


def spline(knots: np.ndarray, points: int = 24) -> np.ndarray:
    along = np.r_[0, np.cumsum(np.hypot(*np.diff(knots, axis=0).T) ** 0.5 + 1e-3)]
    return make_interp_spline(along, knots, k=min(2, len(knots) - 1))(np.linspace(0, along[-1], points))


def glyph_of(knots: str) -> Glyph:
    strokes = [[knot.split(",") for knot in stroke.split()] for stroke in knots.split(";")]
    return [spline(np.array(stroke, float) / 10) for stroke in strokes]


SHAPES = {character: list(map(glyph_of, variants)) for character, variants in KNOTS.items()}


def tick() -> Glyph:
    start, end = (uniform(-1.1, -0.7), uniform(-0.6, 0.5)), (uniform(0.6, 1.8), uniform(-1.6, -0.8))
    knots = np.array([start, (-0.75, 0.85), (-0.55, 0.95), (0.2, uniform(-0.2, 0.2)), end])
    if random() < 0.5:
        return [spline(knots)]
    return [np.vstack([knots[:1], spline(knots[2:])])]


def mark(kind: str, aspect: float) -> Glyph:
    """Strokes from about -1 to 1 on both axes, to be stretched `aspect` times as wide as tall."""
    if kind == "tick":
        return tick()
    if kind in ("cross", "slash"):
        diagonal = np.array([(choice([1, 1, -1]), -1), (0, 0), (0, 1)], float)
        diagonal[2, 0] = -diagonal[0, 0]
        strokes = [diagonal, diagonal * (-1, 1)][: 1 + (kind == "cross")]
        return [spline(stroke + np.random.randn(3, 2) * 0.13) for stroke in strokes]
    if kind == "ring":
        turn = np.linspace(0, choice([uniform(5.5, 7.8)] * 5 + [uniform(9, 14)]), 60)
        angle = turn + uniform(0, 7)
        radius = 1 + turn * gauss(0, 0.025) + 0.07 * np.sin(2 * turn + uniform(0, 7))
        return [np.c_[np.cos(angle), np.sin(angle + gauss(0, 0.25))] * radius[:, None]]
    if kind == "scribble":
        count = randint(5, 22)
        zigzag = np.c_[np.linspace(-1, 1, count), (-1) ** np.arange(count) * 0.8]
        zigzag += np.random.randn(count, 2) * 0.2
        return [spline(zigzag[:, :: choice([1, -1])], count * 6)]
    if kind == "wave":
        along = np.linspace(-1, 1, 80)
        return [np.c_[along, 1 + 0.18 * np.sin(along * aspect * uniform(3, 6) + np.sin(along * 5))]]
    if kind == "dashes":
        tops = np.arange(-1.6, 1.4, 0.8)
        return [np.array([(gauss(0, 0.08), top), (gauss(0, 0.08), top + 0.45)]) for top in tops]
    if kind == "doodle":
        return [spline(np.cumsum(np.random.randn(randint(3, 7), 2) * 0.7, 0), 60)]
    level = uniform(1, 1.4) if kind == "under" else 0
    lines = range(choice([1, 1, 2]))
    return [np.array([(-1, level + gauss(0, 0.15)), (1, level + gauss(0, 0.15))]) for _ in lines]
