"""Graphs, circuits, forces and apparatus: sparse printed lines, which look most like a pen's."""

from random import choice, randint, random, uniform

import numpy as np

from figures import grid, label, shade, turn
from shapes import spline
from sheet import CIRCLE, SQUARE, Sheet, tint
from wording import number, words

ALONG = np.linspace(0, 1, 120)


def curve() -> np.ndarray:
    """Points within the unit square, with y upward."""
    t, rate = ALONG, uniform(1.5, 6)
    if random() < 0.25:
        count = randint(2, 6)
        knots = np.c_[np.linspace(0, 1, count), np.random.rand(count)]
        return knots if random() < 0.6 else spline(knots, 80)
    height = choice([
        t**rate, t ** (1 / rate), np.exp(-rate * t), 1 - np.exp(-rate * t), (2 * t - 1) ** 2, 4 * t * (1 - t),
        0.5 + np.sin(t * rate * 4) / 2, 0.5 + np.cos(t * rate * 5) * np.exp(-2 * t) / 2, t * random(),
        1 / (1 + np.exp((0.5 - t) * rate * 4)), 0.1 / (t + 0.1), np.exp(-(((t - 0.4) * rate) ** 2)), 1 - t,
    ])  # fmt: skip
    return np.c_[t, height]


def graph(sheet: Sheet, x: float, y: float, width: float, height: float) -> None:
    em, size = sheet.em, np.array([width - sheet.em, sheet.em - height])
    origin = np.array([x + em, y + height - em / 2])
    if random() < 0.4:
        cell, colour = em * uniform(0.3, 1.4), sheet.colour
        count = int(size[0] / cell), int(-size[1] / cell)
        sheet.colour = tint(choice([colour, sheet.accent]), uniform(0.35, 1))
        grid(sheet, origin[0], origin[1] - count[1] * cell, (cell, cell), count, uniform(0.4, 0.95))
        sheet.colour = colour
    crossing, axis = np.array([choice([0, 0, 0.5]), choice([0, 0, 0.5])]), choice([sheet.arrow, sheet.stroke])
    for direction in np.eye(2):
        ends = origin + size * (crossing * direction[::-1] + np.outer([0, 1], direction))
        axis(ends)
        label(sheet, ends[1] + (-em * 0.6, em * 0.6))
        for at in np.linspace(ends[0], ends[1], choice([0, randint(3, 6)]), endpoint=False):
            sheet.stroke([at, at + direction[::-1] * em * 0.25])
            sheet.text([str(randint(0, 50))], at[0] - em * (0.3 + direction[1]), at[1] + em * 0.8, 0.7)
    weight = uniform(0.9, 2.4)
    for _ in range(choice([1, 1, 2, 3])):
        points = origin + curve() * size * uniform(0.7, 0.95)
        if sheet.writes(0.15):
            sheet.student.line(points, uniform(1.2, 2))
            continue
        sheet.stroke(points, weight, em * 0.4 * (random() < 0.15))
        for point in points[:: max(1, len(points) // 5)][: choice([0, 0, 0, 2, 5])]:
            sheet.draw.circle(tuple(point), em * 0.11, sheet.colour)
            if weight > 1.6:
                sheet.stroke([(origin[0], point[1]), point, (point[0], origin[1])], 0.8, em * 0.3)


def component() -> list[np.ndarray]:
    """A circuit symbol that takes up the wire from -1 to 1."""
    leads = [np.array([(-1, 0), (-0.5, 0)]), np.array([(0.5, 0), (1, 0)])]
    resistor, cross = (SQUARE - 0.5) * (2, 0.7), [CIRCLE[[8, 40]] / 2, CIRCLE[[24, 56]] / 2]
    plates = [np.array([(-1, 0), (-0.15, 0), (-0.15, -0.7), (-0.15, 0.7)])]
    plates.append(plates[0] * (-1, choice([0.5, 1])))
    return choice([
        [resistor], [resistor, np.array([(-0.8, 0.8), (0.8, -0.8), (0.45, -0.7)])], plates, plates,
        [*leads, CIRCLE / 2], [*leads, CIRCLE / 2, *cross],
        [np.array([(-1, 0), (0.8, -0.7)]), CIRCLE * 0.1 - (1, 0), CIRCLE * 0.1 + (1, 0)],
        [np.c_[np.linspace(-1, 1, 10), [0, *[0.3, -0.3] * 4, 0]]],
        [np.c_[ALONG * 2 - 1, -abs(np.sin(ALONG * 4 * np.pi)) * 0.4]],
        [*leads, np.array([(0.5, 0), (-0.5, 0.5), (-0.5, -0.5), (0.5, 0), (0.5, 0.5), (0.5, -0.5)])],
    ])  # fmt: skip


def circuit(sheet: Sheet, x: float, y: float, width: float, height: float) -> None:
    em, weight = sheet.em, uniform(0.8, 1.8)
    corners = SQUARE * (width - em, height - em) + (x + em / 2, y + em / 2)
    share = uniform(0.35, 0.65)
    branch = corners[0] + (corners[3] - corners[0]) * share, corners[1] + (corners[2] - corners[1]) * share
    pen = sheet.student.line if sheet.writes(0.1) else sheet.stroke
    for start, end in [*zip(corners, corners[1:]), branch][: randint(4, 5)]:
        if random() < 0.2:
            pen([start, end], max(weight, 1))
            continue
        frame = turn(np.arctan2(*(end - start)[::-1])) * min(em * uniform(0.7, 1.3), height / 4)
        middle = start + (end - start) * uniform(0.35, 0.65)
        wires = [np.array([start, middle - frame[0]]), np.array([middle + frame[0], end])]
        for points in wires + [part @ frame + middle for part in component()]:
            pen(points, max(weight, 1))
        label(sheet, middle - frame[1] * choice([0, 1.3, 1.3]))
    for joint in branch[: choice([0, 2])]:
        sheet.draw.circle(tuple(joint), em * 0.13, sheet.colour)


def part() -> list[np.ndarray]:
    """A piece of apparatus, within about -1 to 1."""
    t, loops = ALONG * 2 - 1, uniform(8, 25)
    ground = [np.array([(u, 0), (u - 0.08, 0.1)]) for u in np.arange(-0.9, 1, 0.09)]
    flask = np.array([(0.2, -1), (0.2, -0.3), (0.7, 0.8), (0.6, 0.9), (0, 0.9)])
    return choice([
        [(SQUARE - 0.5) * (uniform(0.3, 2), uniform(0.08, 1))], [CIRCLE * uniform(0.1, 1)],
        [np.array([(-1, 0.5), (1, 0.5), (1, uniform(-0.8, 0.2)), (-1, 0.5)])],
        [np.array([(-1, 0), (1, 0)]), *ground], [np.c_[t + np.cos(t * loops) * 0.1, np.sin(t * loops) * 0.2]],
        [np.c_[t, np.sin(t * loops / 3) * side * 0.25] for side in (1, -1)][: randint(1, 2)],
        [CIRCLE[: randint(10, 34)] * radius for radius in np.linspace(1, 0.2, randint(1, 6))],
        [np.vstack([flask, flask[::-1] * (-1, 1)]), np.array([(-0.5, 0.4), (0.5, 0.4)])],
        [np.vstack([[(0.2, -1)], CIRCLE[:33] * 0.2 + (0, 0.7), [(-0.2, -1)]])],
        [CIRCLE * (uniform(0.1, 0.5), 1)], [np.c_[t, t**2 * uniform(0.2, 1)]],
        [np.array([(u, -0.7), (u, 0.7)]) for u in np.linspace(-1, 1, randint(3, 8))],
        [CIRCLE[np.linspace(0, 64, 7).astype(int)] * 0.5, np.array([(0.5, 0), (0.9, 0), (1.1, -0.35)])],
    ])  # fmt: skip


def apparatus(sheet: Sheet, x: float, y: float, width: float, height: float) -> None:
    for _ in range(randint(1, 4)):
        at = np.array([x, y]) + np.random.uniform(0.3, 0.7, 2) * (width, height)
        frame = turn(choice([0, 0, 0, np.pi / 2, uniform(0, 6.3)])) * height * uniform(0.2, 0.5)
        lines, weight = [points @ frame + at for points in part()], uniform(0.8, 2.2)
        if len(lines[0]) > 3 and random() < 0.25:
            shade(sheet, lines[0])
        for points in lines:
            sheet.stroke(points, weight, sheet.em * 0.35 * (random() < 0.08))
        if random() < 0.5:
            tip = at + np.random.randn(2) * height * 0.3
            sheet.stroke([at, tip], 0.8)
            sheet.text([words(sheet.language, 2)], tip[0], tip[1], uniform(0.8, 1))
    if random() < 0.6:
        forces(sheet, x, y, width, height)


def forces(sheet: Sheet, x: float, y: float, width: float, height: float) -> None:
    """Arrows and rays from a point, with their angles."""
    em, centre = sheet.em, np.array([x, y]) + np.random.uniform(0.35, 0.65, 2) * (width, height)
    weight = uniform(0.9, 2.6)
    for _ in range(randint(1, 4)):
        frame = turn(choice([randint(0, 3) * np.pi / 2, uniform(0, 6.3)]))
        tip, kind = centre + frame[0] * (width, height) * uniform(0.2, 0.55), random()
        if sheet.writes(0.2):
            sheet.student.line([centre, tip], 1.5)
            sheet.student.line(np.array([(-0.4, 0.3), (0, 0), (-0.4, -0.25)]) @ frame * em + tip)
            sheet.student.write([choice(["F", "mg", "N", number()])], tip[0], tip[1])
            continue
        if kind < 0.65:
            sheet.arrow([centre, tip], weight)
        elif kind < 0.9:
            sheet.stroke([centre, tip], weight, em * 0.4 * (random() < 0.5))
        else:
            sheet.arrow(CIRCLE[: randint(10, 40)] @ frame * em * uniform(0.8, 2.5) + centre, weight)
        if random() < 0.35:
            sheet.stroke(CIRCLE[: randint(7, 22)] @ frame * em * uniform(0.7, 1.8) + centre)
        label(sheet, tip + frame[0] * em * 0.8)
